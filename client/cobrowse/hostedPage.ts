import type {
  CobrowseState,
  Failure,
  Viewing,
  Viewport,
  Visited,
} from '../../protocol/cobrowse';
import {
  type RecorderCommand,
  RecorderMessage,
  type Unmirrored,
} from '../../protocol/cobrowse/mirror';
import { nowhere, siteOf } from '../../protocol/cobrowse/place';
import type { Demand, Happening } from '../../protocol/cobrowse/relay';
import type { PageClient, Surface } from '../../protocol/cobrowse/surface';
import type { Refusal } from '../../protocol/errors';
import type { Connection } from '../connection';
import { AddressReporter, type Whereabouts } from './addressReporter';
import { allowance } from './allowance';
import { Loader, type OwnMove, type PageMessage } from './loader';
import { messageReader } from './messageReader';
import type { SharedPlace } from './sharedPlace';
import { Uplink } from './uplink';

const MOST_DIVERSIONS = 8;
const NOTHING: Unmirrored[] = [];

type Owner = {
  connection: Connection;
  sharedPlace: SharedPlace;
  isListed(site: string): boolean;
  changed(): void;
  happened(happening: Happening): void;
  refused(refusal: Refusal): void;
};

/** The one live page, on its host's device: it goes where it is sent, and reports all that it does. */
export class HostedPage implements PageClient {
  /** What the others see as labelled boxes. */
  unmirrored = NOTHING;

  private readonly owner: Owner;
  private readonly uplink: Uplink;
  private readonly read = messageReader(RecorderMessage);
  private readonly mayOpen = allowance(MOST_DIVERSIONS + 2, 2000);
  private readonly mayTell = allowance(10, 1000);
  /** Null unless this person hosts a page that may run. */
  private state: CobrowseState | null = null;
  private goal: Visited | null = null;
  private surface: Surface | null = null;
  private loader: Loader | null = null;
  private reporter: AddressReporter | null = null;
  private diversions = 0;

  constructor(owner: Owner) {
    this.owner = owner;
    this.uplink = new Uplink(owner.connection, need =>
      need === 'start' ? this.startStream() : this.command({ type: need }),
    );
  }

  get viewing(): Viewing {
    return this.loader?.viewing ?? 'away';
  }

  get progress(): number | null {
    return this.loader?.progress ?? null;
  }

  get viewport(): Viewport | null {
    return this.loader?.page?.viewport ?? null;
  }

  get address(): Visited | null {
    return this.reporter?.agreed ?? null;
  }

  attach(surface: Surface | null): void {
    this.loader?.abandon(null);
    this.surface = surface;
    this.loader = surface && new Loader(surface, () => this.failed('timeout'));
    this.show();
  }

  detach(surface: Surface): void {
    if (surface === this.surface) {
      this.attach(null);
    }
  }

  update(state: CobrowseState | null): void {
    const isLoad = state?.load !== this.state?.load;
    if (isLoad && !state) {
      this.command({ type: 'stop' });
      this.uplink.clear();
    }
    this.state = state;
    if (!isLoad) {
      return;
    }
    this.reporter?.close();
    this.goal = state && { url: state.url, document: state.document };
    this.reporter = state && this.reporterFrom(state);
    this.loader?.forgetIfAstray();
    this.show();
  }

  command(command: RecorderCommand): void {
    if (this.state && this.loader?.page) {
      this.surface?.post(JSON.stringify(command));
    }
  }

  meet(demand: Demand): void {
    if (demand.type === 'snapshot') {
      this.uplink.needSnapshot();
    } else {
      this.command(demand);
    }
  }

  /** For each new document, and after a reconnect, since the server may have lost everything. */
  startStream(): void {
    const { state } = this;
    if (state?.hosting && !this.loader?.failure) {
      const { masked, salt } = state.hosting;
      this.uplink.clear();
      this.command({
        type: 'start',
        customersPage: state.home !== 'agent',
        masked,
        salt,
      });
      this.owner.sharedPlace.show();
    }
  }

  /** For a surface that loads sites by itself: whether the desk's address rules allow this one. */
  async mayLoad(): Promise<boolean> {
    const { goal } = this;
    const failure = await this.owner.connection
      .ask('cobrowse.vet', {})
      .catch(() => 'unreachable' as const);
    if (failure && goal === this.goal) {
      this.failed(failure);
    }
    return !failure && goal === this.goal;
  }

