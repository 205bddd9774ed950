import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Handshake } from './Handshake';
import type { HandshakeSignal } from './messages';
import { FakeConnection } from './testing/FakeConnection';

beforeAll(() => {
  vi.stubGlobal('RTCPeerConnection', FakeConnection);
});
afterAll(() => {
  vi.unstubAllGlobals();
});

class Side {
  handshake!: Handshake;
  outbox: HandshakeSignal[] = [];
  failures: string[] = [];
  renewals = 0;
  serverReplies = true;

  constructor(private offers: boolean) {
    this.reload();
  }

  get connection() {
    return this.handshake.connection as unknown as FakeConnection;
  }

  reload() {
    this.handshake?.close();
    this.handshake = new Handshake({
      offers: this.offers,
      ice: () => ({
        iceServers: [{ urls: [], username: `${this.renewals}` }],
        iceTransportPolicy: 'all',
      }),
      renewIce: async () => {
        this.renewals += Number(this.serverReplies);
        return this.serverReplies;
      },
      send: signal => this.outbox.push(signal),
      log: line => line.includes('failed') && this.failures.push(line),
      onConnection() {},
      onNegotiated() {},
    });
  }
}

/** Delivers everything; two sides that never fall silent fail the test. */
async function drain(a: Side, b: Side) {
  await settle();
  for (let exchange = 0; a.outbox.length + b.outbox.length > 0; exchange += 1) {
    expect(exchange).toBeLessThan(20);
    a.outbox.splice(0).forEach(signal => b.handshake.receive(signal));
    b.outbox.splice(0).forEach(signal => a.handshake.receive(signal));
    await settle();
  }
}

const connected = (a: Side, b: Side) =>
  a.connection.reaches(b.connection) && b.connection.reaches(a.connection);

const mishaps = {
  deliver: (side: Side, other: Side) =>
    side.outbox.splice(0, 1).forEach(signal => other.handshake.receive(signal)),
  lose: (side: Side) => side.outbox.shift(),
  reload: (side: Side) => side.reload(),
  repeat: (side: Side) => side.handshake.repeat(),
  restart: (side: Side) => side.handshake.restartIce(),
  startOver: (side: Side) => side.handshake.startOver(),
};

test('whatever is lost, repeated, restarted or reloaded, repeating is enough to connect', async () => {
  const mishap = fc.constantFrom(
    'deliver',
    'deliver',
    'deliver',
    ...Object.keys(mishaps),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(mishap, fc.boolean()), { maxLength: 60, size: 'max' }),
      async steps => {
        const [a, b] = [new Side(true), new Side(false)];
        for (const [name, atOfferer] of steps) {
          await settle();
          mishaps[name as keyof typeof mishaps](
            atOfferer ? a : b,
            atOfferer ? b : a,
          );
        }
        await drain(a, b);
        a.handshake.repeat();
        b.handshake.repeat();
        await drain(a, b);
        expect([...a.failures, ...b.failures]).toEqual([]);
        expect(connected(a, b)).toBe(true);
      },
    ),
    { seed: 3, numRuns: 1000 },
  );
});

test('an ICE restart asked by either side keeps the connection, and renews both sides’ credentials first', async () => {
  const [a, b] = [new Side(true), new Side(false)];
  await drain(a, b);
  const connections = [a.connection, b.connection];
  for (const [round, side] of [a, b].entries()) {
    side.handshake.restartIce();
    await drain(a, b);
    expect(connected(a, b)).toBe(true);
    for (const connection of connections) {
      expect(connection.generation).toBe(round + 2);
      expect(connection.configuration.iceServers![0].username).toBe(
        `${round + 1}`,
      );
    }
  }
});

test('starting over, asked by either side or both, makes one new connection', async () => {
  const [a, b] = [new Side(true), new Side(false)];
  await drain(a, b);
  for (const askers of [[a], [b], [a, b]]) {
    const before = b.connection;
    askers.forEach(side => side.handshake.startOver());
    await drain(a, b);
    expect(connected(a, b)).toBe(true);
    expect([a.connection.id, b.connection.id]).toEqual([
      before.id + 1,
      before.id + 2,
    ]);
  }
});

test('a restart leaves the old path alone while the server does not reply', async () => {
  const [a, b] = [new Side(true), new Side(false)];
  await drain(a, b);
  a.serverReplies = false;
  a.handshake.restartIce();
  await settle();
  expect(a.outbox).toEqual([]);
  expect(connected(a, b)).toBe(true);
});
