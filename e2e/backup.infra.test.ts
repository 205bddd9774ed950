import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { issueScriptToken } from '../server/base/auth/scriptTokens';
import { connectDatabase, openDatabase } from '../server/base/db/open';
import { migrations } from '../server/schema/migrations';
import { emptyDatabase } from '../server/testing/database';
import { DeskProcess } from '../server/testing/process';
import { startServer } from '../server/testing/setup';
import { refresh, signIn } from '../server/testing/signIn';
import { clinicWithRecord } from './support/installation';

async function newDesk(kind: 'SQLite' | 'PostgreSQL') {
  const database = kind === 'SQLite' ? null : await emptyDatabase();
  const desk = new DeskProcess({ env: { DATABASE_URL: database?.url ?? '' } });
  onTestFinished(() => desk.stop().then(database?.drop));
  return desk;
}

async function backUp(desk: DeskProcess) {
  const file = join(desk.folder, 'backup');
  await desk.run('backup', file);
  return file;
}

async function callsOf(desk: DeskProcess, email: string, password: string) {
  const { access_token: token } = await signIn(desk.url, email, password);
  return (await desk.client('', token).must('GET', '/calls')).items;
}

test.each(['SQLite', 'PostgreSQL'] as const)(
  'a backup of %s, made while the server runs, restores with its records and none of its sign-ins',
  async kind => {
    const desk = await newDesk(kind);
    const { agent, record } = await clinicWithRecord(desk);
    const tokens = await signIn(desk.url, agent.email, agent.password);
    const { items } = await agent.must('GET', '/skills');
    const pass = await desk.client().must('POST', '/orgs/clinic/requests', {
      skillId: items[0].id,
      customerName: 'Walter',
      channel: 'web',
    });
    const file = await backUp(desk);
    await expect(desk.run('restore', file)).rejects.toThrow(
      /already running|is in use/,
    );

    const restored = await newDesk(kind);
    expect(await restored.run('restore', file, '--no-old-database')).toContain(
      'Repeat any later',
    );
    await restored.serve();
    for (const token of [agent.token, tokens.access_token, pass.token]) {
      await expect(restored.client('', token).connect()).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    }
    expect(await refresh(restored.url, tokens.refresh_token)).toMatchObject({
      error: 'invalid_grant',
    });
    expect(await callsOf(restored, agent.email, agent.password)).toEqual([
      record,
    ]);
  },
);

test('a restore after a crash replays no stale log, and reopens no door that was closed since', async () => {
  const desk = await newDesk('SQLite');
  const { agent, record } = await clinicWithRecord(desk);
  const boss = await desk.addAgent('Bo', 'clinic', '--supervisor');
  const leaver = await desk.addAgent('Lee', 'clinic', '--supervisor');
  const file = await backUp(desk);
  await boss.must('PUT', `/agents/${leaver.id}`, {
    active: false,
    role: 'agent',
  });
  const { password } = await boss.must('POST', `/agents/${agent.id}/password`);
  await boss.must('POST', '/skills', { name: 'Later', active: true });
  await desk.kill('SIGKILL');
  expect(statSync(join(desk.data, 'video-desk.sqlite-wal')).size).not.toBe(0);

  expect(await desk.run('restore', file)).toContain('were kept');
  const kept = readdirSync(desk.data).find(name => /^replaced-/.test(name))!;
  expect(existsSync(join(desk.data, kept, 'video-desk.sqlite'))).toBe(true);
  await desk.serve();
  expect(await callsOf(desk, agent.email, password)).toEqual([record]);
  boss.token = await desk.run('token', boss.email);
  expect((await boss.must('GET', '/skills')).items).toMatchObject([
    { name: 'Billing' },
  ]);
  expect((await boss.must('GET', '/agents?scope=roster')).items).toContainEqual(
    expect.objectContaining({ id: leaver.id, active: false, role: 'agent' }),
  );
});

test('a restore on PostgreSQL needs the old database, and reopens no door that was closed there', async () => {
  const desk = await newDesk('PostgreSQL');
  const { agent, record } = await clinicWithRecord(desk);
  const boss = await desk.addAgent('Bo', 'clinic', '--supervisor');
  const leaver = await desk.addAgent('Lee', 'clinic');
  const customer = { reference: 'P-1', name: 'Pat' };
  const link = await boss.must('POST', '/links', { customer });
  const file = await backUp(desk);
  await boss.must('PUT', `/agents/${leaver.id}`, { active: false });
  await boss.must('DELETE', `/links/${link.id}`);
  const { password } = await boss.must('POST', `/agents/${agent.id}/password`);

  const restored = await newDesk('PostgreSQL');
  const restoreAfter = (url: string) =>
    restored.run('restore', file, '--old-database', url);
  await expect(restored.run('restore', file)).rejects.toThrow(
    'OLD_DATABASE_URL',
  );
  await expect(restoreAfter(restored.env.DATABASE_URL)).rejects.toThrow(
    'cannot be read',
  );
  expect(await restoreAfter(desk.env.DATABASE_URL)).toContain('were kept');

  await restored.serve();
  expect(await callsOf(restored, agent.email, password)).toEqual([record]);
  const bo = restored.client('', await restored.run('token', boss.email));
  expect((await bo.must('GET', '/links')).items).toEqual([]);
  expect((await bo.must('GET', '/agents?scope=roster')).items).toContainEqual(
    expect.objectContaining({ id: leaver.id, active: false }),
  );
});