  receive(data: unknown, site: string | null): void {
    const message = this.read(data);
    const { goal, loader } = this;
    if (!message || !site || !goal || !loader) {
      return;
    }
    if (message.type === 'page') {
      this.receivePage(loader, message, site);
    } else if (site !== siteOf(goal.url)) {
      return;
    } else if (message.type === 'diverted') {
      this.diverted(message.url);
    } else if (message.type === 'open') {
      this.open(message.url, loader.loading?.replace ?? message.replace);
    } else if (message.type === 'leaving') {
      loader.leaving(message.replace);
      this.owner.changed();
    } else if (loader.page) {
      this.receiveContent(message);
    }
  }

  diverted(url: string): void {
    const loading = this.loader?.loading;
    this.diversions += 1;
    if (this.diversions > MOST_DIVERSIONS) {
      this.failed('redirect_loop');
    } else if (!url.startsWith('https:') && loading) {
      this.failed('insecure_redirect');
    } else {
      if (loading) {
        this.loader?.abandon(null);
      }
      this.open(url, loading?.replace ?? false);
      this.owner.changed();
    }
  }

  failed(failure: Failure): void {
    this.diversions = 0;
    this.loader?.abandon(failure);
    this.owner.changed();
  }

  private reporterFrom({ paused }: CobrowseState): AddressReporter {
    const { connection, sharedPlace, refused } = this.owner;
    const read = (): Whereabouts => ({
      turn: this.state?.turn ?? 0,
      visited: this.loader?.page?.url === null ? null : this.goal,
      place: sharedPlace.place,
    });
    return new AddressReporter(
      connection,
      paused ? null : this.goal,
      read,
      refused,
    );
  }

  private show(): void {
    if (this.goal && this.state?.hosting) {
      this.loader?.aim(this.goal, this.state.hosting.frameOrigin);
    }
    this.owner.changed();
  }

  private receiveContent(message: RecorderMessage): void {
    if (message.type === 'chunk') {
      this.uplink.send(message.chunk);
    } else if (message.type === 'assets' || message.type === 'asset') {
      this.uplink.send(message);
    } else if (message.type === 'move') {
      this.owner.sharedPlace.moved(message.move);
    } else if (message.type === 'unmirrored') {
      this.unmirrored = message.kinds;
      this.owner.changed();
    } else if (message.type === 'notice') {
      this.tell(message.notice);
    } else if (message.type === 'outcome' && message.outcome !== 'applied') {
      this.tell(message.outcome);
    }
  }

  private tell(happening: Happening): void {
    if (this.mayTell()) {
      this.owner.connection.send('cobrowse.happened', { happening });
      this.owner.happened(happening);
    }
  }

  private receivePage(loader: Loader, page: PageMessage, site: string): void {
    const { url } = page;
    if (loader.isRetired(page) || (url !== null && siteOf(url) !== site)) {
      return;
    }
    const isElsewhere = site !== siteOf(this.goal!.url);
    // A listed site may send the customer to another, such as its sign-in page.
    if (
      isElsewhere &&
      !(this.state?.home === 'frame' && this.owner.isListed(site))
    ) {
      this.failed('no_bridge');
      return;
    }
    const isNew = page.document !== loader.page?.document;
    const move = loader.arrive(page);
    this.diversions = 0;
    if (move) {
      this.navigate(loader, move, site);
    } else if (this.state?.paused) {
      this.reporter?.navigated(true);
    }
    if (isNew) {
      this.unmirrored = NOTHING;
      this.startStream();
    }
    this.show();
  }

  private navigate(loader: Loader, move: OwnMove, site: string): void {
    const { url, document } = this.goal!;
    this.goal = {
      url: move.url ?? (siteOf(url) === site ? url : `${site}/`),
      document: move.document ?? document,
    };
    if (move.document) {
      this.owner.sharedPlace.place = nowhere;
    }
    loader.adopt(this.goal);
    this.reporter?.navigated(move.replace);
  }

  /** Where a customer's page leads can say who they are, so it never leaves the device. */
  private open(url: string, replace: boolean): void {
    const { connection, refused } = this.owner;
    if (this.state?.home === 'agent' && this.mayOpen()) {
      connection
        .ask('cobrowse.open', { url, replace, turn: this.state.turn })
        .catch((refusal: Refusal) => {
          // A second tap on a link is simply too late.
          if (refusal.code !== 'cobrowse_not_leader') {
            refused(refusal);
          }
        });
    }
  }
}
