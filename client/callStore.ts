import { Refusal } from '../protocol/errors';
import type { Seat } from '../protocol/events';
import type { Connection } from './connection';

export type ServerConnection = Pick<Connection, 'on' | 'ask'>;

const RETRY_MS = 2000;

/** State that one call's people share: it follows events, and catches up after each reconnect. */
export abstract class CallStore<State> {
  protected readonly server: ServerConnection;
  protected readonly sessionId: string;
  protected readonly selfId: string;
  private current: State;
  private readonly listeners = new Set<() => void>();
  private running = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  protected constructor(server: ServerConnection, seat: Seat, initial: State) {
    this.server = server;
    this.sessionId = seat.session.id;
    this.selfId = seat.id;
    this.current = initial;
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
      this.server.on('snapshot', () => this.resync()),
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
    const seatLost =
      error instanceof Refusal && error.code === 'not_in_session';
    if (this.running && !seatLost) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.resync(), RETRY_MS);
    }
  }

  private resync(): void {
    clearTimeout(this.retryTimer);
    this.catchUp().catch(error => this.retryLater(error));
  }
}
