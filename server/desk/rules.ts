import type { Change, Effect } from './change';
import type { Deadline, Stopwatch } from './timers';

export type Routing = 'needless' | 'finished' | 'unfinished';

/** What the subjects give the desk to run. It knows none of them; `server/rules.ts` does. */
export type Rules = {
  /** After each command: what follows from it in other subjects. */
  settle(change: Change): Promise<void>;
  /** Once in each commit. Another pass follows an unfinished one. */
  route(change: Change): Promise<Routing>;
  /** Reads what a commit's people now see, and returns what to send them afterwards. */
  announce(change: Change): Promise<Effect[]>;
  /** Starts the grace periods of those whose sockets were on a node that is gone. */
  releaseSockets(nodeId: string): Promise<void>;
  deadlines: Deadline[];
  stopwatches: Stopwatch[];
};
