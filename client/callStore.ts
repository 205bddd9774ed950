import { Refusal } from '../protocol/errors';
import type { Seat } from '../protocol/events';
import { placeOf } from '../protocol/hold';
import type { Connection } from './connection';

export type ServerConnection = Pick<Connection, 'on' | 'ask'>;

const RETRY_MS = 2000;

/** State that one call's people share: it follows events, and catches up after each reconnect or hold. */
export abstract class CallStore<State> {
  protected readonly server: ServerConnection;
  protected readonly sessionId: string;
  protected readonly selfId: string;
  private current: State;
  private readonly listeners = new Set<() => void>();
  private running = false;
  private place: string;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  protected constructor(server: ServerConnection, seat: Seat, initial: State) {
    this.server = server;
    this.sessionId = seat.session.id;
    this.selfId = seat.id;
    this.current = initial;
    this.place = placeOf(seat);
  }

  /** A new object after each change. */
  get state(): State {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Returns the function that stops it. */
  start(): () => void {
    const stops = [
      ...this.listen(),
      this.server.on('snapshot', ({ seat }) => this.resync(seat)),
      this.server.on('session.update', ({ seat }) => {
        if (placeOf(seat) !== this.place) {
          this.resync(seat);
        }
      }),
    ];
    this.running = true;
    this.resync();
    return () => {
      this.running = false;
      clearTimeout(this.retryTimer);
      stops.forEach(stop => stop());
    };
  }

  protected abstract listen(): (() => void)[];

  protected abstract catchUp(): Promise<void>;

  protected update(changes: Partial<State>): void {
    this.current = { ...this.current, ...changes };
    this.listeners.forEach(listener => listener());
  }

  protected retryLater(error: unknown): void {
    const isFutile =
      error instanceof Refusal &&
      ['not_in_session', 'on_hold'].includes(error.code);
    if (this.running && !isFutile) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.resync(), RETRY_MS);
    }
  }

  private resync(seat?: Seat | null): void {
    this.place = seat ? placeOf(seat) : this.place;
    clearTimeout(this.retryTimer);
    this.catchUp().catch(error => this.retryLater(error));
  }
}