test.each(['SQLite', 'PostgreSQL'] as const)(
  'a restore on %s keeps the later retention period, and the audit entries by which erasures are repeated',
  async kind => {
    const desk = await newDesk(kind);
    await clinicWithRecord(desk);
    const boss = await desk.addAgent('Bo', 'clinic', '--supervisor');
    await boss.must('PUT', '/organisation/retention', { days: 1 });
    const file = await backUp(desk);
    await boss.must('PUT', '/organisation/retention', { days: null });
    const [{ id }] = (await boss.must('GET', '/customers')).items;
    await boss.must('DELETE', `/customers/${id}`);
    const { items: entries } = await boss.must('GET', '/audit');
    expect(entries).toContainEqual(
      expect.objectContaining({
        action: 'agent.added',
        by: 'cli',
        subjectName: 'Bo',
      }),
    );
    await desk.kill('SIGKILL');

    const restored = kind === 'SQLite' ? desk : await newDesk(kind);
    await restored.run(
      'restore',
      file,
      '--old-database',
      desk.env.DATABASE_URL,
    );

    // On a clock that stands still, so that no periodic work does the erasing.
    const server = await startServer();
    await server.restart(async () => {
      server.config.dataDir = restored.data;
      server.config.databaseUrl = restored.env.DATABASE_URL || null;
    });
    const bo = server.client(
      '',
      await issueScriptToken(
        server.db,
        boss.id,
        server.clock.now() + 3_600_000,
      ),
    );
    expect(await bo.must('GET', '/organisation/retention')).toEqual({
      days: null,
    });
    expect((await bo.must('GET', '/audit')).items).toEqual(entries);
    // The backup held them, and they are gone before the first request.
    expect((await bo.must('GET', '/customers')).items).toEqual([]);
  },
);

test('the database that a restore replaces may be of an earlier release', async () => {
  const desk = await newDesk('PostgreSQL');
  const databaseUrl = desk.env.DATABASE_URL;
  const released = Object.entries(migrations).filter(([name]) => name < '008');
  const db = await openDatabase(
    { databaseUrl, dataDir: null },
    Object.fromEntries(released),
  );
  await sql`insert into organisations (id, slug, name, "webhookUrl")
    values ('org', 'clinic', 'Clinic', 'https://sms.example/')`.execute(db);
  const file = await backUp(desk);
  await db.updateTable('organisations').set({ webhookUrl: null }).execute();
  await db.destroy();

  const restored = await newDesk('PostgreSQL');
  await restored.run('restore', file, '--old-database', databaseUrl);

  expect(await restored.run('org', 'set', 'clinic')).toMatch(/Webhook +none/);
});

test('a file that is cut short, or is no backup, is named and changes nothing', async () => {
  const desk = await newDesk('SQLite');
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  const file = await backUp(desk);
  const database = () => readFileSync(join(desk.data, 'video-desk.sqlite'));
  const before = database();
  for (const [bytes, cause] of [
    [readFileSync(file).subarray(0, 50_000), 'damaged'],
    [Buffer.from('PGDMP'), 'not a backup of SQLite'],
  ] as const) {
    writeFileSync(file, bytes);
    await expect(desk.run('restore', file)).rejects.toThrow(cause);
  }
  expect(database().equals(before)).toBe(true);
});

test.each(['SQLite', 'PostgreSQL'] as const)(
  'data on %s from a newer release is called that, by serve and by restore',
  async kind => {
    const desk = await newDesk(kind);
    await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
    const db = connectDatabase({
      dataDir: desk.data,
      databaseUrl: desk.env.DATABASE_URL || null,
    });
    await sql`insert into kysely_migration values ('999-later', '')`.execute(
      db,
    );
    await db.destroy();
    await expect(desk.serve()).rejects.toThrow('newer release');
    await expect(
      (await newDesk(kind)).run('restore', await backUp(desk)),
    ).rejects.toThrow('newer release');
  },
);
