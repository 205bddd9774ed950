import { createContext } from 'preact';
import type { UnsentStop } from '../../client/cobrowse/cobrowsing';

/** Gives the co-browse panel a place for its Stop that outlasts a reload. */
export const UnsentStopIn = createContext<(sessionId: string) => UnsentStop>(
  null!,
);
