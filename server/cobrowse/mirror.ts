import { LRUCache } from 'lru-cache';
import type {
  CobrowseState,
  Shared,
  Viewers,
  Viewing,
} from '../../protocol/cobrowse';
import {
  applyMove,
  type Move,
  nowhere,
  type Place,
  scrollYOf,
} from '../../protocol/cobrowsePlace';
import { audience, type DeskSocket } from '../base/sockets/hub';
import type { Context } from '../context';
import { Outlet } from './outlet';

/** `shared` is null after Stop, so that a state still on its way cannot start it again. */
type Live = {
  rev: number;
  shared: Shared | null;
  place: Place;
  viewers: Viewers;
  ts: number;
};

/** `from` is the leader's socket, which needs no echo. */
type Motion = { turn: number; from: string } & (
  | { kind: 'move'; move: Move }
  | { kind: 'place'; place: Place }
);
type Commit = { kind: 'commit'; rev: number; shared: Shared | null };

export type Update =
  | (Commit & { place?: Place })
  | Motion
  | { kind: 'viewer'; id: string; viewing: Viewing };

const BETWEEN_NODES = 'cobrowse.update';
const MOST_SESSIONS = 20_000;

/**
 * Each node's copy of every co-browse, with the scroll and pointer that the database never sees.
 * Updates go to all nodes, and each node paces the followers connected to it.
 */
export class Mirror {
  private readonly context: Context;
  private readonly live = new LRUCache<string, Live>({ max: MOST_SESSIONS });
  private readonly outlets = new WeakMap<DeskSocket, Outlet>();

  constructor(context: Context) {
    this.context = context;
    context.hub.io.on(BETWEEN_NODES, (sessionId: string, update: Update) =>
      this.apply(sessionId, update),
    );
  }

  shared(sessionId: string): Shared | null {
    return this.live.get(sessionId)?.shared ?? null;
  }

  publish(sessionId: string, update: Update): void {
    this.apply(sessionId, update);
    if (this.context.hub.clustered) {
      this.context.hub.io.serverSideEmit(BETWEEN_NODES, sessionId, update);
    }
  }

  /** Tells one newcomer where things stand. */
  greet(socket: DeskSocket, sessionId: string): void {
    const live = this.live.get(sessionId);
    // Whatever went unacknowledged was sent before the client was listening.
    this.outlets.delete(socket);
    if (live?.shared) {
      socket.emit('cobrowse.state', this.stateOf(live));
      socket.emit('cobrowse.viewers', live.viewers);
    } else {
      socket.emit('cobrowse.stopped', { sessionId });
    }
  }

  private apply(sessionId: string, update: Update): void {
    const live = this.live.get(sessionId);
    if (update.kind === 'commit') {
      this.commit(sessionId, live, update);
    } else if (live?.shared && update.kind === 'viewer') {
      live.viewers = { ...live.viewers, [update.id]: update.viewing };
      this.tell(sessionId, 'cobrowse.viewers', live.viewers);
    } else if (update.kind !== 'viewer' && live?.shared?.turn === update.turn) {
      this.follow(sessionId, live, update);
    }
  }

  private commit(
    sessionId: string,
    before: Live | undefined,
    { rev, shared, place }: Commit & { place?: Place },
  ): void {
    if (before && rev <= before.rev) {
      return;
    }
    const kept = shared ? before : undefined;
    const live = {
      rev,
      shared,
      place: place ?? kept?.place ?? nowhere,
      viewers: kept?.viewers ?? {},
      ts: before?.ts ?? 0,
    };
    this.live.set(sessionId, live);
    if (shared) {
      this.tell(sessionId, 'cobrowse.state', this.stateOf(live));
    } else {
      this.tell(sessionId, 'cobrowse.stopped', { sessionId });
    }
  }

  private follow(sessionId: string, live: Live, motion: Motion): void {
    live.place =
      motion.kind === 'move'
        ? applyMove(live.place, motion.move)
        : motion.place;
    const room = audience.session(sessionId);
    const { sockets, adapter } = this.context.hub.io.sockets;
    for (const id of adapter.rooms.get(room) ?? []) {
      const socket = sockets.get(id);
      if (!socket || id === motion.from) {
        continue;
      }
      const outlet = this.outlets.get(socket) ?? new Outlet(socket);
      this.outlets.set(socket, outlet);
      // By the time a slow follower catches up, it may have lost its seat.
      const newest = (): CobrowseState | null =>
        socket.rooms.has(room) ? this.stateOf(this.live.get(sessionId)) : null;
      if (motion.kind === 'move') {
        outlet.offer('cobrowse.move', [motion.turn, motion.move], newest);
      } else {
        outlet.offer('cobrowse.state', newest()!, newest);
      }
    }
  }

  private stateOf(live: Live | undefined): CobrowseState | null {
    if (!live?.shared) {
      return null;
    }
    live.ts = Math.max(this.context.clock.now(), live.ts + 1);
    const { shared, place, ts } = live;
    return { ...shared, ...place, scrollY: scrollYOf(place), ts };
  }

  private tell(sessionId: string, name: string, data: unknown): void {
    this.context.hub.io.local.to(audience.session(sessionId)).emit(name, data);
  }
}
