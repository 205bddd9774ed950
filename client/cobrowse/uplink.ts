import type { Chunk } from '../../protocol/cobrowse/mirror';
import type { AssetNews } from '../../protocol/cobrowse/relay';
import type { Refusal } from '../../protocol/errors';
import type { ServerConnection } from '../callStore';

/** A small message counts for this much, since the server limits their number too. */
const LEAST_WEIGHT = 8000;
/** Little enough that the call's own messages are not held up behind the page. */
const MOST_IN_FLIGHT = 200_000;
/** Half of what the server allows one person. */
const MOST_A_SECOND = 800_000;
const MOST_BACKLOG = 2_000_000;

type Parcel = Chunk | AssetNews;

const isChunk = (parcel: Parcel): parcel is Chunk => 'stream' in parcel;
const isChange = (parcel: Parcel): boolean =>
  isChunk(parcel) && parcel.kind === 'change';
const weigh = (parcel: Parcel): number =>
  Math.max(LEAST_WEIGHT, 'data' in parcel ? parcel.data.length : 0);

/** What the uplink needs from the recorder: a snapshot, or after a loss a whole new stream. */
type Need = 'snapshot' | 'start';

/** Sends the page's content as fast as the network takes it. Past that, it starts afresh. */
export class Uplink {
  private readonly server: ServerConnection;
  private readonly ask: (need: Need) => void;
  private queue: Parcel[] = [];
  private backlog = 0;
  private inFlight = 0;
  private thisSecond = 0;
  private need: Need | null = null;

  constructor(server: ServerConnection, ask: (need: Need) => void) {
    this.server = server;
    this.ask = ask;
  }

  send(parcel: Parcel): void {
    if (this.need === 'start' && isChunk(parcel)) {
      return;
    }
    this.queue.push(parcel);
    this.backlog += isChange(parcel) ? weigh(parcel) : 0;
    if (this.backlog > MOST_BACKLOG) {
      this.queue = this.queue.filter(each => !isChange(each));
      this.backlog = 0;
      this.need = 'start';
    }
    this.flush();
  }

  /** Asks the recorder once what is waiting has gone, so that snapshots never pile up. */
  needSnapshot(): void {
    this.need ??= 'snapshot';
    this.flush();
  }

  /** Drops what is waiting, since a new stream is about to begin. */
  clear(): void {
    this.queue = [];
    this.backlog = 0;
    this.need = null;
  }

  private flush(): void {
    while (
      this.queue[0] &&
      this.inFlight < MOST_IN_FLIGHT &&
      this.thisSecond < MOST_A_SECOND
    ) {
      this.dispatch(this.queue.shift()!);
    }
    const { need } = this;
    if (need && this.queue.length === 0) {
      this.need = null;
      this.ask(need);
    }
  }

  private dispatch(parcel: Parcel): void {
    const weight = weigh(parcel);
    this.backlog -= isChange(parcel) ? weight : 0;
    this.inFlight += weight;
    if (this.thisSecond === 0) {
      setTimeout(() => {
        this.thisSecond = 0;
        this.flush();
      }, 1000);
    }
    this.thisSecond += weight;
    const sending = isChunk(parcel)
      ? this.server.ask('cobrowse.chunk', parcel)
      : this.server.ask('cobrowse.assets', parcel);
    void sending
      .catch(({ code }: Refusal) => {
        // After a lost connection, the reconnect starts the new stream.
        if (code === 'rate_limited') {
          this.need = 'start';
        }
      })
      .then(() => {
        this.inFlight -= weight;
        this.flush();
      });
  }
}
