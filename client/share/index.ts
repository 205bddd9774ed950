import type { Seat } from '../../protocol/events';
import type { Shared, SharedItem } from '../../protocol/share';
import { CallStore, type ServerConnection } from '../callStore';
import {
  replay,
  type ShareEvent,
  shareEventNames,
  type Turn,
  withEvent,
  withPage,
} from './events';

export type ShareState = Shared & {
  /** What this person's viewer holds. */
  open: SharedItem | null;
  /** What other customers and guests sent that this person has not yet seen listed. */
  unseen: SharedItem[];
};

/** A linked page may run, but not steer the call's page, download, or use the camera. */
export const LINK_SANDBOX = 'allow-scripts allow-same-origin allow-forms';

/** One call's shared items, and which of them this person is looking at. */
export class CallShare extends CallStore<ShareState> {
  private synced: Shared & { rev: number } = {
    items: [],
    shownId: null,
    rev: 0,
  };
  private events: ShareEvent[] = [];
  private readonly seen = new Set<string>();
  private openId: string | null = null;
  /** This person's latest turn, drawn before the server confirms it. */
  private turn: Turn | null = null;
  /** Aside, what is opened and turned changes nothing for anyone else. */
  private alone = false;

  constructor(server: ServerConnection, seat: Seat) {
    super(server, seat, {
      items: [],
      shownId: null,
      open: null,
      unseen: [],
    });
  }

  /** Opens an item for this person alone; null goes back to the list. */
  view(id: string | null): void {
    this.openId = id;
    this.publish();
  }

  /** Coming back from aside returns to what everyone has open. */
  setAlone(alone: boolean): void {
    const hasReturned = this.alone && !alone;
    this.alone = alone;
    if (hasReturned) {
      this.turn = null;
      this.view(this.state.shownId);
    }
  }

  markSeen(): void {
    this.state.unseen.forEach(({ id }) => this.seen.add(id));
    this.publish();
  }

  shareContent(contentId: string): Promise<void> {
    const { sessionId } = this;
    return this.server.ask('share.item', { sessionId, contentId });
  }

  shareLink(url: string): Promise<void> {
    return this.server.ask('share.link', {
      sessionId: this.sessionId,
      url,
    });
  }

  async openForAll(id: string): Promise<void> {
    if (this.alone) {
      this.seen.add(id);
      return this.view(id);
    }
    await this.server.ask('share.open', { sessionId: this.sessionId, id });
  }

  closeForAll(id: string): Promise<void> {
    return this.server.ask('share.close', {
      sessionId: this.sessionId,
      id,
    });
  }

  /** If the server does not confirm it, the page goes back to the one that the others see. */
  turnPage(id: string, page: number, scroll = 0): void {
    const turn = { id, page, scroll };
    const settle = (): void => {
      if (this.turn === turn) {
        this.turn = null;
        this.publish();
      }
    };
    this.turn = turn;
    this.publish();
    if (!this.alone) {
      this.server
        .ask('share.page', { sessionId: this.sessionId, ...turn })
        .then(settle, settle);
    }
  }

  protected listen(): (() => void)[] {
    return shareEventNames.map(name =>
      this.server.on(name, data => {
        if (data.sessionId === this.sessionId) {
          this.events = withEvent(this.events, { name, data } as ShareEvent);
          this.publish('shown' in data && data.shown ? data.id : null);
        }
      }),
    );
  }

  protected async catchUp(): Promise<void> {
    const { sessionId } = this;
    this.synced = await this.server.ask('share.sync', { sessionId });
    this.publish();
  }

  private publish(justShownId: string | null = null): void {
    const before = this.state;
    const confirmed = replay(this.synced, this.events);
    const { items, shownId } = this.turn
      ? withPage(confirmed, this.turn)
      : confirmed;
    const showing =
      shownId !== null &&
      (shownId !== before.shownId || shownId === justShownId);
    if (showing) {
      this.openId = shownId;
      this.seen.add(shownId);
    } else if (shownId === null && this.openId === before.shownId) {
      this.openId = null;
    }
    this.update({
      items,
      shownId,
      open: items.find(({ id }) => id === this.openId) ?? null,
      unseen: items.filter(
        ({ id, contentId, sharedBy }) =>
          !contentId && sharedBy !== this.selfId && !this.seen.has(id),
      ),
    });
  }
}
