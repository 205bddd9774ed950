import type { Services } from './base/services';
import type { Config } from './config';
import type { Desk } from './desk/desk';

/** What the desk's routes and socket commands work with. */
export type Context = Services & { config: Config; desk: Desk };
