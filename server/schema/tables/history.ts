import type { Generated } from 'kysely';
import type { Status } from '../../../protocol/agents';
import type { StayEnding } from './queue';

/** The architecture page says what each kind holds. */
type CallEventKind =
  | 'queued'
  | 'offered'
  | 'missed'
  | StayEnding
  | 'callback_asked'
  | 'callback_reached'
  | 'dialled'
  | 'joined'
  | 'lost'
  | 'returned'
  | 'held'
  | 'resumed'
  | 'asked'
  | 'supervised'
  | 'transferred'
  | 'left'
  | 'rated'
  | 'ended';

type Particulars = {
  requestId: string | null;
  sessionId: string | null;
  seatId: string | null;
  agentId: string | null;
  skillId: string | null;
  /** A word of the server's own, such as a stay's cause. Never anyone's text. */
  reason: string | null;
  /** The length of the wait, the hold or the talk that this ends. */
  lastedMs: number | null;
};

export type NewCallEvent = Partial<Particulars> & {
  kind: CallEventKind;
  at?: number;
};
export type CallEvent = NewCallEvent & { orgId: string; at: number };

export type HistoryTables = {
  /** Only ever added to. It holds ids and times, so erasing a person leaves the figures true. */
  callEvents: Particulars & {
    id: Generated<number>;
    orgId: string;
    at: number;
    kind: CallEventKind;
  };
  /** A status that has ended. The present one is in the agent's row. */
  statusSpans: {
    orgId: string;
    agentId: string;
    status: Status;
    /** The call that a wrap-up was for, and its skill. */
    sessionId: string | null;
    skillId: string | null;
    startedAt: number;
    endedAt: number;
  };
};
