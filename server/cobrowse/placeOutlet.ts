import type { CobrowseEvents, CobrowseState } from '../../protocol/cobrowse';
import type { DeskSocket } from '../base/sockets/hub';

const ACKNOWLEDGE_EVERY = 4;
/** A fifth of a second of scrolling: enough for a slow line, and too little to fall behind by. */
export const MOST_IN_FLIGHT = 12;

type Paced = 'cobrowse.state' | 'cobrowse.move';

/** Paces one follower's scroll and pointer. One that falls behind is sent nothing more, then only the newest state. */
export class PlaceOutlet {
  private readonly socket: DeskSocket;
  private sent = 0;
  private seen = 0;
  private newest: (() => CobrowseState | null) | null = null;

  constructor(socket: DeskSocket) {
    this.socket = socket;
  }

  offer<Name extends Paced>(
    name: Name,
    data: CobrowseEvents[Name],
    newest: () => CobrowseState | null,
  ): void {
    if (this.sent - this.seen >= MOST_IN_FLIGHT) {
      this.newest = newest;
    } else {
      this.send(name, data);
    }
  }

  private send(name: Paced, data: unknown): void {
    const number = ++this.sent;
    if (number % ACKNOWLEDGE_EVERY === 0) {
      this.socket.emit(name, data, () => this.acknowledged(number));
    } else {
      this.socket.emit(name, data);
    }
  }

  private acknowledged(number: number): void {
    this.seen = Math.max(this.seen, number);
    const state = this.newest?.();
    this.newest = null;
    if (state) {
      this.send('cobrowse.state', state);
    }
  }
}
