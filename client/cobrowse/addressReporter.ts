import type { Visited } from '../../protocol/cobrowse';
import type { Place } from '../../protocol/cobrowse/place';
import { Refusal } from '../../protocol/errors';
import type { Connection } from '../connection';

/** Each new address is a transaction, and some pages rewrite theirs as they scroll. */
const ADDRESS_GAP_MS = 200;
const RETRY_MS = 1000;

/** Where the page is. A null `visited` is a private page. */
export type Whereabouts = {
  turn: number;
  visited: Visited | null;
  place: Place;
};

const isSame = (a: Visited | null, b: Visited | null): boolean =>
  a?.url === b?.url && a?.document === b?.document;

/** Tells the server where the host's page has gone by itself, until the next commanded load. */
export class AddressReporter {
  private readonly connection: Connection;
  private readonly read: () => Whereabouts;
  private readonly onRefused: (refusal: Refusal) => void;
  private told: Visited | null;
  private refused: Visited | undefined;
  /** New history entries, counted so that one made while a report is out is not lost. */
  private pushes = { made: 0, told: 0 };
  private asking = false;
  private closed = false;

  constructor(
    connection: Connection,
    told: Visited | null,
    read: () => Whereabouts,
    onRefused: (refusal: Refusal) => void,
  ) {
    this.connection = connection;
    this.told = told;
    this.read = read;
    this.onRefused = onRefused;
  }

  /** The page's address, if the server has it too. */
  get agreed(): Visited | null {
    return isSame(this.read().visited, this.told) ? this.told : null;
  }

  navigated(replace: boolean): void {
    this.pushes.made += replace ? 0 : 1;
    void this.report();
  }

  close(): void {
    this.closed = true;
  }

  private async report(): Promise<void> {
    if (this.closed || this.asking) {
      return;
    }
    const { turn, visited, place } = this.read();
    const { connection, pushes } = this;
    const { made } = pushes;
    if (isSame(visited, this.told) || visited === this.refused) {
      pushes.told = made;
      return;
    }
    this.asking = true;
    let pause = ADDRESS_GAP_MS;
    try {
      const replace = made === pushes.told;
      await (visited
        ? connection.ask('cobrowse.state', {
            turn,
            replace,
            ...visited,
            ...place,
          })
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
