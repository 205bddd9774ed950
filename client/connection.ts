import { io, type Socket } from 'socket.io-client';
import { type ErrorCode, isErrorCode, Refusal } from '../protocol/errors';
import type {
  CommandName,
  Events,
  Handshake,
  Input,
  Output,
  Reply,
} from '../protocol/events';
import { periods } from '../protocol/limits';
import { type StateEvent, stateEventNames } from './deskState';

export type ConnectionState =
  /** `online` starts when the snapshot is in, so state is never stale under it. */
  | { status: 'connecting' | 'online' | 'reconnecting' }
  /** The server turned this client away; only `open` tries again. */
  | { status: 'refused'; code: ErrorCode };

export type ConnectionOptions = {
  url: string;
  deviceId?: string;
  /** `rejected` is set when the server refused the last token, so that it is refreshed once. */
  token: (rejected: boolean) => Promise<string>;
  onState: (event: StateEvent) => void;
  onConnectionState: (state: ConnectionState, detail?: string) => void;
};

type Claim = NonNullable<Handshake['claim']>;
type Listener = (data: never) => void;

const FINAL_REFUSALS: readonly ErrorCode[] = [
  'unauthenticated',
  'deactivated',
  'not_an_agent',
  'forbidden',
  'replaced',
  'in_call_elsewhere',
];
const RETRY_MS = { first: 200, longest: 5000, longestInCall: 500 };
/** In a call most attempts are brief, to catch the network's return; a slow link needs the others. */
const CONNECT_TIMEOUT_MS = { patient: 4000, brief: 1900, patientEvery: 3 };
const PROBE_TIMEOUT_MS = 1500;
/** In a call, so that both ends know when a connection that went silent was last there. */
const PULSE_MS = 1000;

