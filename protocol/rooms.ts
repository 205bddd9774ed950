import * as z from 'zod/mini';
import { Id } from './fields';
import type { Place } from './places';
import type { Participant } from './sessions';

export type IceConfig = {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
};

export type Peer = Pick<
  Participant,
  'id' | 'kind' | 'displayName' | 'connected'
> & { place: Place };

/**
 * Who one client should be connected to. A ringing call and the session it becomes
 * share a name and ids, so the connection made while ringing carries on.
 */
export type Room = {
  name: string;
  selfId: string;
  peers: Peer[];
  /** Everyone connects to everyone. `mayReceive` says what is sent and played. */
  place: Place;
  ice: IceConfig;
};

/** The server relays `data` unread, and drops it if the peer is not connected. */
export const OutgoingSignal = z.object({
  room: Id,
  to: Id,
  data: z.record(z.string(), z.unknown()),
});
export type OutgoingSignal = z.infer<typeof OutgoingSignal>;

export type IncomingSignal = {
  room: string;
  from: string;
  data: Record<string, unknown>;
};
