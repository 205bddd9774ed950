import {
  type CobrowseState,
  isPermitted,
  type Viewport,
} from '../../protocol/cobrowse';
import { siteOf } from '../../protocol/cobrowse/place';
import type { Happening } from '../../protocol/cobrowse/relay';
import type { OwnTab, SharedTab } from '../../protocol/cobrowse/tab';
import type { CommandName, Input, Seat } from '../../protocol/events';
import { CallStore } from '../callStore';
import type { Connection } from '../connection';
import { codeOf } from '../refusals';
import { HostedPage } from './hostedPage';
import { MirroredPage } from './mirroredPage';
import { hostInTab } from './ownTab';
import { reportScreen } from './reportScreen';
import { SharedPlace } from './sharedPlace';
import { type CobrowseView, notBrowsing } from './view';

/** Passing states, such as a panel in mid-resize, are not worth sending. */
const SETTLE_MS = 200;
const NOTICE_MS = 8000;
/** These hold until the page says otherwise. */
const LASTING: Happening[] = ['dialog', 'too_large'];

/** Whether Stop was pressed here, and the server has yet to hear of it. */
export type UnsentStop = { isPending: boolean };

/** What only the customer's page has. Its `unsentStop` outlasts a reload, so sharing cannot resume. */
type Surroundings = { ownTab?: OwnTab | null; unsentStop?: UnsentStop };

/** Co-browse for one seat, as the agent app and the customer's page both use it. */
export class Cobrowsing extends CallStore<CobrowseView> {
  readonly page: HostedPage;
  readonly mirror: MirroredPage;
  /** Set while the customer's own tab is the live page. */
  sharedTab: SharedTab | null = null;

