import { test } from 'vitest';
import { hasWebKit } from '../../../scripts/lib/machine';

export { launchWebKit } from './launch';
export type { WebKitPage } from './page';
export { standInForWebRtc, startServerForWebKit } from './server';

/** Skipped where WebKitGTK cannot be installed, which `npm test` then says. */
export const webKitTest = test.runIf(hasWebKit());
