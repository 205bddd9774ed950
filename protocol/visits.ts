import type { Room } from './rooms';

export type VisitEnding =
  /** The others hung up. */
  | 'completed'
  | 'left'
  /** The customer asked to be called back. */
  | 'callback'
  /** Nobody answered within the queue's 15 minutes. */
  | 'expired'
  /** The customer stayed disconnected for too long while waiting. */
  | 'place_lost'
  | 'agent_lost'
  | 'connection_lost'
  /** An agent took them out of the call. */
  | 'removed'
  /** A supervisor took them out of the queue. */
  | 'turned_away';

/** A customer's or guest's stay, from the queue or a link to its ending. */
export type Visit = {
  id: string;
  displayName: string;
  organisationName: string;
  skillName: string | null;
  /** In the queue, for a first answer or for a transfer to a skill. */
  waiting: boolean;
  /** Set while they are early for an appointment: when they will join the queue. */
  startsAt?: number;
  /** Set while an agent is being rung for a first answer. */
  ringing: Room | null;
  ending: VisitEnding | null;
  /** POST /requests/{id}/reconnect would return them to their call, or else queue them again. */
  canReconnect: boolean;
};
