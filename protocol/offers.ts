import type { Channel } from './queue';
import type { Outcome } from './records';
import type { Room } from './rooms';

export type OfferKind = 'call' | 'transfer' | 'invitation' | 'colleague';

export type CallerBrief = {
  reference: string;
  appointmentAt: number | null;
  lastCall?: { startedAt: number; outcome: Outcome | null };
};

/** Anything that rings an agent. */
export type Offer = {
  id: string;
  kind: OfferKind;
  requestId?: string;
  createdAt: number;
  expiresAt: number;
  /** The customer; on a colleague's call, the colleague. */
  customerName: string;
  skillName: string | null;
  channel: Channel | null;
  /** The customer's own language, as a BCP 47 tag, if their page gave one. */
  language: string | null;
  /** Only for a customer whom the organisation vouched for. */
  verified?: CallerBrief;
  /** The agent who transfers, invites or calls. */
  fromName: string | null;
  note: string | null;
  warm: boolean;
  /** Where to connect while it rings. */
  room: Room;
};

export type WithdrawalReason =
  | 'accepted'
  | 'declined'
  | 'expired'
  | 'caller_left'
  /** They keep their place, and are offered again when they are back. */
  | 'caller_disconnected'
  | 'cancelled'
  | 'unacknowledged'
  | 'unavailable';
