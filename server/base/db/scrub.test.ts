import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { textPdf } from '../../content/sample';
import { callWithLibrary } from '../../content/testing/call';
import { upload } from '../../content/testing/files';
import { scratchFolder, startServer } from '../../testing/setup';
import { SQLITE_FILE } from './open';

const onDisk = () => ({ dataDir: scratchFolder(), databaseUrl: null });

/** Read by another process, since closing a file here would drop the server's locks on it. */
const contentsOf = (folder: string) =>
  execFileSync('cat', readdirSync(folder), {
    cwd: folder,
    encoding: 'latin1',
    maxBuffer: Infinity,
  });

test("a customer's erased upload and chat are in no file of the data folder", async () => {
  const options = onDisk();
  const { server, boss, customer, sessionId } = await callWithLibrary(options);
  const secrets = ['Biopsy result', 'Scan of Carmen', 'My card is 4111'];
  const found = () =>
    secrets.filter(text => contentsOf(options.dataDir).includes(text));
  const { body: item } = await upload(
    customer,
    `/sessions/${sessionId}/uploads`,
    textPdf([[secrets[0]]]),
    `${secrets[1]}.pdf`,
  );
  await customer.ask('chat', {
    sessionId,
    id: crypto.randomUUID(),
    text: secrets[2],
  });
  expect(found()).toEqual(secrets);

  await boss.must('DELETE', `/shared/${item.id}`);
  await server.db.deleteFrom('chatMessages').execute();
  await server.advance(2000);

  expect(found()).toEqual([]);
});

test('no copy is left of rows that moved between pages before they were deleted or overwritten', async () => {
  const options = onDisk();
  const server = await startServer(options);
  const db: any = server.db;
  await sql`create table marks (id text primary key, batch int, text text unique)`.execute(
    db,
  );
  const kept = new Map();
  for (let round = 0; round < 150; round += 1) {
    const rows = Array.from({ length: 30 }, (_, index) => {
      const random = createHash('sha1').update(`${round} ${index}`).digest();
      const id = random.toString('hex');
      const batch = round + (random[0] % 20);
      return { id, batch, text: `${id}<${batch}>${'x'.repeat(random[1])}` };
    });
    await db.insertInto('marks').values(rows).execute();
    rows.forEach(row => kept.set(row.id, row));
    const erase =
      round % 2
        ? db.deleteFrom('marks')
        : db.updateTable('marks').set({ text: null });
    await erase.where('batch', '=', round).execute();
    if (round % 5 === 4) {
      await server.advance(2000);
      const batches = [
        ...contentsOf(options.dataDir).matchAll(/[\da-f]{8}<(\d+)>/g),
      ].map(([, batch]) => Number(batch));
      expect(Math.min(...batches)).toBe(round + 1);
    }
  }

  await server.restart();
  const after: any = server.db;
  expect((await sql`pragma integrity_check`.execute(after)).rows).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(
    await after
      .selectFrom('marks')
      .selectAll()
      .where('text', 'is not', null)
      .orderBy(sql`rowid`)
      .execute(),
  ).toEqual([...kept.values()].filter(({ batch }) => batch >= 150));
});

test('a backup in progress holds up no call, and the erasure follows it', async () => {
  const options = onDisk();
  const server = await startServer(options);
  const agent = await server.addAgent('Ada');
  const { id } = await agent.must('POST', '/contacts', {
    kind: 'customer',
    name: 'Zebedee Quux',
    callAddress: '+442079460958',
  });
  const backup = new Sqlite(join(options.dataDir, SQLITE_FILE));
  backup.exec('begin; select * from contacts');

  await agent.must('DELETE', `/contacts/${id}`);
  await server.advance(2000);
  expect(backup.prepare('select name from contacts').all()).toHaveLength(1);
  backup.close();
  await server.advance(2000);

  expect(contentsOf(options.dataDir)).not.toMatch(/zebedee/i);
});
