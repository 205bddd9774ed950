import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { type AddressInfo, connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createSecureContext, createServer } from 'node:tls';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../scripts/lib/services';
import { openDatabase } from '../server/base/db/open';
import { testCertificate } from '../server/cobrowse/testing/site';
import { migrations } from '../server/schema/migrations';
import { emptyDatabase } from '../server/testing/database';
import { DeskProcess } from '../server/testing/process';
import { scratchFolder } from '../server/testing/setup';
import { clinicWithRecord } from './support/installation';
import { startPgBouncer } from './support/middlemen';

function newDesk(env: Record<string, string>) {
  const desk = new DeskProcess({ env });
  onTestFinished(() => desk.stop());
  return desk;
}

async function newDatabase() {
  const { url, drop } = await emptyDatabase();
  onTestFinished(drop);
  return url!;
}

async function open(databaseUrl: string) {
  const db = await openDatabase({ databaseUrl, dataDir: null }, migrations);
  onTestFinished(() => db.destroy());
  return db;
}

function authorityFile() {
  const file = join(scratchFolder(), 'authority.pem');
  writeFileSync(file, testCertificate().cert);
  return file;
}

test('two nodes start together and carry a call through PgBouncer in transaction mode, and leave nothing in its sessions', async () => {
  const direct = await newDatabase();
  const pooled = await startPgBouncer(direct, 'transaction');
  const env = { DATABASE_URL: pooled, REDIS_URL: process.env.TEST_REDIS_URL! };
  const [desk, other] = [newDesk(env), newDesk(env)];
  const [{ agent, record }, , db] = await Promise.all([
    clinicWithRecord(desk),
    other.serve(),
    open(pooled),
  ]);
  const readers = [agent, other.client('', agent.token)];
  const pages = await Promise.all(
    Array.from({ length: 40 }, (_, n) => readers[n % 2].must('GET', '/calls')),
  );
  expect(pages.map(({ items }) => items)).toEqual(Array(40).fill([record]));

  const state = sql`select
    current_setting('idle_in_transaction_session_timeout') as "idleLimit",
    (select count(*) from pg_prepared_statements) as prepared,
    (select count(*) from pg_locks, pg_database
      where locktype = 'advisory' and database = oid and datname = current_database()) as locks`;
  expect((await state.execute(db)).rows).toEqual([
    { idleLimit: '0', prepared: 0, locks: 0 },
  ]);
  const inside = await db.transaction().execute(tx => state.execute(tx));
  expect(inside.rows).toMatchObject([{ idleLimit: '15s' }]);

  const dump = join(desk.folder, 'desk.dump');
  expect((await desk.attempt('backup', dump)).stderr).toContain(
    'DIRECT_DATABASE_URL',
  );
  desk.env.DIRECT_DATABASE_URL = direct;
  await desk.run('backup', dump);
});

test("PgBouncer's statement mode, which has no transactions, is refused at start with the reason", async () => {
  const pooled = await startPgBouncer(await newDatabase(), 'statement');
  await expect(newDesk({ DATABASE_URL: pooled }).serve()).rejects.toThrow(
    'statement pooling mode',
  );
});

test('each sslmode means the same to the server and to its backup', async () => {
  const postgres = await startPostgres({
    durable: false,
    tls: testCertificate(),
  });
  onTestFinished(() => postgres.stop());
  const authority = authorityFile();
  const isEncrypted = async (url: string) => {
    const { rows } = await sql<{
      ssl: boolean;
    }>`select ssl from pg_stat_ssl where pid = pg_backend_pid()`.execute(
      await open(url),
    );
    return rows[0].ssl;
  };
  const backUp = (url: string, env = {}) => {
    const desk = newDesk({ DATABASE_URL: url, ...env });
    return desk.run('backup', join(desk.folder, 'desk.dump'));
  };

  for (const [url, encrypted] of [
    [`${postgres.url}?sslmode=disable`, false],
    [`${postgres.url}?sslmode=prefer`, true],
    [`${await newDatabase()}?sslmode=prefer`, false],
    [`${postgres.url}?sslmode=require&statement_timeout=9000`, true],
    [`${postgres.url}?sslmode=no-verify`, true],
    [`${postgres.url}?sslmode=verify-ca&sslrootcert=${authority}`, true],
    [`${postgres.url}?sslmode=verify-full&sslrootcert=${authority}`, true],
  ] as const) {
    expect(await isEncrypted(url), url).toBe(encrypted);
    await backUp(url);
  }

  const verified = `${postgres.url}?sslmode=verify-full`;
  await backUp(verified, { NODE_EXTRA_CA_CERTS: authority });
  await expect(isEncrypted(verified)).rejects.toThrow('self-signed');
  await expect(
    backUp(verified, { DIRECT_DATABASE_URL: verified }),
  ).rejects.toThrow('certificate verify failed');
  await expect(
    isEncrypted(`${await newDatabase()}?sslmode=require`),
  ).rejects.toThrow('does not support SSL');
});

test('rediss:// reaches a Redis whose endpoint goes by the name asked for', async () => {
  const redis = new URL(process.env.TEST_REDIS_URL!);
  const endpoint = createServer(
    {
      SNICallback: (_name, answer) =>
        answer(null, createSecureContext(testCertificate())),
    },
    socket =>
      pipeline(socket, connect(+redis.port, redis.hostname), socket, () => {}),
  ).listen(0, '127.0.0.1');
  await once(endpoint, 'listening');
  onTestFinished(() => {
    endpoint.close();
  });
  const desk = await newDesk({
    DATABASE_URL: await newDatabase(),
    REDIS_URL: `rediss://localhost:${(endpoint.address() as AddressInfo).port}`,
    NODE_EXTRA_CA_CERTS: authorityFile(),
  }).serve();
  expect((await desk.client().must('GET', '/healthz')).status).toBe('ok');

  desk.env.PORT = String(desk.port);
  expect((await desk.run('check')).match(/^ok +\S+/gm)).toEqual([
    'ok      Database:',
    `ok      ${desk.url}:`,
    'ok      Backup:',
    'ok      Redis:',
  ]);
});
