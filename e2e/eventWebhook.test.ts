import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../server/base/db/open';
import { testCertificate } from '../server/cobrowse/testing/site';
import { DeskProcess } from '../server/testing/process';
import { scratchFolder } from '../server/testing/setup';
import {
  silence,
  startReceiver,
  status,
} from '../server/webhooks/testing/receiver';
import { clinicWithRecord } from './support/installation';

test('an operator sets up an event webhook and learns that it fails, a kill loses no event, and a restore does not bring it back', async () => {
  const ca = join(scratchFolder(), 'ca.pem');
  writeFileSync(ca, testCertificate().cert);
  const desk = new DeskProcess({
    env: { WEBHOOK_INTRANET: '127.0.0.1', COBROWSE_CA_FILE: ca },
  });
  onTestFinished(() => desk.stop());
  const receiver = await startReceiver();
  const { agent, record } = await clinicWithRecord(desk);
  const set = ['org', 'set', 'clinic'];

  expect(
    await desk.attempt(...set, '--event-webhook', 'http://crm.example'),
  ).toMatchObject({ code: 1, stderr: expect.stringContaining('https://') });
  const [secret] = /whsec_\S+/.exec(
    await desk.run(...set, '--event-webhook', receiver.url),
  )!;

  receiver.answer = silence;
  await agent.must('PUT', `/callrecords/${record.sessionId}`, {
    outcome: 'escalated',
    notes: '',
  });
  await expect.poll(receiver.ids).toHaveLength(1);
  await desk.kill();

  // In place of waiting the half minute for which the dead node holds the event.
  const db = connectDatabase({ dataDir: desk.data, databaseUrl: null });
  await db
    .updateTable('webhooks')
    .set(eb => ({ dueAt: eb('dueAt', '-', 30_000) }))
    .execute();
  await db.destroy();

  receiver.answer = status(500);
  await desk.serve();
  await expect.poll(() => desk.output).toContain('the event webhook failed');
  expect(new Set(receiver.ids()).size).toBe(1);
  expect(receiver.verified(secret)[1]).toMatchObject({
    type: 'wrapup.saved',
    data: { sessionId: record.sessionId, outcome: 'escalated' },
  });

  desk.env.PUBLIC_URL = desk.url;
  const failure = '1 to be tried again, .* It answered with status 500';
  const [shown, checked] = await Promise.all([
    desk.run(...set),
    desk.attempt('check'),
  ]);
  expect(shown).toMatch(new RegExp(`Failed events +${failure}`));
  expect(checked.code).toBe(1);
  expect(checked.stdout).toMatch(
    new RegExp(`FAILED  Event webhook of clinic: ${failure}`),
  );
  expect(shown + desk.output).not.toContain(secret);

  const backup = join(desk.folder, 'backup');
  await desk.run('backup', backup);
  const none = /Event webhook +none$/m;
  expect(await desk.run(...set, '--no-event-webhook')).toMatch(none);
  await desk.kill();
  await desk.run('restore', backup);
  expect(await desk.run(...set)).toMatch(none);
});
