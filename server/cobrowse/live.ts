import { EventEmitter } from 'node:events';
import { LRUCache } from 'lru-cache';
import type { CobrowseState, Viewers, Viewing } from '../../protocol/cobrowse';
import {
  applyMove,
  cobrowseLimits,
  type Move,
  nowhere,
  type Place,
  scrollYOf,
  withoutAnchors,
} from '../../protocol/cobrowse/place';
import type { Context } from '../context';
import { onEveryNode, type Recipient, recipientsOf } from './delivery';
import { PlaceOutlet } from './placeOutlet';
import { type Committed, personalView } from './views';

type Page = {
  rev: number;
  /** Null after Stop, so that a state still on its way cannot start it again. */
  committed: Committed | null;
  place: Place;
  /** Where each address was left, for Back, Forward and Reload. */
  left: Map<string, Place>;
  viewers: Viewers;
  ts: number;
};

type Motion = { turn: number; senderId: string } & (
  | { kind: 'move'; move: Move }
  | { kind: 'place'; place: Place }
);
type Commit = {
  kind: 'commit';
  rev: number;
  committed: Committed | null;
  place?: Place;
};
type Update =
  | Commit
  | Motion
  | { kind: 'viewer'; id: string; viewing: Viewing }
  | { kind: 'tab'; site: string };

const MOST_SESSIONS = 20_000;

/**
 * Each node's copy of every co-browse, with the scroll and pointer that the database never sees.
 * It emits `withdrawn` when a session's page stops, or passes to another host.
 */
export class LivePages extends EventEmitter<{
  withdrawn: [sessionId: string];
}> {
  readonly publish: (sessionId: string, update: Update) => void;

  private readonly context: Context;
  private readonly pages = new LRUCache<string, Page>({ max: MOST_SESSIONS });
  private readonly tabs = new LRUCache<string, string>({ max: MOST_SESSIONS });
  private readonly outlets = new WeakMap<Recipient['socket'], PlaceOutlet>();

  constructor(context: Context) {
    super();
    this.context = context;
    this.publish = onEveryNode(context.hub, 'cobrowse.update', (id, update) =>
      this.apply(id, update),
    );
  }

  committed(sessionId: string): Committed | null {
    return this.pages.get(sessionId)?.committed ?? null;
  }

  /** Tells one newcomer where things stand. */
  greet(sessionId: string, newcomerId: string): void {
    const page = this.pages.get(sessionId);
    const site = this.tabs.get(sessionId);
    for (const { socket, id } of this.recipients(sessionId)) {
      if (id !== newcomerId) {
        continue;
      }
      // Whatever went unacknowledged was sent before the client was listening.
      this.outlets.delete(socket);
      if (site) {
        socket.emit('cobrowse.tab', { site });
      }
      if (page?.committed) {
        socket.emit('cobrowse.state', this.stateFor(sessionId, id));
        socket.emit('cobrowse.viewers', page.viewers);
      } else {
        socket.emit('cobrowse.stopped', { sessionId });
      }
    }
  }

  private apply(sessionId: string, update: Update): void {
    const page = this.pages.get(sessionId);
    if (update.kind === 'commit') {
      this.commit(sessionId, page, update);
    } else if (update.kind === 'tab') {
      this.tabs.set(sessionId, update.site);
      this.tell(sessionId, 'cobrowse.tab', () => ({ site: update.site }));
    } else if (!page?.committed) {
      return;
    } else if (update.kind === 'viewer') {
      page.viewers = { ...page.viewers, [update.id]: update.viewing };
      this.tell(sessionId, 'cobrowse.viewers', () => page.viewers);
    } else if (page.committed.shared.turn === update.turn) {
      this.follow(sessionId, page, update);
    }
  }

  private commit(
    sessionId: string,
    before: Page | undefined,
    { rev, committed, place }: Commit,
  ): void {
    if (before && rev <= before.rev) {
      return;
    }
    const kept = committed ? before : undefined;
    const [was, is] = [kept?.committed?.shared, committed?.shared];
    const isLoad = was?.load !== is?.load;
    const left = kept?.left ?? new Map<string, Place>();
    if (kept && was && (isLoad || was.url !== is?.url)) {
      left.set(was.url, withoutAnchors(kept.place));
      if (left.size > cobrowseLimits.history) {
        left.delete(left.keys().next().value!);
      }
    }
    const page = {
      rev,
      committed,
      left,
      place:
        place ?? (isLoad ? is && left.get(is.url) : kept?.place) ?? nowhere,
      // Nobody has drawn a page that is only now being loaded.
      viewers: (!isLoad && kept?.viewers) || {},
      ts: before?.ts ?? 0,
    };
    this.pages.set(sessionId, page);
    if (before?.committed?.secret !== committed?.secret) {
      this.emit('withdrawn', sessionId);
    }
    if (!committed) {
      this.tell(sessionId, 'cobrowse.stopped', () => ({ sessionId }));
      return;
    }
    if (isLoad) {
      this.tell(sessionId, 'cobrowse.viewers', () => page.viewers);
    }
    this.tell(sessionId, 'cobrowse.state', id => this.stateFor(sessionId, id));
  }

  private follow(sessionId: string, page: Page, motion: Motion): void {
    page.place =
      motion.kind === 'move'
        ? applyMove(page.place, motion.move)
        : motion.place;
    for (const { socket, id } of this.recipients(sessionId, motion.senderId)) {
      const outlet = this.outlets.get(socket) ?? new PlaceOutlet(socket);
      this.outlets.set(socket, outlet);
      // By the time a slow follower catches up, it may have lost its seat.
      const newest = (): CobrowseState | null =>
        this.recipients(sessionId).some(other => other.socket === socket)
          ? this.stateFor(sessionId, id)
          : null;
      if (motion.kind === 'move') {
        outlet.offer('cobrowse.move', [motion.turn, motion.move], newest);
      } else {
        outlet.offer('cobrowse.state', newest()!, newest);
      }
    }
  }

  private stateFor(sessionId: string, seatId: string): CobrowseState | null {
    const page = this.pages.get(sessionId);
    if (!page?.committed) {
      return null;
    }
    page.ts = Math.max(this.context.clock.now(), page.ts + 1);
    const { committed, place, ts } = page;
    return {
      ...committed.shared,
      ...personalView(this.context.config, committed, seatId),
      ...place,
      scrollY: scrollYOf(place),
      ts,
    };
  }

  private recipients(sessionId: string, senderId?: string): Recipient[] {
    return recipientsOf(this.context.hub, sessionId, senderId);
  }

  private tell(
    sessionId: string,
    name: string,
    dataFor: (seatId: string) => unknown,
  ): void {
    for (const { socket, id } of this.recipients(sessionId)) {
      socket.emit(name, dataFor(id));
    }
  }
}
