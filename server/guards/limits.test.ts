import { once } from 'node:events';
import { Manager } from 'socket.io-client';
import { describe, expect, test } from 'vitest';
import { limitedAddress } from '../base/http/address';
import { MAX_BODY_BYTES } from '../base/http/api';
import { RATE_WINDOW_SECONDS, rates } from '../base/http/rates';
import {
  MAX_MESSAGE_BYTES,
  MAX_UNIDENTIFIED_PACKETS,
} from '../base/sockets/transport';
import { startServer } from '../testing/setup';

const OFFICE = '203.0.113.7';
const ELSEWHERE = '198.51.100.9';

function nested(depth: number) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

function viaProxy(
  server,
  forwardedFor: string,
  request: object,
  remoteAddress = '127.0.0.1',
) {
  const { token, ...rest } = request as any;
  const headers = {
    'x-forwarded-for': forwardedFor,
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return server.app.api.inject({ remoteAddress, headers, ...rest });
}

describe('size', () => {
  test('a body that is too large or too deep is refused by name', async () => {
    const server = await startServer();
    const agent = await server.addAgent('Ada');
    const put = async extra =>
      (await agent.http('PUT', '/agents/me/status', { status: 'away', extra }))
        .body.code;
    expect(await put('x'.repeat(MAX_BODY_BYTES))).toBe('too_large');
    expect(await put(nested(16))).toBe('too_deep');
    expect((await agent.must('GET', '/me')).status).toBe('offline');
    expect(await put(nested(15))).toBeUndefined();
  });

  test('a deep message is refused, and a huge one closes its socket', async () => {
    const server = await startServer();
    const { agent, customer, session } = await server.liveCall();
    const signal = data => ({
      room: session.id,
      to: agent.state.seat!.id,
      data: { data },
    });
    expect(await customer.ask('signal', signal(nested(1000)))).toMatchObject({
      code: 'too_deep',
    });
    await expect(
      customer.ask('signal', signal('x'.repeat(MAX_MESSAGE_BYTES))),
    ).rejects.toThrow('disconnected');
    await server.settle();
    expect(agent.received('signal')).toEqual([]);
  });
});

describe('rate', () => {
  test('one agent is slowed down, and the colleague at the same address is not', async () => {
    const server = await startServer();
    const [ada, ben] = [
      await server.addAgent('Ada'),
      await server.addAgent('Ben'),
    ];
    const get = ({ token }) =>
      viaProxy(server, OFFICE, { url: '/auth/config', token });
    const replies = await Promise.all(
      Array.from({ length: rates.person }, () => get(ada)),
    );
    expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(
      new Set([200]),
    );

    const refused = await get(ada);
    expect([refused.statusCode, refused.json().code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(refused.headers['retry-after']).toBe(String(RATE_WINDOW_SECONDS));
    expect((await get(ben)).statusCode).toBe(200);

    await server.advance(RATE_WINDOW_SECONDS * 1000);
    expect((await get(ada)).statusCode).toBe(200);
  });

  test('an address is slowed down whatever it forwards, and the agents at it work on', async () => {
    const server = await startServer();
    const { token } = await server.addAgent('Ada');
    const guess = {
      method: 'POST',
      url: '/invitations/preview',
      payload: { code: 'x'.repeat(32) },
    };
    for (let sent = 0; sent < rates.anonymousWrites; sent += 1) {
      expect((await viaProxy(server, OFFICE, guess)).json().code).toBe(
        'link_unknown',
      );
    }
    expect((await viaProxy(server, OFFICE, guess)).statusCode).toBe(429);
    expect(
      (await viaProxy(server, OFFICE, { url: '/oidc/auth' })).statusCode,
    ).toBe(429);
    expect(
      (await viaProxy(server, `127.0.0.1, ${OFFICE}`, guess)).statusCode,
    ).toBe(429);
    expect(
      (await viaProxy(server, '127.0.0.1', guess, OFFICE)).statusCode,
    ).toBe(429);
    expect((await viaProxy(server, ELSEWHERE, guess)).json().code).toBe(
      'link_unknown',
    );

    await Promise.all(
      Array.from({ length: rates.address }, () =>
        viaProxy(server, OFFICE, { url: '/me' }),
      ),
    );
    expect((await viaProxy(server, OFFICE, { url: '/me' })).statusCode).toBe(
      429,
    );
    expect(
      (await viaProxy(server, OFFICE, { url: '/me', token })).statusCode,
    ).toBe(200);
  });

  test('waiting requests are counted for each address behind the proxy', async () => {
    const server = await startServer({ waitingPerAddress: 2 });
    const payload = {
      skillId: await server.skillId('Billing'),
      customerName: 'Carmen',
      channel: 'web',
    };
    const codes = [];
    for (const from of [
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8::3',
      '2001:db8:0:1::1',
    ]) {
      codes.push(
        (
          await viaProxy(server, from, {
            method: 'POST',
            url: '/orgs/clinic/requests',
            payload,
          })
        ).json().code,
      );
    }
    expect(codes).toEqual([
      undefined,
      undefined,
      'too_many_waiting',
      undefined,
    ]);
  });

  test('an address is the same however it is written', () => {
    expect(['::ffff:203.0.113.7', '203.0.113.7'].map(limitedAddress)).toEqual([
      OFFICE,
      OFFICE,
    ]);
    expect(
      ['127.0.0.1', '::1', '::ffff:127.0.0.1'].map(limitedAddress),
    ).toEqual([null, null, null]);
  });

  test('reconnecting in a loop is refused', async () => {
    const server = await startServer();
    const agent = await server.addAgent('Ada');
    agent.headers = { 'x-forwarded-for': OFFICE };
    for (let opened = 0; opened < rates.connections; opened += 1) {
      await agent.connect();
    }
    await expect(agent.connect()).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe('one bad socket', () => {
  test('is refused when it floods, then cut, while the others are answered', async () => {
    const server = await startServer({ commandsPerSecond: 10 });
    const { agent, customer } = await server.liveCall();
    const flood = (count: number) =>
      Array.from({ length: count }, () => customer.ask('heartbeat'));

    expect((await Promise.all(flood(110))).at(-1)).toMatchObject({
      code: 'rate_limited',
    });
    expect(await agent.ask('heartbeat')).toEqual({ ok: true });

    const outcomes = await Promise.allSettled(flood(5000));
    expect(
      outcomes.filter(({ status }) => status === 'fulfilled').length,
    ).toBeLessThan(200);
    expect(customer.socket!.connected).toBe(false);
    expect(await agent.ask('heartbeat')).toEqual({ ok: true });

    await customer.connect();
    await expect(customer.ask('heartbeat')).rejects.toThrow('disconnected');
    await server.advance(RATE_WINDOW_SECONDS * 1000);
    await customer.connect();
    expect(await customer.ask('heartbeat')).toEqual({ ok: true });
  });

  test('is cut when it repeats its handshake, also after one that was good', async () => {
    const server = await startServer();
    const { token } = await server.addAgent('Ada');
    const { io } = server.app.context.hub;
    const { engine } = new Manager(server.url, {
      transports: ['websocket'],
      reconnection: false,
    });
    const connected = once(io, 'connection');
    engine.send(`0${JSON.stringify({ token })}`);
    const [socket] = await connected;
    engine.send('1');
    await once(socket, 'disconnect');

    let read = 0;
    socket.conn.on('data', () => (read += 1));
    for (let sent = 0; sent < 100; sent += 1) {
      engine.send('0{"token":"guess"}');
    }
    await expect
      .poll(() => socket.conn.readyState === 'closed' || read === 100)
      .toBe(true);
    expect(read).toBeLessThanOrEqual(MAX_UNIDENTIFIED_PACKETS);
  });

  test('is cut when it stops reading, and holds up nobody meanwhile', async () => {
    const server = await startServer();
    const { agent, customer, session } = await server.liveCall();
    const { sockets } = server.app.context.hub.io.sockets;
    const stalled = sockets.get(customer.socket!.id!)!;
    const reasons: string[] = [];
    stalled.on('disconnect', reason => reasons.push(reason));
    (customer.socket!.io.engine.transport as any).ws.pause();

    const signal = {
      room: session.id,
      to: customer.state.seat!.id,
      data: { sdp: 'x'.repeat(100_000) },
    };
    while (stalled.connected) {
      expect(await agent.ask('signal', signal)).toEqual({ ok: true });
    }
    expect(reasons).toEqual([
      expect.stringMatching(/forced close|transport (close|error)/),
    ]);
    (customer.socket!.io.engine.transport as any).ws.terminate();
  });
});
