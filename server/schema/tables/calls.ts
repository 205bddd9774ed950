import type { Generated, Selectable } from 'kysely';
import type { Outcome } from '../../../protocol/records';
import type {
  AnswerState,
  Delivery,
  Departure,
  Direction,
  Participant,
  ParticipantKind,
  SessionState,
} from '../../../protocol/sessions';
import type { Flag } from '../../base/db/tables';
import type { Due, Owned } from './desk';

export type CallTables = {
  sessions: Owned & {
    roomName: string;
    direction: Direction;
    requestId: string | null;
    /** Whose history this call is part of. */
    customerId: string | null;
    state: SessionState;
    partyName: string;
    skillName: string | null;
    startedAt: number;
    endedAt: number | null;
    /** When the present hold began. */
    heldAt: number | null;
    /** The agent who began the latest hold. */
    heldBy: string | null;
    /** The customer's, from 1 to 5. */
    rating: number | null;
  };
  /** One person's place in a session. */
  seats: Owned & {
    sessionId: string;
    kind: ParticipantKind;
    refId: string | null;
    /** The agent's or the visit's id. */
    userId: string;
    displayName: string;
    language: string | null;
    joinedAt: number;
    arrival: number;
    /** When its holder was last heard, while they have no socket. */
    lostAt: number | null;
    releaseAt: Due;
    leftAt: number | null;
    departure: Departure | null;
    place: Participant['place'];
    /** The revision at which its holder came to that place. */
    movedRev: number;
    /** Moved aside, and their device has yet to say that it stopped sending. */
    unconfirmed: Flag;
    asksForHelp: Flag;
    /** Taken by a supervisor's Join. */
    supervising: Flag;
  };
  invitations: Owned & {
    sessionId: string;
    inviterName: string;
    displayName: string;
    agentId: string | null;
    contactId: string | null;
    /** Whom it is for, unless that is a colleague. */
    customerId: string | null;
    /** What the guest is seated as. */
    kind: ParticipantKind;
    /** The fingerprint of a link's code. */
    codeHash: string | null;
    /** A salted hash of where the link was to go, by which a repeated request is known. */
    addressHash: string | null;
    /** The guest who took the link. */
    visitId: string | null;
    delivery: Delivery | null;
    state: AnswerState;
    arrival: number;
    expiresAt: Due;
  };
  transfers: Owned & {
    sessionId: string;
    fromAgentId: string;
    fromName: string;
    toAgentId: string | null;
    toSkillId: string | null;
    toName: string;
    warm: Flag;
    note: string | null;
    /** The seat of the colleague who accepted it. */
    takenBySeatId: string | null;
    state: AnswerState;
    createdAt: number;
    arrival: number;
    expiresAt: Due;
  };
  /** Created when the agent is seated, so that notes can be saved from then on. */
  callRecords: {
    sessionId: string;
    agentId: string;
    orgId: string;
    /** As this agent saw it: a colleague's call is outbound for one and inbound for the other. */
    direction: Direction;
    partyName: string;
    /** `partyName` and the customer's reference, folded for search. */
    partyText: string;
    /** The session's skill when this agent joined; a transfer may change it later. */
    skillName: string | null;
    /** That skill, whatever it is called now. No foreign key: the record outlives it. */
    skillId: string | null;
    startedAt: number;
    endedAt: number | null;
    durationSec: Generated<number>;
    answered: Generated<Flag>;
    dropped: Generated<Flag>;
    outcome: Outcome | null;
    notes: Generated<string>;
    /** `notes`, folded for search. */
    notesText: Generated<string>;
    savedAt: number | null;
    version: Generated<number>;
  };
};

export type SessionRow = Selectable<CallTables['sessions']>;
export type SeatRow = Selectable<CallTables['seats']>;
export type InvitationRow = Selectable<CallTables['invitations']>;
export type TransferRow = Selectable<CallTables['transfers']>;
