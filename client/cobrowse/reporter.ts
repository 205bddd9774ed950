import type { Visited } from '../../protocol/cobrowse';
import type { Move, Place } from '../../protocol/cobrowsePlace';
import { Refusal } from '../../protocol/errors';
import type { Connection } from '../connection';
import { allowance } from './allowance';

const REST_MS = 150;
/** Each new address is a transaction, and some pages rewrite theirs as they scroll. */
const ADDRESS_GAP_MS = 200;
const RETRY_MS = 1000;

/** Where the leader is. A null `visited` is a private page. */
export type Whereabouts = { visited: Visited | null; place: Place };

const isSame = (a: Visited | null, b: Visited | null): boolean =>
  a?.url === b?.url && a?.document === b?.document;

/** Tells the server where the leader is, for one turn: each move, and the whole place at rest. */
export class Reporter {
  private readonly connection: Connection;
  private readonly turn: number;
  private readonly read: () => Whereabouts;
  private readonly onRefused: (refusal: Refusal) => void;
  private readonly mayMove = allowance(14, 100);
  private told: Visited | null;
  private refused: Visited | undefined;
  /** New history entries, counted so that one made while a report is out is not lost. */
  private pushes = { made: 0, told: 0 };
  private asking = false;
  private closed = false;
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    connection: Connection,
    start: { turn: number; visited: Visited | null },
    read: () => Whereabouts,
    onRefused: (refusal: Refusal) => void,
  ) {
    this.connection = connection;
    this.turn = start.turn;
    this.told = start.visited;
    this.read = read;
    this.onRefused = onRefused;
  }

  moved(move: Move): void {
    // Until followers have the new page, its moves would land on the old one.
    const isUnderstood =
      this.pushes.made === this.pushes.told &&
      this.told?.document === this.read().visited?.document;
    if (isUnderstood && this.mayMove()) {
      this.connection.send('cobrowse.move', [this.turn, move]);
    }
    this.reportAtRest();
  }

  navigated(replace: boolean): void {
    this.pushes.made += replace ? 0 : 1;
    void this.report();
  }

  reportAtRest(): void {
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.report(), REST_MS);
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.restTimer);
  }

  private async report(): Promise<void> {
    const { visited, place } = this.read();
    const { connection, turn, pushes } = this;
    if (this.closed || this.asking || visited === this.refused) {
      return;
    }
    const { made } = pushes;
    const replace = made === pushes.told;
    const state = visited && { turn, replace, ...visited, ...place };
    if (isSame(visited, this.told)) {
      pushes.told = made;
      if (state) {
        connection.send('cobrowse.state', state);
      }
      return;
    }
    this.asking = true;
    let pause = ADDRESS_GAP_MS;
    try {
      await (state
        ? connection.ask('cobrowse.state', state)
        : connection.ask('cobrowse.pause', { turn }));
      this.told = visited;
      pushes.told = made;
    } catch (error) {
      pause = RETRY_MS;
      if (visited && error instanceof Refusal && error.status === 400) {
        this.refused = visited;
        this.onRefused(error);
      }
    }
    setTimeout(() => {
      this.asking = false;
      void this.report();
    }, pause);
  }
}
