import { expect, onTestFinished, test, vi } from 'vitest';
import type { TestServer } from '../testing/server';
import { does, seatId, snapshotOf, stateOf } from './testing/calls';
import { AS_PAGE, HTML, relaying } from './testing/gateway';

/** Reads as base64 too, so it can be a chunk's data. */
const SECRET = 'Balance4471x';
const [PUBLIC, PRIVATE] = ['0123456789abcdef', 'fedcba9876543210'];

function captureLog() {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  return () => write.mock.calls.map(([line]) => line).join('');
}

async function everyRow({ db }: TestServer) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ name }) =>
    db
      .selectFrom(name as 'cobrowses')
      .selectAll()
      .execute(),
  );
  return JSON.stringify(await Promise.all(rows));
}

test('a page’s content, assets and typing pass through, and reach neither the log nor the database', async () => {
  const readLog = captureLog();
  const { server, agent, customer, site, get } = await relaying(
    ({ url }, answer) =>
      answer
        .writeHead(200, url === '/' ? HTML : { 'content-type': 'image/png' })
        .end(`<!doctype html><p>${SECRET}`),
  );
  server.app.api.log.level = 'trace';
  const assetOf = async (id: string) =>
    (await fetch(stateOf(customer).assetBase + id)).text();

  expect((await get('/', AS_PAGE)).text).toContain(SECRET);
  expect((await get(`/${SECRET}.png?${SECRET}`)).status).toBe(200);

  await does(server, customer, 'behind');
  await does(server, agent, 'chunk', { ...snapshotOf('one'), data: SECRET });
  expect(customer.received('cobrowse.chunk')).toMatchObject([{ data: SECRET }]);
  expect(await agent.ask('cobrowse.chunk', { data: SECRET })).toMatchObject({
    code: 'invalid_input',
  });

  const encoded = Buffer.from(SECRET).toString('base64');
  agent.socket!.on('cobrowse.demand', ({ id }) => {
    const asset = { type: 'asset', id, mime: 'image/png', gzip: false };
    void agent.ask('cobrowse.assets', {
      ...asset,
      part: 0,
      parts: 1,
      data: encoded,
    });
  });
  await does(server, agent, 'assets', {
    type: 'assets',
    traits: [],
    assets: [
      { id: PUBLIC, url: `${site.origin}/${SECRET}.png` },
      { id: PRIVATE, url: null },
    ],
  });
  expect(await assetOf(PUBLIC)).toContain(SECRET);
  expect(await assetOf(PRIVATE)).toBe(SECRET);

  await does(server, agent, 'lead', { leaderId: seatId(customer) });
  const typed = {
    stream: 'one',
    node: 7,
    kind: 'edit',
    edit: ['a', 1],
    value: SECRET,
  };
  await does(server, customer, 'input', [stateOf(customer).turn, typed]);
  expect(JSON.stringify(agent.received('cobrowse.demand'))).toContain(SECRET);

  const whileShared = await everyRow(server);
  await does(server, agent, 'stop');
  expect(whileShared).toContain(site.origin);
  expect(readLog()).toContain('"route":"/mirror/');
  const traces = [whileShared, await everyRow(server), readLog()].join();
  expect(traces).not.toMatch(new RegExp(`${SECRET}|${encoded}`));
});