/** The socket to the server: it reconnects with backoff, resyncs, and keeps the server's time. */
export class Connection {
  private readonly socket: Socket;
  private readonly options: ConnectionOptions;
  private readonly watchers = new Set<(online: boolean) => void>();
  private online = false;
  private claim: Claim = 'start';
  private wanted = false;
  private attempt = 0;
  private failures = 0;
  private tokenRejected = false;
  private inCall = false;
  private clockOffset = 0;
  private heardAt = 0;
  private pulse: ReturnType<typeof setInterval> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectionOptions) {
    this.options = options;
    // Retries are ours, since Socket.IO's stop at a refused handshake and cannot await a token.
    this.socket = io(options.url, {
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    });
    for (const name of stateEventNames) {
      this.socket.on(name, (data: StateEvent['data'], ack?: () => void) => {
        ack?.();
        this.receive({ name, data } as StateEvent);
      });
    }
    this.on('dismissed', ({ reason }) =>
      this.refuse(reason === 'signed_out' ? 'unauthenticated' : reason),
    );
    this.socket.on('disconnect', reason => {
      if (reason.startsWith('transport')) {
        this.heardAt = this.now();
      }
      this.setOnline(false);
      this.retry(reason);
    });
    this.socket.on('connect_error', error => this.handleRefusedConnect(error));
  }

  open(claim: Claim = 'start'): void {
    this.close();
    this.claim = claim;
    this.wanted = true;
    this.options.onConnectionState({ status: 'connecting' });
    this.connect();
  }

  close(): void {
    this.wanted = false;
    this.tokenRejected = false;
    this.attempt += 1;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  /** The device has joined a network. A call cannot wait to learn whether the old socket is dead. */
  networkJoined(): void {
    if (this.wanted && this.inCall) {
      this.socket.disconnect();
    }
    this.wake();
  }

  /** Call when the network or the device may have changed: a dead socket is replaced. */
  wake(): void {
    if (!this.wanted) {
      return;
    }
    this.failures = 0;
    const { id, connected } = this.socket;
    if (!connected) {
      this.connect();
      return;
    }
    this.socket
      .timeout(PROBE_TIMEOUT_MS)
      .emit('heartbeat', {}, (error: Error | null) => {
        if (error && this.wanted && this.socket.id === id) {
          this.connect();
        }
      });
  }

  /** The server's clock, whatever this device's says. */
  now(): number {
    return Date.now() + this.clockOffset;
  }

  /** Now, or without a connection the time at which a call last had one. */
  lastConnectedAt(): number {
    return this.online ? this.now() : this.heardAt;
  }

  on<Name extends keyof Events>(
    name: Name,
    listener: (data: Events[Name]) => void,
  ): () => void {
    const untyped = listener as Listener as (data: unknown) => void;
    this.socket.on(name as string, untyped);
    return () => {
      this.socket.off(name as string, untyped);
    };
  }

  /** Calls the watcher now, and whenever the socket is lost or has resynced. */
  watchOnline(watcher: (online: boolean) => void): () => void {
    this.watchers.add(watcher);
    watcher(this.online);
    return () => {
      this.watchers.delete(watcher);
    };
  }

  /** Sends without waiting for a reply. While offline it is dropped, never replayed later. */
  send<Name extends CommandName>(name: Name, input: Input<Name>): void {
    if (this.socket.connected) {
      this.socket.emit(name, input);
    }
  }

  /** Sends and waits for the reply; rejects with a `Refusal`. */
  async ask<Name extends CommandName>(
    name: Name,
    input: Input<Name>,
  ): Promise<Output<Name>> {
    if (!this.socket.connected) {
      throw new Refusal('unreachable');
    }
    const reply: Reply<Output<Name>> = await this.socket
      .timeout(periods.requestTimeout)
      .emitWithAck(name, input)
      .catch(() => {
        throw new Refusal(this.socket.connected ? 'timeout' : 'unreachable');
      });
    if (!reply.ok) {
      throw new Refusal(reply.code, reply.message);
    }
    return reply.data;
  }

  private connect(): void {
    this.socket.disconnect();
    clearTimeout(this.retryTimer);
    const attempt = ++this.attempt;
    this.options.token(this.tokenRejected).then(
      token => {
        if (attempt === this.attempt) {
          const { deviceId } = this.options;
          this.socket.auth = { token, deviceId, claim: this.claim };
          this.socket.io.timeout(this.connectTimeout());
          this.socket.connect();
        }
      },
      (error: unknown) => {
        if (attempt !== this.attempt) {
          return;
        }
        if (error instanceof Refusal && FINAL_REFUSALS.includes(error.code)) {
          this.refuse(error.code);
        } else {
          this.retry('no token');
        }
      },
    );
  }

  private connectTimeout(): number {
    const { patient, brief, patientEvery } = CONNECT_TIMEOUT_MS;
    return this.inCall && this.attempt % patientEvery !== 0 ? brief : patient;
  }

  private receive(event: StateEvent): void {
    this.clockOffset = event.data.at - Date.now();
    this.heardAt = event.data.at;
    if ('seat' in event.data || event.name === 'session.left') {
      this.inCall = 'seat' in event.data && event.data.seat !== null;
      this.pulseInCall();
    }
    this.options.onState(event);
    if (event.name === 'snapshot') {
      this.claim = 'resume';
      this.failures = 0;
      this.tokenRejected = false;
      this.options.onConnectionState({ status: 'online' });
      this.setOnline(true);
    }
  }

  private pulseInCall(): void {
    clearInterval(this.pulse);
    if (this.online && this.inCall) {
      this.pulse = setInterval(
        () =>
          this.socket.emit('heartbeat', {}, () => {
            this.heardAt = this.now();
          }),
        PULSE_MS,
      );
    }
  }

  private setOnline(online: boolean): void {
    this.online = online;
    this.pulseInCall();
    this.watchers.forEach(watcher => watcher(online));
  }

  private handleRefusedConnect(
    error: Error & { data?: { code?: unknown } },
  ): void {
    const code = error.data?.code;
    if (code === 'unauthenticated' && !this.tokenRejected) {
      this.tokenRejected = true;
      this.connect();
    } else if (isErrorCode(code) && FINAL_REFUSALS.includes(code)) {
      this.refuse(code);
    } else if (this.inCall && error.message === 'timeout') {
      this.connect();
    } else {
      this.retry(error.message);
    }
  }

  private refuse(code: ErrorCode): void {
    this.close();
    this.options.onConnectionState({ status: 'refused', code });
  }

  private retry(cause: string): void {
    if (!this.wanted) {
      return;
    }
    const longest = this.inCall ? RETRY_MS.longestInCall : RETRY_MS.longest;
    const backoff = Math.min(longest, RETRY_MS.first * 2 ** this.failures);
    this.failures += 1;
    clearTimeout(this.retryTimer);
    // Jitter keeps a whole office from returning in the same instant after a restart.
    this.retryTimer = setTimeout(
      () => this.connect(),
      backoff * (0.5 + Math.random() / 2),
    );
    this.options.onConnectionState({ status: 'reconnecting' }, cause);
  }
}
