import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { emptyDatabase } from '../server/testing/database';
import { DeskProcess } from '../server/testing/process';
import { clinicWithRecord } from './support/installation';

async function deskOnPostgres() {
  const { url, drop } = await emptyDatabase();
  const desk = new DeskProcess({ env: { DATABASE_URL: url! } });
  onTestFinished(() => desk.stop().then(drop));
  return desk;
}

test('a backup of PostgreSQL, made while the server runs, restores into an empty database', async () => {
  const desk = await deskOnPostgres();
  const { agent, record } = await clinicWithRecord(desk);
  const dump = join(desk.folder, 'desk.dump');
  await desk.run('backup', dump);

  const restored = await deskOnPostgres();
  execFileSync('pg_restore', [
    '--no-owner',
    `--dbname=${restored.env.DATABASE_URL}`,
    dump,
  ]);
  await restored.serve();
  expect(
    (await restored.client('', agent.token).must('GET', '/calls')).items,
  ).toEqual([record]);
});
