import type { OwnTab } from '../protocol/cobrowse/tab';
import { site } from './embedded/site';
import { tabOf } from './embedded/tab';

/** The page that the customer called from by `button.js`, if they did. For the panels, which load once that is known. */
export const ownTab: OwnTab | null = site && tabOf(site);
