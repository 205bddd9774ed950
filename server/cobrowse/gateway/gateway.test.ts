import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { type IncomingMessage, request, type RequestListener } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder, startServer } from '../../testing/setup';
import {
  browsingCall,
  does,
  reportOf,
  seatId,
  stateOf,
} from '../testing/calls';
import { loopbackIntranet, startSite } from '../testing/site';
import { BRIDGE_TAG, INJECTED_PATH } from './inject';
import { gatewayLimits } from './relay';
import { failureOf } from './upstream';

const AS_PAGE = { 'sec-fetch-dest': 'iframe' };
const HTML = { 'content-type': 'text/html' };
const PAGE = '<!doctype html><p>Hello';

async function mockSite(
  handle: RequestListener = (_asked, answer) =>
    answer.writeHead(200, HTML).end(PAGE),
) {
  const site = await startSite(handle);
  onTestFinished(site.close);
  return site;
}

/** A call in which the agent has opened a mock site, and a browser's way to its gateway host. */
async function relaying(handle?: RequestListener, cobrowse = {}) {
  const distDir = scratchFolder();
  mkdirSync(join(distDir, 'cobrowse'));
  writeFileSync(join(distDir, 'cobrowse/bridge.js'), 'bridge()');
  const site = await mockSite(handle);
  const server = await startServer({
    distDir,
    cobrowse: { ...loopbackIntranet(), ...cobrowse },
  });
  const call = await browsingCall(server, site.origin);
  const hostNow = () => new URL(stateOf(call.customer).frameOrigin).host;

  async function begin(path: string, headers = {}, method = 'GET') {
    const asking = request({
      host: '127.0.0.1',
      port: server.port,
      path,
      method,
      headers: { host: hostNow(), ...headers },
    });
    const [answer] = await once(asking.end(), 'response');
    return answer as IncomingMessage;
  }
  async function get(...asked: Parameters<typeof begin>) {
    const answer = await begin(...asked);
    const { statusCode: status, headers } = answer;
    const body = await buffer(answer);
    return {
      status,
      headers,
      body,
      text: body.toString(),
      failure: headers['x-gateway-failure'],
    };
  }
  return { ...call, server, site, hostNow, begin, get };
}

test('a page keeps its bytes and Content-Type, gains the bridge, and may be framed by us alone', async () => {
  const korean = Buffer.from([0xb0, 0xa1, 0xb3, 0xaa]);
  const type = 'text/html; charset=EUC-KR';
  const { get, server, site, hostNow } = await relaying((_asked, answer) =>
    answer
      .writeHead(404, {
        'content-type': type,
        'content-encoding': 'gzip',
        'x-frame-options': 'DENY',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        refresh: '0; url=https://elsewhere.example/',
      })
      .end(gzipSync(korean)),
  );
  const { status, headers, body } = await get('/%B0%A1?q=1', {
    ...AS_PAGE,
    'accept-encoding': 'gzip, br',
  });
  expect(hostNow()).toMatch(/^[\da-f]{32}\.localhost:\d+$/);
  expect(site.requests[0].url).toBe('/%B0%A1?q=1');
  expect([status, headers['content-type']]).toEqual([404, type]);
  expect(gunzipSync(body)).toEqual(
    Buffer.concat([Buffer.from(BRIDGE_TAG), korean]),
  );
  expect(headers['content-security-policy']).toBe(
    `sandbox allow-scripts allow-same-origin allow-forms; frame-ancestors 'self' ${server.url}`,
  );
  expect(headers['permissions-policy']).toMatch(/camera=\(\), microphone=\(\)/);
  expect([headers['x-frame-options'], headers.refresh]).toEqual([
    undefined,
    undefined,
  ]);

  const fetched = await get('/part.html', {
    'sec-fetch-dest': 'empty',
    'accept-encoding': 'gzip',
  });
  expect(gunzipSync(fetched.body)).toEqual(korean);
});

test('the injected script names the site and the desk, and holds no token', async () => {
  const { get, site, server } = await relaying();
  const settings = JSON.stringify({
    setting: 'gateway',
    desk: server.url,
    site: site.origin,
  });
  expect((await get(INJECTED_PATH)).text).toBe(
    `(function(videoDeskSettings){bridge()\n})(${settings});true;`,
  );
});

