import { setTimeout as pause } from 'node:timers/promises';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Events } from '../../../protocol/events';
import type { Place } from '../../../protocol/places';
import type { Principal } from '../principal';

type SocketData = {
  principal: Principal;
  /** The server closed this socket, and expects its client straight back. */
  resyncing?: true;
};
type Untyped = DefaultEventsMap;
export type DeskServer = Server<Untyped, Untyped, Untyped, SocketData>;
export type DeskSocket = Socket<Untyped, Untyped, Untyped, SocketData>;

export type SocketLoss = {
  socketId: string | null;
  /** The last sign of its client. */
  heardAt: number;
  /** The server ended it, or went away itself. */
  byServer: boolean;
};

/** Socket.IO rooms. Being in one is also what permits signalling, with no query per message. */
export const audience = {
  user: (userId: string): string => `user:${userId}`,
  agents: (orgId: string): string => `agents:${orgId}`,
  /** Everyone seated in a session, for the desk's own news. What people say goes through `tellCall`. */
  session: (sessionId: string): string => `session:${sessionId}`,
  /** Those of them who are aside. */
  aside: (sessionId: string): string => `aside:${sessionId}`,
  /** One person in a media room, ringing or seated. */
  peer: (room: string, peerId: string): string => `peer:${room}:${peerId}`,
};

function placeOf({ rooms }: DeskSocket, room: string): Place {
  if (!rooms.has(audience.session(room))) {
    return 'ringing';
  }
  return rooms.has(audience.aside(room)) ? 'aside' : 'main';
}

/** The media room that this socket is ringing or seated in, and who and where it is there. */
export function peerOf(
  socket: DeskSocket,
): { room: string; id: string; place: Place } | null {
  // The latest counts: from another node, the end of an offer can overtake its start.
  for (const name of [...socket.rooms].reverse()) {
    const [kind, room, id] = name.split(':');
    if (kind === 'peer' && room && id) {
      return { room, id, place: placeOf(socket, room) };
    }
  }
  return null;
}

const RESYNC = 'hub.resync';
const BATCH = { sockets: 100, pauseMs: 100 };

/** Typed sending to people, on whichever node they are connected. */
export class Hub {
  readonly io: DeskServer;
  readonly clustered: boolean;
  private readonly socketsByUser = new Map<string, readonly DeskSocket[]>();

  constructor(io: DeskServer, clustered: boolean) {
    this.io = io;
    this.clustered = clustered;
    io.on(RESYNC, () => this.resyncAll());
  }

  /** Makes a socket one of its person's, for as long as it is connected. */
  enrol(socket: DeskSocket): void {
    const { id } = socket.data.principal;
    socket.join(audience.user(id));
    this.socketsByUser.set(id, [...this.socketsOf(id), socket]);
    socket.on('disconnect', () => {
      const others = this.socketsOf(id).filter(other => other !== socket);
      if (others.length > 0) {
        this.socketsByUser.set(id, others);
      } else {
        this.socketsByUser.delete(id);
      }
    });
  }

  /** Those on this node. Every offer asks three times, which is too often to go through the rooms. */
  socketsOf(userId: string): readonly DeskSocket[] {
    return this.socketsByUser.get(userId) ?? [];
  }

  emit<Name extends keyof Events>(
    to: string | string[],
    name: Name,
    data: Events[Name],
  ): void {
    this.io.to(to).emit(name as string, data);
  }

  /**
   * To this node's sockets in a room of thousands, where one broadcast would hold up every call
   * for half a second. Returns how many they are.
   */
  trickle<Name extends keyof Events>(
    room: string,
    name: Name,
    data: Events[Name],
  ): number {
    const ids = [...(this.io.sockets.adapter.rooms.get(room) ?? [])];
    void this.emitInBatches([...ids], name, data);
    return ids.length;
  }

  // A cluster adapter applies these only when its own message comes back, too late for the next emit.
  admit(userId: string, rooms: string[]): void {
    this.socketsOf(userId).forEach(socket => socket.join(rooms));
    if (this.clustered) {
      this.io.in(audience.user(userId)).socketsJoin(rooms);
    }
  }

  expel(userId: string, rooms: string[]): void {
    this.socketsOf(userId).forEach(socket =>
      rooms.forEach(room => socket.leave(room)),
    );
    if (this.clustered) {
      this.io.in(audience.user(userId)).socketsLeave(rooms);
    }
  }

  /** Closes sockets for good, and says why. */
  dismiss(to: string, reason: Events['dismissed']['reason']): void {
    this.emit(to, 'dismissed', { reason });
    this.io.local.in(to).disconnectSockets(true);
    this.io.in(to).disconnectSockets(true);
  }

  resyncCluster(): void {
    if (this.clustered) {
      this.resyncAll();
      this.io.serverSideEmit(RESYNC);
    }
  }

  /** Makes this node's clients reconnect, which gives each a fresh snapshot. */
  resyncAll(): void {
    for (const socket of this.io.sockets.sockets.values()) {
      socket.data.resyncing = true;
      socket.conn.close();
    }
  }

  private async emitInBatches(
    ids: string[],
    name: string,
    data: unknown,
  ): Promise<void> {
    while (ids.length > 0) {
      this.io.local.to(ids.splice(0, BATCH.sockets)).emit(name, data);
      await pause(BATCH.pauseMs, undefined, { ref: false });
    }
  }
}
