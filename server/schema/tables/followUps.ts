import type { Generated, Selectable } from 'kysely';
import type { FollowUp } from '../../../protocol/followUps';
import type { Owned } from './desk';

export type FollowUpTables = {
  /** Someone to call. */
  followUps: Owned & {
    /** Null after a call to a colleague. */
    customerId: string | null;
    name: string;
    callAddress: string | null;
    language: string | null;
    cause: FollowUp['cause'];
    /** An agent's id or a skill's. */
    ownerId: string;
    /** The wait that a call-back took the place of. */
    requestId: string | null;
    /** The record that it was booked from. */
    sessionId: string | null;
    bookedBy: string | null;
    /** A fingerprint of the network address that asked for it, kept only while it is open. */
    origin: string | null;
    createdAt: number;
    dueAt: number;
    /** The agent who is dialling it now. */
    takenBy: string | null;
    closedAt: number | null;
    closedAs: FollowUp['closedAs'];
  };
  /** One call that was placed for a follow-up. */
  followUpCalls: {
    sessionId: string;
    followUpId: string;
    /** When it came to nothing. */
    missedAt: Generated<number | null>;
  };
};

export type FollowUpRow = Selectable<FollowUpTables['followUps']>;