test('no cookie or credential crosses in either direction', async () => {
  const { get, site } = await relaying((_asked, answer) =>
    answer
      .writeHead(401, {
        ...HTML,
        'set-cookie': 'id=1',
        'www-authenticate': 'Basic',
      })
      .end(PAGE),
  );
  const secrets = {
    cookie: 'a=1',
    authorization: 'Bearer x',
    referer: 'http://x.localhost/',
    'x-forwarded-for': '192.0.2.1',
  };
  const { headers } = await get('/', { ...AS_PAGE, ...secrets });
  expect(Object.keys(site.requests[0].headers).sort()).toEqual([
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
  expect([headers['set-cookie'], headers['www-authenticate']]).toEqual([
    undefined,
    undefined,
  ]);
});

test('it relays GET alone, and no service worker, top-level visit or proxy request', async () => {
  const { get, site } = await relaying();
  for (const method of ['POST', 'PUT', 'DELETE', 'OPTIONS']) {
    expect(await get('/', {}, method)).toMatchObject({
      status: 405,
      failure: 'get_only',
    });
  }
  expect((await get('/sw.js', { 'service-worker': 'script' })).status).toBe(
    403,
  );
  expect((await get('/', { 'sec-fetch-dest': 'document' })).status).toBe(403);
  expect((await get(`${site.origin}/`)).status).toBe(403);
  expect(site.connections()).toBe(0);
});

test('a gateway host reaches none of the app’s routes, pages or sockets', async () => {
  const { get, agent, site, server, hostNow } = await relaying();
  const paths = [
    '/me',
    '/agent/',
    '/healthz',
    '/oidc/jwks',
    '/socket.io/?EIO=4&transport=polling',
  ];
  for (const path of paths) {
    expect(
      (await get(path, { authorization: `Bearer ${agent.token}` })).text,
    ).toBe(PAGE);
    for (const host of [
      'unknown.localhost',
      `a.${hostNow()}`,
      'UNKNOWN.localhost.:80',
    ]) {
      expect(await get(path, { host })).toMatchObject({
        status: 404,
        text: '',
      });
    }
  }
  expect(site.requests.map(({ url }) => url)).toEqual(paths);

  const upgrade = async (host: string) => {
    const headers = {
      host,
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': 'dGhlIHNhbXBsZSBub25jZQ==',
    };
    const asking = request({
      host: '127.0.0.1',
      port: server.port,
      path: '/socket.io/?EIO=4&transport=websocket',
      headers,
    });
    const [answer, socket] = await once(asking.end(), 'upgrade');
    socket.destroy();
    return answer.statusCode;
  };
  expect(await upgrade('localhost')).toBe(101);
  await expect(upgrade(hostNow())).rejects.toThrow('socket hang up');
});

test('each session has its own hosts, which die with Stop and with the call', async () => {
  const { get, server, site, agent, session, hostNow } = await relaying();
  const first = hostNow();
  const other = await browsingCall(server, site.origin, { skill: 'Claims' });
  expect(stateOf(other.customer).frameOrigin).not.toContain(first);

  await does(server, agent, 'stop');
  await does(server, agent, 'open', { url: site.origin });
  expect([
    (await get('/', { host: first })).status,
    (await get('/')).status,
  ]).toEqual([404, 200]);
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  expect((await get('/')).status).toBe(404);
});

test('a guest who is removed can read no site that was opened, and the others stay where they were', async () => {
  const { get, server, site, agent, customer, session, hostNow } =
    await relaying();
  const guest = await server.guest(agent, 'Gil');
  const hosts = [hostNow()];
  await does(server, agent, 'open', { url: (await mockSite()).origin });
  await does(server, agent, 'state', reportOf(agent, 700));
  hosts.push(hostNow());

  await server.act(
    agent,
    'DELETE',
    `/sessions/${session.id}/participants/${seatId(guest)}`,
  );

  for (const host of hosts) {
    expect((await get('/', { host })).status).toBe(404);
  }
  expect(stateOf(customer)).toMatchObject({ scrollY: 700 });
  expect((await get('/')).status).toBe(200);
  await does(server, agent, 'open', { url: site.origin });
  expect((await get('/')).status).toBe(200);
});

test('a loopback address is refused before connecting, by number or by name, unless the operator lists it', async () => {
  const { get, site, server, agent } = await relaying(undefined, {
    intranet: ['192.0.2.0/24'],
  });
  const port = new URL(site.origin).port;
  for (const host of ['127.0.0.1', '0x7f.1', '2130706433']) {
    await does(server, agent, 'open', { url: `https://${host}:${port}/` });
    expect(await get('/', AS_PAGE)).toMatchObject({
      status: 403,
      failure: 'private_address',
    });
  }
  await server.db
    .updateTable('cobrowseOrigins')
    .set({ origin: `https://localhost:${port}` })
    .execute();
  const { failure, text } = await get('/', AS_PAGE);
  expect([failure, text]).toEqual([
    'private_address',
    expect.stringContaining('"failure":"private_address"'),
  ]);
  expect(site.connections()).toBe(0);
});

test('the gateway follows no redirect itself, so another site must be opened and checked like the first', async () => {
  const other = await mockSite();
  const { get, site } = await relaying((asked, answer) =>
    answer
      .writeHead(301, { location: decodeURIComponent(asked.url!.slice(2)) })
      .end(),
  );
  const redirectTo = (location: string, headers = AS_PAGE) =>
    get(`/?${encodeURIComponent(location)}`, headers);

  expect((await redirectTo(`${site.origin}/next?a#b`)).headers.location).toBe(
    '/next?a#b',
  );
  const { location } = (await redirectTo(`${site.origin}//other.example/`))
    .headers;
  expect(new URL(location!, 'https://gateway.example').host).toBe(
    'gateway.example',
  );

  const page = await redirectTo(`${other.origin}/</script>`);
  expect(page.headers.location).toBeUndefined();
  expect(page.text).toContain(`"redirect":"${other.origin}/%3C/script%3E"`);
  const image = await redirectTo(`${other.origin}/a.png`, {
    'sec-fetch-dest': 'image',
  });
  expect(image.headers.location).toBe(`${other.origin}/a.png`);

  for (const unsafe of [
    `http://${other.host}/`,
    `https://me:secret@${other.host}/`,
    'file:///x',
    'https://',
  ]) {
    expect((await redirectTo(unsafe)).failure).toBe('insecure_redirect');
  }
  expect(other.connections()).toBe(0);
});

test('size is bounded: declared, streamed, and once unpacked', async () => {
  const tooMuch = Buffer.alloc(gatewayLimits.bytes + 1);
  const packed = gzipSync(tooMuch, { level: 1 });
  const { get } = await relaying(({ url }, answer) => {
    if (url === '/packed') {
      answer
        .writeHead(200, { ...HTML, 'content-encoding': 'gzip' })
        .end(packed);
    } else {
      answer
        .writeHead(
          200,
          url === '/declared' ? { 'content-length': tooMuch.length } : {},
        )
        .end(tooMuch);
    }
  });
  expect((await get('/declared')).failure).toBe('too_large');
  await expect(get('/streamed')).rejects.toMatchObject({ code: 'ECONNRESET' });
  await expect(get('/packed', AS_PAGE)).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test('time is bounded, before the first byte and after it', async () => {
  const { get, begin, site } = await relaying(
    ({ url }, answer) => url === '/drip' && answer.write('…'),
  );
  let deadline = new AbortController();
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => deadline.signal);
  onTestFinished(() => timeout.mockRestore());

  const silent = get('/silent');
  await expect.poll(() => site.requests.length).toBe(1);
  deadline.abort();
  expect(await silent).toMatchObject({ status: 504, failure: 'timeout' });
  expect(timeout).toHaveBeenCalledWith(gatewayLimits.milliseconds);

  deadline = new AbortController();
  const dripping = await begin('/drip');
  deadline.abort();
  await expect(buffer(dripping)).rejects.toMatchObject({ code: 'ECONNRESET' });
  await expect
    .poll(() => site.requests.every(({ socket }) => socket.destroyed))
    .toBe(true);
});

test('the rate is bounded for each session', async () => {
  const { get, server, site } = await relaying();
  const other = await browsingCall(server, site.origin, { skill: 'Claims' });
  const spend = async () => {
    for (
      let asked = 0;
      asked < gatewayLimits.requestsPerMinute / 10;
      asked += 1
    ) {
      expect((await get('/', {}, 'HEAD')).status).toBe(405);
    }
  };
  await Promise.all(Array.from({ length: 10 }, spend));
  expect(await get('/')).toMatchObject({
    status: 429,
    failure: 'rate_limited',
  });
  expect(
    (await get('/', { host: new URL(stateOf(other.agent).frameOrigin).host }))
      .status,
  ).toBe(200);
});

test('each way of failing has its reason', async () => {
  const { get } = await relaying(({ url, socket }, answer) =>
    url === '/reset'
      ? socket.destroy()
      : answer
          .writeHead(url === '/broken' ? 500 : 200, {
            'content-type': 'application/pdf',
          })
          .end('%PDF'),
  );
  const reasons = [];
  for (const path of ['/reset', '/broken', '/guide.pdf']) {
    reasons.push((await get(path, AS_PAGE)).failure);
  }
  expect(reasons).toEqual(['unreachable', 'site_error', 'not_a_page']);

  const untrusting = await relaying(undefined, { ca: null });
  expect((await untrusting.get('/', AS_PAGE)).failure).toBe('certificate');
  expect(
    failureOf(Object.assign(new Error('getaddrinfo'), { code: 'ENOTFOUND' })),
  ).toBe('not_found');
});
