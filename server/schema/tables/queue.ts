import type { Generated, Selectable } from 'kysely';
import type { OfferKind, WithdrawalReason } from '../../../protocol/offers';
import type { Channel } from '../../../protocol/queue';
import type { VisitEnding } from '../../../protocol/visits';
import type { Flag } from '../../base/db/tables';
import type { Due, Owned, Presence } from './desk';

/** Why a request joined a queue. */
export type StayCause = 'arrival' | 'transfer' | 'reconnect';

/**
 * `deferred` is a wait that the customer swapped for a call-back. `withdrawn` is a transfer that
 * came to nothing or to a consultation, after which the call went on as it was.
 */
export type StayEnding =
  | 'answered'
  | 'abandoned'
  | 'deferred'
  | 'expired'
  | 'removed'
  | 'withdrawn';

export type QueueTables = {
  /** A person. Only one whom the organisation vouched for has a `reference`, and so more than one visit. */
  customers: Owned & {
    reference: string | null;
    /** `reference`, folded for search. */
    referenceText: Generated<string>;
    name: string;
    callAddress: string | null;
    language: string | null;
    /** A JSON object of what the organisation tells its agents about them. */
    details: Generated<string>;
    /** See `customerText`. Like the name, it is empty once they are erased. */
    searchText: Generated<string>;
    createdAt: number;
  };
  /** One browser's token, from its arrival to its ending. Its request, if any, has the same id. */
  visits: Owned &
    Presence & {
      customerId: string;
      tokenHash: string;
      displayName: string;
      language: string | null;
      /** Set until the first socket. Without one by then, the visit counts as dropped. */
      connectBy: Due;
      everConnected: Generated<Flag>;
      /** 1 from a lost socket until the next. */
      dropped: Generated<Flag>;
      placeLostAt: Due;
      ending: VisitEnding | null;
      /** The personal link that it came by. */
      linkId: string | null;
      /** Set while it is early for an appointment: when it joins a queue, and which. */
      queueAt: Due;
      queueSkillId: string | null;
      /** The outbound call that rang out, and that this visit returns. */
      returnsSessionId: string | null;
    };
  /** A customer's wish for an agent. Where it stands is in its latest stay. */
  requests: Owned & {
    customerName: string;
    channel: Channel;
    pageUrl: string | null;
    createdAt: number;
    /** The agent who has the call. */
    agentId: string | null;
  };
  /** One spell in one skill's queue. A transfer to a skill or a Reconnect adds one. */
  stays: Owned & {
    requestId: string;
    /** 1 for a request's first stay, and so on. */
    turn: number;
    cause: StayCause;
    /** No foreign key: the stay outlives its skill, and deleting one reads no history. */
    skillId: string | null;
    priority: number;
    /** What the queue is ordered by: the priority, or below all priorities for a crowded address. */
    precedence: number;
    /** The revision at arrival: first in, first out, even within one millisecond. */
    arrival: number;
    state: 'waiting' | 'offered' | StayEnding;
    startedAt: number;
    /** Null while it lasts, and for a stay that ended before ends were kept. */
    endedAt: number | null;
    /** A JSON array of the agents who declined it or sent it here. */
    passedBy: string;
    /** Until then, those in `passedBy` are not rung at all. */
    passedUntil: Due;
    expiresAt: Due;
    /** A fingerprint of the caller's address, kept only while they wait. */
    origin: string | null;
    /** The agent whom its link names, until they miss it or the stay ends. */
    namedAgentId: string | null;
    /** Until then, nobody but that agent is rung. */
    keptUntil: Due;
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
    expiresAt: Due;
    acknowledgeBy: Due;
  };
};

export type VisitRow = Selectable<QueueTables['visits']>;
export type StayRow = Selectable<QueueTables['stays']>;
export type OfferRow = Selectable<QueueTables['offers']>;