  private readonly connection: Connection;
  private readonly sharedPlace: SharedPlace;
  private readonly ownTab: OwnTab | null;
  private readonly unsentStop: UnsentStop;
  private room: Viewport | null = null;
  private visible = true;
  private hasJoined = false;
  /** A page that was opened from here is no page that a reload has lost. */
  private hasOpened = false;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  private noticeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    connection: Connection,
    seat: Seat,
    { ownTab = null, unsentStop = { isPending: false } }: Surroundings = {},
  ) {
    super(connection, seat, { ...notBrowsing, sites: [], tabSite: null });
    this.connection = connection;
    this.ownTab = ownTab;
    this.unsentStop = unsentStop;
    const sharedPlace = new SharedPlace(connection, seat.id, {
      steer: steering =>
        (this.state.hosts ? this.page : this.mirror).command(steering),
      address: () => {
        const { hosts, shared } = this.state;
        return hosts ? this.page.address : shared?.paused ? null : shared;
      },
    });
    this.sharedPlace = sharedPlace;
    const owner = { connection, sharedPlace, changed: () => this.change({}) };
    this.mirror = new MirroredPage(owner);
    this.page = new HostedPage({
      ...owner,
      isListed: site => this.state.sites.includes(site),
      happened: happening => this.note(happening),
      refused: ({ code }) => this.change({ incident: { refusal: code } }),
    });
  }

  /** Resolves to whether it worked. A refusal shows as the state's `incident`. */
  async command<Name extends CommandName & `cobrowse.${string}`>(
    name: Name,
    input: Input<Name>,
  ): Promise<boolean> {
    this.hasOpened ||= name === 'cobrowse.open';
    this.change({ incident: null });
    try {
      await this.connection.ask(name, input);
      return true;
    } catch (error) {
      this.change({ incident: { refusal: codeOf(error) } });
      return false;
    }
  }

  /** Takes effect on this device at once, whether or not the server can be reached. */
  stop(): void {
    this.unsentStop.isPending = true;
    this.end();
    this.sendStop().catch(error => this.retryLater(error));
  }

  /** What is typed in the address bar; null gives it up. */
  setDraft(draft: string | null): void {
    this.change({ draft });
  }

  async openDraft(): Promise<boolean> {
    const { draft, shared } = this.state;
    const url = draft ?? shared?.url ?? '';
    const opened = await this.command('cobrowse.open', { url });
    if (opened) {
      this.setDraft(null);
    }
    return opened;
  }

  /** A notice lies over the page, so any can be closed. */
  dismiss(text: string): void {
    this.change({ incident: null, dismissed: [...this.state.dismissed, text] });
  }

  /** Whether the panel is open. */
  setVisible(visible: boolean): void {
    this.visible = visible;
    this.sharedPlace.setVisible(visible || !!this.sharedTab);
    this.change({});
  }

  /** The room that the viewport's owner has for the page; null from anyone else. */
  offerRoom(room: Viewport | null): void {
    this.room = room;
    this.settleSoon();
  }

  protected listen(): (() => void)[] {
    const { connection, sharedPlace, sessionId } = this;
    return [
      connection.on('cobrowse.state', (state, acknowledge?: () => void) => {
        acknowledge?.();
        if (state.sessionId === sessionId && !this.unsentStop.isPending) {
          this.receive(state);
        }
      }),
      connection.on('cobrowse.move', (move, acknowledge?: () => void) => {
        acknowledge?.();
        sharedPlace.follow(...move);
      }),
      connection.on('cobrowse.chunk', (chunk, acknowledge?: () => void) => {
        acknowledge?.();
        this.mirror.draw(chunk);
      }),
      connection.on('cobrowse.demand', demand => this.page.meet(demand)),
      connection.on('cobrowse.happened', happening => this.note(happening)),
      connection.on('cobrowse.viewers', viewers => this.change({ viewers })),
      connection.on('cobrowse.tab', ({ site }) =>
        this.change({ tabSite: site }),
      ),
      connection.on('cobrowse.stopped', () => this.end()),
      () => this.end(),
    ];
  }

  protected async catchUp(): Promise<void> {
    const { connection, ownTab } = this;
    if (this.unsentStop.isPending) {
      await this.sendStop();
    }
    const { sites } = await connection.ask('cobrowse.join', {});
    this.change({ sites });
    if (ownTab && sites.includes(ownTab.site)) {
      connection.send('cobrowse.tab', { site: ownTab.site });
    }
    const { hosts, leading } = this.state;
    if (this.hasJoined) {
      this.page.startStream();
      this.mirror.catchUp();
      if (leading) {
        this.sharedPlace.reportAtRest();
      }
    } else if (hosts && !this.sharedTab && !this.hasOpened) {
      connection.send('cobrowse.reopen', {});
    }
    this.hasJoined = true;
  }

  private async sendStop(): Promise<void> {
    await this.connection.ask('cobrowse.stop', {});
    this.unsentStop.isPending = false;
  }

  private receive(state: CobrowseState): void {
    const { shared } = this.state;
    if (shared && state.rev < shared.rev) {
      return;
    }
    const hosts = state.hostId === this.selfId && isPermitted(state);
    if (state.rev !== shared?.rev) {
      const isNewPage =
        state.url !== shared?.url || state.document !== shared.document;
      this.change({
        shared: state,
        hosts,
        leading: state.leaderId === this.selfId,
        ...(isNewPage && { incident: null, dismissed: [] }),
        // A draft outlasts the page moving under it, and gives way once someone else leads.
        ...(shared && state.leaderId !== shared.leaderId && { draft: null }),
      });
    }
    this.mirror.update(!hosts && isPermitted(state) ? state : null);
    this.page.update(hosts ? state : null);
    this.shareTab(hosts && state.home === 'tab' ? siteOf(state.url) : null);
    this.sharedPlace.update(state);
    this.change({});
  }

  /** Shares the tab while it is on `site`, and stops for null. */
  private shareTab(site: string | null): void {
    const { page, ownTab, sharedTab } = this;
    if (site && !sharedTab && site === ownTab?.site) {
      this.sharedTab = hostInTab(page, ownTab);
      this.setVisible(this.visible);
    } else if (site && !sharedTab) {
      // The call has moved to a window that has no such tab around it.
      this.stop();
    } else if (!site && sharedTab) {
      this.sharedTab = null;
      page.attach(null);
      sharedTab.close();
      this.setVisible(this.visible);
    }
  }

  private note(happening: Happening): void {
    const incident = happening === 'dialog_closed' ? null : { happening };
    this.change({ incident });
    clearTimeout(this.noticeTimer);
    if (!LASTING.includes(happening)) {
      this.noticeTimer = setTimeout(() => {
        if (this.state.incident === incident) {
          this.change({ incident: null });
        }
      }, NOTICE_MS);
    }
  }

  private end(): void {
    this.page.update(null);
    this.shareTab(null);
    this.mirror.update(null);
    this.sharedPlace.update(null);
    if (this.state.shared) {
      this.change(notBrowsing);
    }
  }

  private change(changes: Partial<CobrowseView>): void {
    const { hosts } = { ...this.state, ...changes };
    const { page, mirror } = this;
    const viewing = hosts ? page.viewing : mirror.viewing;
    const isClosed = !this.visible && !this.sharedTab;
    const next = {
      ...changes,
      viewing:
        isClosed && ['loading', 'following'].includes(viewing)
          ? 'away'
          : viewing,
      progress: hosts ? page.progress : viewing === 'loading' ? 0.5 : null,
      unmirrored: hosts ? page.unmirrored : notBrowsing.unmirrored,
    };
    const parts = Object.keys(next) as (keyof CobrowseView)[];
    const isNews = parts.some(part => next[part] !== this.state[part]);
    if (isNews) {
      this.update(next);
    }
    if (isNews || this.sharedTab) {
      this.settleSoon();
    }
  }

  private settleSoon(): void {
    this.settleTimer ??= setTimeout(() => {
      this.settleTimer = undefined;
      const room = this.sharedTab ? this.page.viewport : this.room;
      reportScreen(this.connection, this.selfId, this.state, room);
    }, SETTLE_MS);
  }
}
