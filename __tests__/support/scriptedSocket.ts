type Listener = (...args: any[]) => void;

/** Stands in for socket.io-client's socket. A test plays the server through `script`. */
class ScriptedSocket {
  connected = false;
  id = '';
  auth: any;
  io = { timeout() {} };
  private listeners = new Map<string, Set<Listener>>();

  on(name: string, listener: Listener) {
    this.listeners.set(
      name,
      (this.listeners.get(name) ?? new Set()).add(listener),
    );
  }

  off(name: string, listener: Listener) {
    this.listeners.get(name)?.delete(listener);
  }

  deliver(name: string, ...args: unknown[]) {
    [...(this.listeners.get(name) ?? [])].forEach(listener =>
      listener(...args),
    );
  }

  connect() {
    script.handshakes.push(this.auth);
    const code = script.refuse(this.auth);
    if (!script.reachable || code) {
      this.deliver(
        'connect_error',
        Object.assign(new Error('websocket error'), { data: { code } }),
      );
    } else {
      this.connected = true;
      this.id = `socket-${script.handshakes.length}`;
      this.deliver('snapshot', script.snapshot());
    }
  }

  disconnect(reason = 'io client disconnect') {
    if (this.connected) {
      this.connected = false;
      this.deliver('disconnect', reason);
    }
  }

  timeout() {
    return this;
  }

  emit(_name: string, _input: unknown, acknowledge?: Listener) {
    acknowledge?.(script.reachable ? null : new Error('timed out'));
  }

  async emitWithAck(name: string, input: unknown) {
    const answer = script.answers[name];
    return {
      ok: true,
      data: typeof answer === 'function' ? answer(input) : answer,
    };
  }
}

export const script = {
  socket: new ScriptedSocket(),
  reachable: true,
  handshakes: [] as any[],
  /** The error code with which to turn a handshake away, if any. */
  refuse: (_handshake: any): string | null => null,
  snapshot: (): unknown => ({}),
  /** What each command is answered with, or a function of its input. */
  answers: {} as Record<string, unknown>,
};

export function io() {
  return (script.socket = new ScriptedSocket());
}
