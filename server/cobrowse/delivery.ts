import { mayReceive } from '../../protocol/places';
import {
  audience,
  type DeskSocket,
  type Hub,
  peerOf,
} from '../base/sockets/hub';

export type Recipient = { socket: DeskSocket; id: string };

/**
 * The one place that decides who receives co-browse traffic: of those connected to this node,
 * everyone but the sender who may see the main room, where the page is. What the desk itself sends has no `senderId`.
 */
export function recipientsOf(
  { io }: Hub,
  sessionId: string,
  senderId?: string | null,
): Recipient[] {
  const { sockets, adapter } = io.sockets;
  const socketIds = adapter.rooms.get(audience.session(sessionId)) ?? [];
  return [...socketIds].flatMap(socketId => {
    const socket = sockets.get(socketId);
    const peer = socket && peerOf(socket);
    return socket &&
      peer &&
      peer.id !== senderId &&
      mayReceive(peer, 'live', 'main')
      ? [{ socket, id: peer.id }]
      : [];
  });
}

/** Returns a function that runs `apply` here at once, and on every other node soon after. */
export function onEveryNode<Message>(
  hub: Hub,
  channel: string,
  apply: (sessionId: string, message: Message) => void,
): (sessionId: string, message: Message) => void {
  hub.io.on(channel, apply);
  return (sessionId, message) => {
    // Sent first, so that whatever `apply` sends in turn cannot overtake it.
    if (hub.clustered) {
      hub.io.serverSideEmit(channel, sessionId, message);
    }
    apply(sessionId, message);
  };
}
