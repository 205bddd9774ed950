import type { OtherTabs } from '../types';

/** A tablet runs the app once. */
export const otherTabs: OtherTabs = {
  announceSignOut() {},
  onSignOut: () => () => {},
};
