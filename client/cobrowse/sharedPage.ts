import type {
  CobrowseState,
  Failure,
  Viewing,
  Visited,
} from '../../protocol/cobrowse';
import type {
  Obstacle,
  PageMessage,
  Surface,
  SurfaceListener,
} from '../../protocol/cobrowseBridge';
import {
  applyMove,
  cobrowseLimits,
  type Move,
  nowhere,
  type Place,
  siteOf,
} from '../../protocol/cobrowsePlace';
import type { ErrorCode, Refusal } from '../../protocol/errors';
import type { Connection } from '../connection';
import { allowance } from './allowance';
import { bridgeReader } from './hearing';
import { Loader, type OwnMove } from './loader';
import { Reporter } from './reporter';

const MOST_DIVERSIONS = 8;

export type PageStatus = {
  viewing: Viewing;
  progress: number | null;
  hasPassword: boolean;
};

/** Why something that the leader did on the page had no effect. */
export type Hitch = { obstacle: Obstacle } | { refusal: ErrorCode };

type Owner = {
  connection: Connection;
  selfId: string;
  changed(): void;
  hitched(hitch: Hitch): void;
};

const keyOf = ({ document, url }: Visited): string => `${document} ${url}`;

/** One person's copy of the page: it follows the shared state, or is where that state comes from. */
export class SharedPage implements SurfaceListener {
  private readonly owner: Owner;
  private readonly read = bridgeReader();
  private readonly mayAsk = allowance(MOST_DIVERSIONS + 2, 2000);
  /** Where each page was left, for Back and Forward. */
  private readonly places = new Map<string, Place>();
  private state: CobrowseState | null = null;
  private goal: Visited | null = null;
  private place = nowhere;
  private surface: Surface | null = null;
  private loader: Loader | null = null;
  /** Set while this person leads. */
  private reporter: Reporter | null = null;
  private visible = true;
  private diversions = 0;

  constructor(owner: Owner) {
    this.owner = owner;
  }

  get status(): PageStatus {
    const { loader, goal, visible } = this;
    return {
      viewing: loader && goal && visible ? loader.viewing(goal.url) : 'away',
      progress: loader?.progress ?? null,
      hasPassword: loader?.page?.hasPassword ?? false,
    };
  }

  attach(surface: Surface | null): void {
    this.loader?.abandon(null);
    this.surface = surface;
    this.loader = surface && new Loader(surface, () => this.failed('timeout'));
    this.show();
  }

  /** A hidden page has no layout to report, so it is only kept at the place. */
  setVisible(visible: boolean): void {
    this.visible = visible;
    this.show();
  }

  update(state: CobrowseState | null): void {
    const isNewTurn = state?.turn !== this.state?.turn;
    this.state = state;
    if (isNewTurn) {
      this.beginTurn(state);
    } else if (state && !this.reporter) {
      this.head(state, state);
      this.show();
    }
  }

  follow(turn: number, move: Move): void {
    if (turn === this.state?.turn && !this.reporter) {
      this.place = applyMove(this.place, move);
      this.postPlace();
    }
  }

  /** For someone who has just arrived, or a server that has just restarted. */
  repeatPlace(): void {
    this.reporter?.reportAtRest();
  }

  heard(data: unknown, site: string | null): void {
    const message = this.read(data);
    if (!message || !site || !this.goal || !this.loader) {
      return;
    }
    if (message.type === 'page') {
      this.heardPage(this.loader, message, site);
    } else if (site !== siteOf(this.goal.url)) {
      return;
    } else if (message.type === 'move') {
      this.lead(message.move);
    } else if (message.type === 'leaving') {
      this.loader.leaving(message.replace);
      this.owner.changed();
    } else if (message.type === 'diverted') {
      this.diverted(message.url);
    } else if (message.type === 'open') {
      this.open(message.url, this.loader.loading?.replace ?? message.replace);
    } else if (this.reporter) {
      this.owner.hitched({ obstacle: message.obstacle });
    }
  }

  diverted(url: string): void {
    const loading = this.loader?.loading;
    this.diversions += 1;
    if (this.diversions > MOST_DIVERSIONS) {
      this.failed('redirect_loop');
    } else if (!siteOf(url) && loading) {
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

  private beginTurn(state: CobrowseState | null): void {
    const { connection, selfId, hitched } = this.owner;
    this.reporter?.close();
    this.reporter = null;
    if (!state) {
      this.goal = null;
      this.places.clear();
      return;
    }
    const left = state.scrolls.length === 0 && this.places.get(keyOf(state));
    this.head(state, left || state);
    if (state.leaderId === selfId) {
      this.reporter = new Reporter(
        connection,
        { turn: state.turn, visited: state.paused ? null : this.goal },
        () => ({
          visited: this.loader?.page?.url === null ? null : this.goal,
          place: this.place,
        }),
        ({ code }) => hitched({ refusal: code }),
      );
      this.repeatPlace();
    }
    this.loader?.forgetIfAstray();
    this.show();
  }

  /** Sets where the page should be, and remembers where the last one was left. */
  private head({ url, document }: Visited, { scrolls, pointer }: Place): void {
    const { goal, places } = this;
    if (goal && keyOf(goal) !== keyOf({ url, document })) {
      places.set(keyOf(goal), { ...this.place, pointer: null });
      if (places.size > cobrowseLimits.history) {
        places.delete([...places.keys()][0]!);
      }
    }
    this.goal = { url, document };
    this.place = { scrolls, pointer };
  }

  private show(): void {
    if (this.goal && this.state) {
      this.loader?.aim(this.goal, this.state.frameOrigin);
      this.postPlace();
    }
    this.owner.changed();
  }

  private postPlace(): void {
    if (this.loader?.page) {
      const leading = this.reporter !== null && this.visible;
      this.surface?.post({ type: 'place', leading, place: this.place });
    }
  }

  private heardPage(loader: Loader, page: PageMessage, site: string): void {
    const { url } = page;
    if (loader.isRetired(page) || (url !== null && siteOf(url) !== site)) {
      return;
    }
    if (site !== siteOf(this.goal!.url)) {
      // A listed site has redirected its frame to another that includes the bridge.
      this.diverted(url ?? site);
      return;
    }
    const isNew = page.document !== loader.page?.document;
    const move = loader.arrive(page);
    this.diversions = 0;
    if (move && this.reporter) {
      this.navigate(loader, move);
    }
    if (isNew) {
      this.show();
    } else {
      this.owner.changed();
    }
  }

  private navigate(loader: Loader, { url, document, replace }: OwnMove): void {
    const goal = this.goal!;
    const visited = {
      url: url ?? goal.url,
      document: document ?? goal.document,
    };
    this.head(visited, document ? nowhere : this.place);
    loader.adopt(visited);
    this.reporter?.navigated(replace);
  }

  private lead(move: Move): void {
    if (this.reporter && this.visible && this.loader?.page?.url) {
      this.place = applyMove(this.place, move);
      this.reporter.moved(move);
    }
  }

  private open(url: string, replace: boolean): void {
    const { connection, hitched } = this.owner;
    if (this.reporter && this.mayAsk()) {
      connection
        .ask('cobrowse.open', { url, replace, turn: this.state?.turn })
        .catch(({ code }: Refusal) => {
          // A second tap on a link is simply too late.
          if (code !== 'cobrowse_not_leader') {
            hitched({ refusal: code });
          }
        });
    }
  }
}
