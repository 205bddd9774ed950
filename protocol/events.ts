import * as z from 'zod/mini';
import type { Me } from './agents';
import type { ChatCommands, ChatEvents } from './chat';
import type { CobrowseCommands, CobrowseEvents } from './cobrowse';
import type { RelayCommands, RelayEvents } from './cobrowse/relay';
import type { ErrorBody } from './errors';
import type { HoldCommands } from './hold';
import type { Offer, WithdrawalReason } from './offers';
import type { PointingCommands, PointingEvents } from './pointing';
import type { QueuePlace, SkillCounts } from './queue';
import type { IceConfig, IncomingSignal, OutgoingSignal } from './rooms';
import type { Departure, Participant, Session, Transfer } from './sessions';
import type { ShareCommands, ShareEvents } from './share';
import type { SpotlightCommands, SpotlightEvents } from './spotlight';
import type { SupervisionEvents } from './supervision';
import type { Visit } from './visits';

/**
 * The socket's `auth`. `claim` matters when the agent is connected on another device:
 * `start` takes over outside a call, `force` during one too, and `resume` never.
 */
export const Handshake = z.object({
  token: z.string().check(z.maxLength(8192)),
  deviceId: z.optional(z.string().check(z.regex(/^[\w-]{1,64}$/))),
  claim: z.optional(z.enum(['start', 'resume', 'force'])),
});
export type Handshake = z.infer<typeof Handshake>;

/** The organisation's revision, which orders state, and the server's clock. */
export type Stamp = { rev: number; at: number };

/** A session as one of the people in it sees it. */
export type Seat = {
  id: string;
  session: Session;
  ice: IceConfig;
  /** Colleagues who are being rung, and so can be connected to: the ids that their seats will have. */
  rung: string[];
};

export type Snapshot = {
  me: Me | null;
  visit: Visit | null;
  offer: Offer | null;
  seat: Seat | null;
};

/** Events that replace a part of the snapshot. */
export type StateEvents = {
  snapshot: Stamp & Snapshot;
  'agent.update': Stamp & { me: Me };
  'visit.update': Stamp & { visit: Visit };
  offer: Stamp & Offer;
  'offer.withdrawn': Stamp & { id: string; reason: WithdrawalReason };
  'session.update': Stamp & { seat: Seat };
  /** This client's own part is over. An unanswered outbound call says what became of it. */
  'session.left': Stamp & {
    sessionId: string;
    reason: Departure | 'no_answer' | 'declined' | 'ended_by_supervisor';
  };
};

/** What the server sends, by name. */
export type Events = StateEvents & {
  'queue.counts': { skills: SkillCounts[] };
  /** To an agent, whose GET /appointments would now differ. */
  'appointments.changed': Stamp;
  'queue.place': QueuePlace;
  /** The list of this agent or skill is to be read again. */
  'followups.changed': { ownerId: string };
  'transfer.update': Transfer;
  'participant.joined': { sessionId: string; participant: Participant };
  'participant.left': {
    sessionId: string;
    participant: Participant;
    reason: Departure;
  };
  signal: IncomingSignal;
  /** The server is closing this socket for good. */
  dismissed: { reason: 'replaced' | 'signed_out' | 'deactivated' };
} & ChatEvents &
  PointingEvents &
  ShareEvents &
  SpotlightEvents &
  SupervisionEvents &
  CobrowseEvents &
  RelayEvents;

/** What clients send, by name, with the data that acknowledges each. */
export type Commands = {
  signal: { input: OutgoingSignal; output: void };
  /** Fresh relay credentials, for someone with an offer or a seat. */
  'ice.renew': { input: Record<string, never>; output: IceConfig };
  /** Proves that the connection works. */
  heartbeat: { input: Record<string, never>; output: void };
} & ChatCommands &
  HoldCommands &
  PointingCommands &
  ShareCommands &
  SpotlightCommands &
  CobrowseCommands &
  RelayCommands;

export type CommandName = keyof Commands;
export type Input<Name extends CommandName> = Commands[Name]['input'];
export type Output<Name extends CommandName> = Commands[Name]['output'];

export type Reply<Data> =
  | { ok: true; data: Data }
  | ({ ok: false } & ErrorBody);
