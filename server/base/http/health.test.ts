import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { guide, upload } from '../../content/testing/files';
import { startServer } from '../../testing/setup';

test('on a full disk a write says so and the health check fails, until there is room', async () => {
  const server = await startServer({ databaseUrl: null });
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const file = Buffer.concat([guide], 100_000);
  const health = async () => {
    await server.advance(1000);
    return (await server.client().http('GET', '/healthz')).status;
  };

  await sql`vacuum`.execute(server.db);
  await sql`pragma max_page_count = 1`.execute(server.db);
  expect(await upload(boss, '/content/uploads', file)).toMatchObject({
    status: 507,
    body: { code: 'disk_full' },
  });
  expect(await health()).toBe(503);

  await sql`pragma max_page_count = 100000`.execute(server.db);
  expect(await health()).toBe(200);
  expect((await upload(boss, '/content/uploads', file)).status).toBe(201);
});

test('the health check fails while the database can only be read', async () => {
  const server = await startServer({ databaseUrl: null });
  await sql`pragma query_only = on`.execute(server.db);
  expect(await server.client().http('GET', '/healthz')).toMatchObject({
    status: 503,
    body: { status: 'down' },
  });
  await sql`pragma query_only = off`.execute(server.db);
});
