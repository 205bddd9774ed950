import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { TestClient } from '../../testing/client';
import { scratchFolder, startServer } from '../../testing/setup';
import {
  browsingCall,
  customersPage,
  does,
  seatId,
  snapshotOf,
  stateOf,
} from '../testing/calls';
import { mockSite } from '../testing/gateway';
import { loopbackIntranet } from '../testing/site';

const ID = '0123456789abcdef';
const named = (url: string | null) => ({
  type: 'assets',
  assets: [{ id: ID, url }],
  traits: [],
});
const get = (viewer: TestClient, id = ID) =>
  fetch(stateOf(viewer).assetBase + id);

/** Plays the host's browser, which answers each `fetch` with this text. */
function supply(
  host: TestClient,
  text: string,
  mime: string | null = 'image/png',
) {
  const data = Buffer.from(text).toString('base64');
  host.socket!.on('cobrowse.demand', ({ id }) =>
    [data.slice(0, 4), data.slice(4)].forEach((piece, part) =>
      host.ask('cobrowse.assets', {
        type: 'asset',
        id,
        mime,
        gzip: false,
        part,
        parts: 2,
        data: piece,
      }),
    ),
  );
}

const stylesheetSite = () =>
  mockSite(({ url }, answer) => {
    if (url === '/old.css') {
      answer.writeHead(302, { location: '/css/site.css' }).end();
    } else if (url === '/css/site.css') {
      answer
        .writeHead(200, { 'content-type': 'text/css' })
        .end('p{background:url(dot.png)}');
    } else {
      answer
        .writeHead(200, {
          'content-type': url === '/css/dot.png' ? 'image/png' : 'text/html',
        })
        .end(`from the site`);
    }
  });

test('the desk fetches a public stylesheet once, and the pictures that it names under opaque ids', async () => {
  const site = await stylesheetSite();
  const server = await startServer({ cobrowse: loopbackIntranet() });
  const { agent, customer } = await browsingCall(server, site.origin);
  const early = get(customer);
  await does(server, agent, 'assets', named(`${site.origin}/old.css`));
  const css = await (await early).text();
  const [, pictureId] = /^p{background:url\("([\da-f]{16})"\)}$/.exec(css)!;
  const picture = await get(customer, pictureId);
  expect(await picture.text()).toBe('from the site');
  expect(picture.headers.get('access-control-allow-origin')).toBe('*');
  expect(await (await get(customer)).text()).toBe(css);
  expect(site.requests.map(({ url }) => url)).toEqual([
    '/old.css',
    '/css/site.css',
    '/css/dot.png',
  ]);
});

test('a page cannot use the desk to read the intranet, or anything that is not an asset', async () => {
  const [site, other] = [await stylesheetSite(), await stylesheetSite()];
  const server = await startServer({ cobrowse: loopbackIntranet() });
  const { agent, customer } = await browsingCall(server, site.origin);
  supply(agent, '', null);
  for (const url of [
    `${other.origin}/css/dot.png`,
    `${site.origin}/page`,
    `http://${other.host}/`,
  ]) {
    await does(server, agent, 'assets', named(url));
    expect((await get(customer)).status).toBe(404);
  }

  const own = await customersPage(server, other.origin, { skill: 'Claims' });
  supply(own.customer, 'from the host');
  await does(
    server,
    own.customer,
    'assets',
    named(`${other.origin}/css/dot.png`),
  );
  expect(await (await get(own.agent)).text()).toBe('from the host');
  expect(other.connections()).toBe(0);
});

test('what a host supplies is inert, for its own call alone, and neither stored nor cached', async () => {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir });
  const { agent, customer } = await customersPage(server);
  const secret = '<script>statement-4471</script>';
  supply(customer, secret, 'text/html');
  await does(server, agent, 'behind');
  await does(server, customer, 'chunk', {
    ...snapshotOf('one'),
    data: 'statement-4471',
  });
  await does(server, customer, 'assets', named(null));
  const answer = await get(agent);
  expect(await answer.text()).toBe(secret);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringMatching(
      /^sandbox; default-src 'none'/,
    ),
  });
  for (const file of readdirSync(dataDir, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (file.isFile()) {
      expect(
        readFileSync(join(file.parentPath, file.name), 'latin1'),
      ).not.toContain('statement-4471');
    }
  }

  const other = await browsingCall(server, undefined, { skill: 'Claims' });
  supply(other.agent, 'its own');
  await does(server, other.agent, 'assets', named(null));
  expect(await (await get(other.customer)).text()).toBe('its own');
});

test('assets are gone for anyone who has left, and for everyone at Stop', async () => {
  const server = await startServer();
  const { agent, customer, session } = await customersPage(server);
  const guest = await server.guest(agent, 'Gus');
  await does(server, guest, 'join');
  supply(customer, 'portrait');
  await does(server, customer, 'assets', named(null));
  const statuses = async () => [
    (await get(guest)).status,
    (await get(agent)).status,
  ];
  expect(await statuses()).toEqual([200, 200]);
  await server.act(
    agent,
    'DELETE',
    `/sessions/${session.id}/participants/${seatId(guest)}`,
  );
  expect(await statuses()).toEqual([404, 200]);

  const address = stateOf(agent).assetBase + ID;
  await does(server, customer, 'stop');
  expect((await fetch(address)).status).toBe(404);
  await does(server, agent, 'open', { url: 'shop.example' });
  supply(agent, 'another');
  await does(server, agent, 'assets', named(null));
  expect((await fetch(address)).status).toBe(404);
  expect(await (await get(customer)).text()).toBe('another');
});
