import { isPermitted, type Shared } from '../../protocol/cobrowse';
import { Refusal } from '../../protocol/errors';
import { type DeskSocket, peerOf } from '../base/sockets/hub';
import { assertReachesMainRoom } from '../seats/tell';
import type { LivePages } from './live';

type Sender = { sessionId: string; senderId: string };
type Browsing = Sender & { shared: Shared };

// These judge from memory, since they run many times a second.

export function seatedSender(socket: DeskSocket): Sender {
  const peer = peerOf(socket);
  if (!peer || peer.place === 'ringing') {
    throw new Refusal('not_in_session');
  }
  assertReachesMainRoom(peer);
  return { sessionId: peer.room, senderId: peer.id };
}

export function browsingSender(live: LivePages, socket: DeskSocket): Browsing {
  const sender = seatedSender(socket);
  const shared = live.committed(sender.sessionId)?.shared;
  if (!shared) {
    throw new Refusal('cobrowse_not_started');
  }
  return { ...sender, shared };
}

export function hostingSender(live: LivePages, socket: DeskSocket): Browsing {
  const sender = browsingSender(live, socket);
  if (sender.shared.hostId !== sender.senderId || !isPermitted(sender.shared)) {
    throw new Refusal('cobrowse_not_host');
  }
  return sender;
}

/** Someone who has one of these roles in this turn. */
export function senderAs(
  roles: ('leaderId' | 'hostId')[],
  live: LivePages,
  socket: DeskSocket,
  turn: number,
): Browsing {
  const sender = browsingSender(live, socket);
  const { shared, senderId } = sender;
  if (shared.turn !== turn || !roles.some(role => shared[role] === senderId)) {
    throw new Refusal('cobrowse_not_leader');
  }
  return sender;
}
