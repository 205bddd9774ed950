import type { Peer } from './rooms';

/** Someone at the other end of a ring, who is connected to but not yet named. */
export function ringingPeer({ id, kind }: Pick<Peer, 'id' | 'kind'>): Peer {
  return { id, kind, displayName: '', connected: true, place: 'ringing' };
}
