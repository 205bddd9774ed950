import type {
  CobrowseState,
  Shared,
  Viewers,
  Viewport,
} from '../../protocol/cobrowse';
import { cobrowseLimits } from '../../protocol/cobrowsePlace';
import type { Refusal } from '../../protocol/errors';
import type { CommandName, Input, Seat } from '../../protocol/events';
import { CallStore } from '../callStore';
import type { Connection } from '../connection';
import { type Hitch, type PageStatus, SharedPage } from './sharedPage';

/** Passing states, such as one route behind or a panel in mid-resize, are not worth sending. */
const SETTLE_MS = 200;

/** What a panel draws. Scroll and pointer never change it. */
export type CobrowseView = PageStatus & {
  shared: Shared | null;
  leading: boolean;
  viewers: Viewers;
  hitch: Hitch | null;
  /** The text of a notice that was closed on this page. */
  dismissed: string | null;
};

const idle: CobrowseView = {
  shared: null,
  leading: false,
  viewers: {},
  hitch: null,
  dismissed: null,
  viewing: 'away',
  progress: null,
  hasPassword: false,
};

const clamp = (
  value: number,
  { min, max }: { min: number; max: number },
): number => Math.min(max, Math.max(min, Math.floor(value)));

/** How much to enlarge or shrink the shared viewport so that all of it shows in `room`. */
export function scaleToFit(viewport: Viewport, room: Viewport): number {
  const scale = Math.min(
    room.width / viewport.width,
    room.height / viewport.height,
  );
  // The owner's room is a fraction of a pixel larger, and scaling by that would only blur.
  return Math.abs(scale - 1) < 0.01 ? 1 : scale;
}

/** Co-browse for one seat, as the agent app and the customer's page both use it. */
export class Cobrowsing extends CallStore<CobrowseView> {
  readonly page: SharedPage;

  private readonly connection: Connection;
  private offered: Viewport | null = null;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(connection: Connection, seat: Seat) {
    super(connection, seat, idle);
    this.connection = connection;
    this.page = new SharedPage({
      connection,
      selfId: seat.id,
      changed: () => this.change({}),
      hitched: hitch => this.change({ hitch }),
    });
  }

  /** Resolves to whether it worked. A refusal shows as the state's `hitch`. */
  async command<Name extends CommandName & `cobrowse.${string}`>(
    name: Name,
    input: Input<Name>,
  ): Promise<boolean> {
    this.change({ hitch: null });
    try {
      await this.connection.ask(name, input);
      return true;
    } catch (error) {
      this.change({ hitch: { refusal: (error as Refusal).code } });
      return false;
    }
  }

  /** A notice lies over the page, so any can be closed. */
  dismiss(text: string): void {
    this.change(this.state.hitch ? { hitch: null } : { dismissed: text });
  }

  /** The room that the viewport's owner has for the page; null from anyone else. */
  offerRoom(room: Viewport | null): void {
    this.offered = room && {
      width: clamp(room.width, cobrowseLimits.width),
      height: clamp(room.height, cobrowseLimits.height),
    };
    this.settleSoon();
  }

  protected listen(): (() => void)[] {
    const { connection, page, sessionId } = this;
    return [
      connection.on('cobrowse.state', (state, acknowledge?: () => void) => {
        acknowledge?.();
        if (state.sessionId === sessionId) {
          this.receive(state);
        }
      }),
      connection.on('cobrowse.move', (move, acknowledge?: () => void) => {
        acknowledge?.();
        page.follow(...move);
      }),
      connection.on('cobrowse.viewers', viewers => {
        page.repeatPlace();
        this.change({ viewers });
      }),
      connection.on('cobrowse.stopped', () => this.end()),
      () => this.end(),
    ];
  }

  protected catchUp(): Promise<void> {
    return this.connection.ask('cobrowse.join', {});
  }

  private receive(state: CobrowseState): void {
    const { shared } = this.state;
    if (shared && state.rev < shared.rev) {
      return;
    }
    if (state.rev !== shared?.rev) {
      this.change({
        shared: state,
        leading: state.leaderId === this.selfId,
        ...(state.url !== shared?.url && { hitch: null, dismissed: null }),
      });
    }
    this.page.update(state);
  }

  private end(): void {
    this.page.update(null);
    if (this.state.shared) {
      this.change(idle);
    }
  }

  private change(changes: Partial<CobrowseView>): void {
    const next = { ...changes, ...this.page.status };
    const parts = Object.keys(next) as (keyof CobrowseView)[];
    if (parts.some(part => next[part] !== this.state[part])) {
      this.update(next);
      this.settleSoon();
    }
  }

  private settleSoon(): void {
    this.settleTimer ??= setTimeout(() => {
      this.settleTimer = undefined;
      this.settle();
    }, SETTLE_MS);
  }

  /** Tells the server whatever it has wrong about this screen. */
  private settle(): void {
    const { connection, offered } = this;
    const { shared, viewers, viewing } = this.state;
    if (!shared) {
      return;
    }
    if (viewers[this.selfId] !== viewing) {
      connection.send('cobrowse.status', { viewing });
    }
    const { width, height } = shared.viewport;
    if (offered && (offered.width !== width || offered.height !== height)) {
      connection.send('cobrowse.viewport', offered);
    }
  }
}
