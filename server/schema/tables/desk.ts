import type { Generated, Selectable } from 'kysely';
import type {
  AfterWrapUp,
  Role,
  Status,
  StatusReason,
} from '../../../protocol/agents';
import type { OfferKind, WithdrawalReason } from '../../../protocol/offers';
import type { Channel, RequestState } from '../../../protocol/queue';
import type { Outcome } from '../../../protocol/records';
import type {
  AskState,
  Delivery,
  Direction,
  ParticipantKind,
  SessionState,
} from '../../../protocol/sessions';
import type { VisitEnding } from '../../../protocol/visits';
import type { Flag } from '../../base/db/tables';

/** Null unless something is due then; see `desk/deadlines.ts`. */
type Deadline = number | null;

/** The live socket, and the node that holds it. */
type Presence = { socketId: string | null; nodeId: string | null };

type Owned = { id: string; orgId: string };

type SkillHeld = { agentId: string; skillId: string; level: number };

export type DeskTables = {
  organisations: {
    id: string;
    slug: string;
    name: string;
    offerSeconds: Generated<number>;
    wrapUpSeconds: Generated<number>;
    /** A JSON array of the https origins that the organisation lists for co-browse. */
    cobrowseSites: Generated<string>;
    /** A JSON array of CSS selectors, for what a co-browsed page never shows to others. */
    cobrowseMasks: Generated<string>;
    webhookUrl: string | null;
    webhookSecret: string | null;
    revision: Generated<number>;
  };
  agents: Owned &
    Presence & {
      authIssuer: string;
      authSubject: string | null;
      email: string;
      displayName: string;
      /** The name folded for sorting and search. */
      nameKey: Generated<string>;
      role: Role;
      active: Generated<Flag>;
      status: Generated<Status>;
      statusReason: StatusReason | null;
      missedInRow: Generated<number>;
      lastStatusAt: number;
      afterWrapUp: Generated<AfterWrapUp>;
      statusBeforeDialling: Status | null;
      wrapUpSessionId: string | null;
      wrapUpEndsAt: Deadline;
      deviceId: string | null;
      /** 0 from an unacknowledged offer until the app answers again. */
      responsive: Generated<Flag>;
      offlineAt: Deadline;
    };
  skills: Owned & {
    name: string;
    /** The name folded for comparison, so that "billing" and "Billing" are one skill. */
    nameKey: string;
    active: Generated<Flag>;
  };
  agentSkills: SkillHeld;
  /** The skills of those who can be rung, with their `lastStatusAt`, so that one index ranks a skill's agents. */
  ranks: SkillHeld & { readySince: number };
  /** Customers and guests. A visitor's request, if there is one, has the same id. */
  visitors: Owned &
    Presence & {
      tokenHash: string;
      displayName: string;
      /** 1 from a lost socket until the next. One that never connected has not dropped. */
      dropped: Generated<Flag>;
      placeLostAt: Deadline;
      ending: VisitEnding | null;
    };
  requests: Owned & {
    skillId: string | null;
    customerName: string;
    channel: Channel;
    priority: number;
    createdAt: number;
    /** The revision at creation: first in, first out, even within one millisecond. */
    arrival: number;
    state: RequestState;
    /** The agent who has the call. */
    agentId: string | null;
    /** A JSON array of the agents who declined it or sent it back. */
    passedBy: Generated<string>;
    /** Until then, those in `passedBy` are not rung. */
    heldUntil: Deadline;
    expiresAt: Deadline;
    /** A fingerprint of the caller's address, kept only while they wait. */
    origin: string | null;
  };
  offers: Owned & {
    agentId: string;
    kind: OfferKind;
    /** For a new call, the id that its session will have. */
    sessionId: string;
    /** Set when routing made the offer. */
    requestId: string | null;
    transferId: string | null;
    invitationId: string | null;
    /** The JSON of what the Incoming sheet shows. */
    card: string;
    state: 'open' | WithdrawalReason;
    createdAt: number;
    expiresAt: Deadline;
    acknowledgeBy: Deadline;
  };
  sessions: Owned & {
    roomName: string;
    direction: Direction;
    requestId: string | null;
    state: SessionState;
    partyName: string;
    skillName: string | null;
    startedAt: number;
    endedAt: number | null;
  };
  participants: Owned & {
    sessionId: string;
    kind: ParticipantKind;
    refId: string | null;
    /** The agent's or the visitor's id. */
    userId: string;
    displayName: string;
    joinedAt: number;
    arrival: number;
    leftAt: number | null;
    releaseAt: Deadline;
  };
  invitations: Owned & {
    sessionId: string;
    inviterName: string;
    displayName: string;
    agentId: string | null;
    contactId: string | null;
    /** What the guest is seated as. */
    kind: ParticipantKind;
    code: string | null;
    delivery: Delivery | null;
    state: AskState;
    arrival: number;
    expiresAt: Deadline;
  };
  transfers: Owned & {
    sessionId: string;
    fromAgentId: string;
    fromName: string;
    toAgentId: string | null;
    toSkillId: string | null;
    toName: string;
    warm: Flag;
    /** Kept only while the transfer is pending. */
    note: string | null;
    /** What the request goes back to if a warm transfer to a skill comes to nothing. */
    formerSkillId: string | null;
    formerPriority: number | null;
    state: AskState;
    createdAt: number;
    arrival: number;
    expiresAt: Deadline;
  };
  /** Created when the agent is seated, so that notes can be saved from then on. */
  callRecords: {
    sessionId: string;
    agentId: string;
    orgId: string;
    /** As this agent saw it: a colleague's call is outbound for one and inbound for the other. */
    direction: Direction;
    partyName: string;
    /** The session's skill when this agent joined; a transfer may change it later. */
    skillName: string | null;
    startedAt: number;
    endedAt: number | null;
    durationSec: Generated<number>;
    answered: Generated<Flag>;
    dropped: Generated<Flag>;
    outcome: Outcome | null;
    notes: Generated<string>;
    savedAt: number | null;
    version: Generated<number>;
  };
  nodes: { id: string; beatAt: number };
};

export type OrgRow = Selectable<DeskTables['organisations']>;
export type AgentRow = Selectable<DeskTables['agents']>;
export type RequestRow = Selectable<DeskTables['requests']>;
export type OfferRow = Selectable<DeskTables['offers']>;
export type SessionRow = Selectable<DeskTables['sessions']>;
export type ParticipantRow = Selectable<DeskTables['participants']>;
export type InvitationRow = Selectable<DeskTables['invitations']>;
export type TransferRow = Selectable<DeskTables['transfers']>;
