import { io, type Socket } from 'socket.io-client';
import {
  applyStateEvent,
  emptyDeskState,
  stateEventNames,
} from '../../client/deskState';

/** Someone with a token, who uses the real routes and a real socket. */
export class TestClient {
  url: string;
  id: string;
  token: string | null;
  /** Sent with every request and handshake. */
  headers: Record<string, string> = {};
  socket: Socket | null = null;
  state = emptyDeskState;
  events: { name: string; data: any }[] = [];
  /** Off, it stands for an app that is frozen: offers arrive and are not acknowledged. */
  acknowledges = true;
  withheldAcks: (() => void)[] = [];

  constructor(url: string, id = '', token: string | null = null) {
    this.url = url;
    this.id = id;
    this.token = token;
  }

  async http(method: string, path: string, body?: unknown) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...this.headers,
        ...(this.token ? { authorization: `Bearer ${this.token}` } : {}),
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  }

  /** The reply's body; throws unless the server agreed. */
  async must(method: string, path: string, body?: unknown) {
    const reply = await this.http(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }

  /** Resolves on the snapshot, or rejects with the refusal's `{code, message}`. */
  async connect(auth = {}) {
    const socket = io(this.url, {
      transports: ['websocket'],
      forceNew: true,
      extraHeaders: this.headers,
      reconnection: false,
      auth: { token: this.token, ...auth },
    });
    this.socket = socket;
    socket.onAny((name, data, ack) => {
      this.events.push({ name, data });
      if (stateEventNames.includes(name)) {
        this.state = applyStateEvent(this.state, { name, data });
      }
      if (ack && this.acknowledges) {
        ack();
      } else if (ack) {
        this.withheldAcks.push(ack);
      }
    });
    await new Promise((resolve, reject) => {
      socket.once('snapshot', resolve);
      socket.once('disconnect', reason => reject(new Error(reason)));
      socket.once('connect_error', (error: any) => reject(error.data ?? error));
    });
    return this;
  }

  /** A socket command's whole reply: `{ok, data}` or `{ok, code, message}`. */
  ask(name: string, input: unknown = {}) {
    // Socket.IO would hold the command for a reconnect that never comes.
    return this.socket?.connected
      ? this.socket.emitWithAck(name, input)
      : Promise.reject(new Error(`${name}: the socket is disconnected`));
  }

  received(name: string) {
    return this.events
      .filter(event => event.name === name)
      .map(({ data }) => data);
  }

  sendWithheldAcks() {
    this.withheldAcks.forEach(ack => ack());
  }
}
