import type { Spotlight } from '../../../protocol/spotlight';

export type SpotlightTables = {
  /** A session with no row is looking at the faces. `seenBy` is a JSON array. */
  spotlights: Omit<Spotlight, 'seenBy'> & { seenBy: string };
};
