import { expect, test } from 'vitest';
import { updateRow } from '../base/db/rows';
import { queueWebhook } from '../delivery/outbox';
import { carmen, issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';
import { startReceiver, status } from './testing/receiver';
import { askForCallBack, stored, subscribed, tick } from './testing/subscribed';

test("a finished call and each change to its wrap-up arrive signed, with the customer's reference", async () => {
  const { server, receiver } = await subscribed();
  const agent = await server.availableAgent('Ada');
  const skillId = await server.skillId('Billing');
  await openLink(server, await issueLink(server, { skillId }));
  const { id } = await server.accept(agent);
  const startedAt = server.clock.now();
  await server.advance(3000);
  await server.act(agent, 'POST', `/sessions/${id}/leave`);
  await tick(server);

  const customer = { id: expect.any(String), reference: carmen.reference };
  expect(receiver.events()).toEqual([
    {
      type: 'call.ended',
      timestamp: new Date(startedAt + 3000).toISOString(),
      organisation: 'clinic',
      data: {
        sessionId: id,
        customer,
        partyName: carmen.name,
        direction: 'inbound',
        skillName: 'Billing',
        startedAt,
        endedAt: startedAt + 3000,
        answered: true,
        dropped: false,
        agents: [{ id: agent.id, name: 'Ada', durationSec: 3 }],
        followUpId: null,
      },
    },
  ]);

  const wrapUp = { outcome: 'resolved', notes: 'دفع ✓' };
  const saved = await agent.must('PUT', `/callrecords/${id}`, wrapUp);
  await agent.must('PUT', `/callrecords/${id}`, wrapUp);
  await tick(server);
  const emptied = await agent.must('DELETE', `/callrecords/${id}/notes`);
  await tick(server);
  expect(receiver.events().slice(1)).toMatchObject([
    { type: 'wrapup.saved', data: { ...saved, ...wrapUp, customer } },
    { type: 'wrapup.saved', data: { ...emptied, notes: '', customer } },
  ]);
});

test('a call-back arrives once, again if its address changes, and is named by the call that is placed for it', async () => {
  const { server, receiver } = await subscribed();
  const agent = await server.availableAgent('Ada');
  const { code: link } = await issueLink(server);
  for (const callAddress of ['a@x.example', 'a@x.example', 'b@x.example']) {
    await askForCallBack(server, {
      link,
      callAddress,
      customerName: undefined,
    });
    await tick(server);
  }
  const followUpId = (await agent.must('GET', '/followups')).items[0].id;
  await agent.must('POST', '/calls/outbound', { followUpId });
  await tick(server, [], { ms: 45_000 });

  const customer = { reference: carmen.reference };
  const asked = { followUpId, customer, skillName: 'Billing' };
  expect(receiver.events().map(({ type, data }) => [type, data])).toMatchObject(
    [
      ['callback.requested', { ...asked, callAddress: 'a@x.example' }],
      ['callback.requested', { ...asked, callAddress: 'b@x.example' }],
      ['call.ended', { followUpId, customer, answered: false, dropped: false }],
    ],
  );
});

test('events that were waiting hold nothing of a person who has been erased since', async () => {
  const { server, receiver } = await subscribed();
  receiver.answer = status(503);
  const boss = await server.addAgent('Sue', { role: 'supervisor' });
  const agent = await server.availableAgent('Ada');
  const link = await issueLink(server, {
    skillId: await server.skillId('Billing'),
  });
  await openLink(server, link);
  const { id } = await server.accept(agent);
  await server.act(agent, 'POST', `/sessions/${id}/leave`);
  await agent.must('PUT', `/callrecords/${id}`, {
    outcome: 'resolved',
    notes: 'Biopsy',
  });
  await askForCallBack(server, {
    link: link.code,
    customerName: undefined,
    callAddress: 'carmen@x.example',
  });
  await tick(server, Array(3).fill({ failures: 1 }));
  const personal = /carmen|P-1042|Biopsy/i;
  expect(JSON.stringify(receiver.events())).toMatch(personal);
  expect(JSON.stringify(await stored(server))).not.toMatch(personal);

  const { customer } = receiver.events()[0].data;
  await server.act(boss, 'DELETE', `/customers/${customer.id}`);
  receiver.answer = status(200);
  await tick(server, [], { ms: 5000 });
  const later = receiver.events().slice(3);
  expect(later.map(({ type }) => type).sort()).toEqual([
    'call.ended',
    'wrapup.saved',
  ]);
  expect(JSON.stringify(later)).not.toMatch(personal);
});

test('a command that fails leaves no event', async () => {
  const { server } = await subscribed();
  const failing = server.app.context.desk.run(server.org.id, async change => {
    await queueWebhook(change, 'call.ended', 'some id');
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect(await stored(server)).toEqual([]);
});

test('the webhook for links is sent no event, and none is stored for it', async () => {
  const server = await startServer();
  const gateway = await startReceiver();
  await updateRow(server.db, 'organisations', server.org.id, {
    webhookUrl: gateway.url,
    webhookSecret: 'secret',
  });
  const { agent, session } = await server.liveCall();
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  await askForCallBack(server);
  expect(await stored(server)).toEqual([]);
  expect(gateway.site.connections()).toBe(0);
});
