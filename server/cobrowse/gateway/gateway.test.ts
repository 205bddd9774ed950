import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { failureOf } from '../../base/http/outgoing';
import { does } from '../testing/calls';
import { AS_PAGE, HTML, mockSite, PAGE, relaying } from '../testing/gateway';
import { RECORDER_TAG, INJECTED_PATH } from './inject';

test('a page keeps its bytes and Content-Type, gains the recorder, and may be framed by us alone', async () => {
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
    Buffer.concat([Buffer.from(RECORDER_TAG), korean]),
  );
  expect(headers['content-security-policy']).toBe(
    `sandbox allow-scripts allow-same-origin allow-forms allow-modals allow-downloads; frame-ancestors 'self' ${server.url}`,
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
    `(function(videoDeskSettings){recorder()\n})(${settings});true;`,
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
