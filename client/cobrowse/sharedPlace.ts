import type { CobrowseState, Visited } from '../../protocol/cobrowse';
import type { Steering } from '../../protocol/cobrowse/mirror';
import { applyMove, type Move, nowhere } from '../../protocol/cobrowse/place';
import type { Connection } from '../connection';
import { allowance } from './allowance';

const REST_MS = 150;

/** The live page or the mirror, whichever this person has. */
type Screen = {
  steer(steering: Steering): void;
  /** The address that the place belongs to, once the server has it too. */
  address(): Visited | null;
};

/** The scroll and the pointer: kept at the leader's, or reported as the leader's. */
export class SharedPlace {
  place = nowhere;

  private readonly connection: Connection;
  private readonly selfId: string;
  private readonly screen: Screen;
  private readonly mayMove = allowance(14, 100);
  private state: CobrowseState | null = null;
  private visible = true;
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(connection: Connection, selfId: string, screen: Screen) {
    this.connection = connection;
    this.selfId = selfId;
    this.screen = screen;
  }

  private get leads(): boolean {
    return this.state?.leaderId === this.selfId;
  }

  update(state: CobrowseState | null): void {
    const before = this.state;
    this.state = state;
    if (!state) {
      clearTimeout(this.restTimer);
      return;
    }
    // A leader's own place is newer than the server's, unless someone else's page has moved on.
    const isNewPage =
      state.hostId !== this.selfId && state.document !== before?.document;
    if (!this.leads || state.turn !== before?.turn || isNewPage) {
      this.place = { scrolls: state.scrolls, pointer: state.pointer };
      this.show();
    }
  }

  /** A hidden page has no layout to report, so it is only kept at the place. */
  setVisible(visible: boolean): void {
    this.visible = visible;
    this.show();
  }

  show(): void {
    const leading = this.leads && this.visible;
    this.screen.steer({ type: 'place', leading, place: this.place });
  }

  /** Someone else's move. */
  follow(turn: number, move: Move): void {
    if (turn === this.state?.turn) {
      this.place = applyMove(this.place, move);
      this.screen.steer({ type: 'move', move });
    }
  }

  /** A move on this screen. */
  moved(move: Move): void {
    const { state } = this;
    if (state && this.visible && (this.leads || state.hostId === this.selfId)) {
      this.place = applyMove(this.place, move);
      if (this.mayMove()) {
        this.connection.send('cobrowse.move', [state.turn, move]);
      }
      this.reportAtRest();
    }
  }

  /** Sends the whole place, which makes up for any move that was dropped. */
  reportAtRest(): void {
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => {
      const address = this.screen.address();
      if (this.state && address) {
        this.connection.send('cobrowse.state', {
          turn: this.state.turn,
          url: address.url,
          document: address.document,
          replace: true,
          ...this.place,
        });
      }
    }, REST_MS);
  }
}
