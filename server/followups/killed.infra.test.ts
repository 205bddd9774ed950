import { expect, onTestFinished, test } from 'vitest';
import { DeskProcess } from '../testing/process';
import { codeOf, listOf, NUMBER } from './testing/followUps';

test('a call-back becomes a call and a follow-up, though the server is killed after each step', async () => {
  const desk = new DeskProcess();
  onTestFinished(() => desk.stop());
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  await desk.serve();
  const ada = await desk.addAgent('Ada', 'clinic', '--skill', 'Billing:5');
  const anyone = desk.client();
  const { items: topics } = await anyone.must('GET', '/orgs/clinic/topics');

  async function thenKill(client, method: string, path: string, body?) {
    const reply = await client.must(method, path, body);
    await desk.kill();
    await desk.serve();
    return reply;
  }

  await thenKill(anyone, 'POST', '/orgs/clinic/callbacks', {
    customerName: 'Carmen',
    skillId: topics[0].id,
    callAddress: NUMBER,
  });
  const [{ id: followUpId }] = await listOf(ada);
  const session = await thenKill(ada, 'POST', '/calls/outbound', {
    followUpId,
  });
  await thenKill(anyone, 'POST', '/invitations/redeem', {
    code: codeOf(session),
  });
  await thenKill(ada, 'POST', `/sessions/${session.id}/leave`);
  const dueAt = Date.now() + 86_400_000;
  const wrapUp = { outcome: 'followup', notes: 'Check the refund.' };
  await thenKill(ada, 'PUT', `/callrecords/${session.id}`, {
    ...wrapUp,
    followUp: { dueAt },
  });

  expect(await ada.must('GET', `/callrecords/${session.id}`)).toMatchObject(
    wrapUp,
  );
  expect(await listOf(ada)).toMatchObject([
    { name: 'Carmen', callAddress: NUMBER, dueAt },
  ]);
});
