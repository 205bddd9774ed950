import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import {
  askForCallBack,
  callFollowUp,
  codeOf,
  eventsOf,
  listOf,
  NUMBER,
} from '../followups/testing/followUps';
import { issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';

const ask = (customer, callAddress = NUMBER) =>
  customer.http('POST', `/requests/${customer.id}/callback`, { callAddress });

test('a caller who asks for a call-back leaves the queue, and has not abandoned', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const carmen = await server.caller('Carmen');
  await server.advance(4000);

  expect((await ask(carmen, '7946 0958')).body.code).toBe(
    'number_needs_country',
  );
  expect(ada.state.offer).not.toBeNull();
  expect([(await ask(carmen)).status, (await ask(carmen)).status]).toEqual([
    204, 204,
  ]);
  await server.settle();
  expect(ada.state).toMatchObject({ offer: null, me: { missedInRow: 0 } });
  expect(carmen.state.visit!.ending).toBe('callback');
  expect((await ada.must('GET', `/requests/${carmen.id}`)).state).toBe(
    'callback',
  );
  expect(await listOf(ada)).toMatchObject([
    {
      name: 'Carmen',
      callAddress: NUMBER,
      dueAt: server.clock.now(),
      verified: false,
    },
  ]);
  expect(await eventsOf(server, /abandoned|deferred|callback/)).toMatchObject([
    { kind: 'deferred', lastedMs: 4000 },
    { kind: 'callback_asked', requestId: carmen.id },
  ]);
});

test('it can be asked for after a wait ran out, but not in a call or after one', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const late = await server.caller('Late');
  await server.advance(periods.queueExpiry);

  expect((await ask(customer)).body.code).toBe('already_answered');
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  expect((await ask(customer)).body.code).toBe('not_waiting');
  await ask(late);
  expect(await listOf(agent)).toMatchObject([{ name: 'Late' }]);
});

test('someone who waits for a transfer is called back by the new skill', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const ben = await server.availableAgent('Ben', { skills: { Loans: 3 } });
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Loans'),
    warm: false,
  });
  await ask(customer);
  await server.settle();

  expect(customer.state).toMatchObject({
    seat: null,
    visit: { ending: 'callback' },
  });
  expect(await listOf(ben)).toMatchObject([{ ownerName: 'Loans' }]);
});

test('someone who is early for an appointment is called back at its time', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const startsAt = server.clock.now() + 60_000;
  const link = await issueLink(server, { startsAt, agentId: ada.id });
  const carmen = await openLink(server, link);

  expect((await ask(carmen)).status).toBe(204);
  await server.advance(60_000);
  expect(carmen.state.visit!.ending).toBe('callback');
  expect(ada.state.offer).toBeNull();
  expect(await listOf(ada)).toMatchObject([
    { name: 'Carmen Ruiz', dueAt: startsAt, verified: true },
  ]);
});

test('asking twice outside the queue makes one, and a link works for its own organisation', async () => {
  const server = await startServer();
  const ada = await server.addAgent('Ada');
  const link = await issueLink(server);
  const byLink = (slug: string, callAddress: string) =>
    server.client().http('POST', `/orgs/${slug}/callbacks`, {
      link: link.code,
      callAddress,
    });
  await askForCallBack(server, 'Wanda');
  await askForCallBack(server, 'Wanda');
  await server.advance(1);
  await byLink('clinic', NUMBER);
  await byLink('clinic', 'carmen@example.com');
  await server.addOrg('bank');

  expect((await byLink('bank', NUMBER)).body.code).toBe('link_unknown');
  expect(await listOf(ada)).toMatchObject([
    { name: 'Wanda' },
    { name: 'Carmen Ruiz', callAddress: 'carmen@example.com' },
  ]);
});

test('one network address cannot fill the list', async () => {
  const server = await startServer({ waitingPerAddress: 2 });
  const skillId = await server.skillId('Billing');
  const statuses: number[] = [];
  for (const customerName of ['One', 'Two', 'Three']) {
    const { statusCode } = await server.app.api.inject({
      method: 'POST',
      url: '/orgs/clinic/callbacks',
      headers: { 'x-forwarded-for': '203.0.113.7' },
      body: { customerName, skillId, callAddress: NUMBER },
    });
    statuses.push(statusCode);
  }
  expect(statuses).toEqual([204, 204, 429]);
});

test('a call that rang out is returned to its agent, once, and that closes its follow-up', async () => {
  const server = await startServer();
  await server.availableAgent('Ben', { skills: { Billing: 5 } });
  const ada = await server.availableAgent('Ada');
  await askForCallBack(server);
  const [followUp] = await listOf(ada);
  const post = (path: string, session) =>
    server
      .client()
      .http('POST', `/invitations/${path}`, { code: codeOf(session) });
  const cancelled = await callFollowUp(server, ada, followUp);
  await server.act(ada, 'POST', `/sessions/${cancelled.id}/leave`);
  const missed = await callFollowUp(server, ada, followUp);

  expect((await post('return', missed)).status).toBe(410);
  await server.advance(periods.dialling);
  expect((await post('return', cancelled)).status).toBe(410);
  expect((await post('missed', missed)).body).toEqual({
    organisationName: 'Riverside Clinic',
    inviterName: 'Ada',
    displayName: 'Carmen',
  });
  const { id, token } = (await post('return', missed)).body;
  await server.client(id, token).connect();
  await server.settle();
  expect(await listOf(ada)).toHaveLength(1);
  const session = await server.accept(ada);
  expect(await listOf(ada)).toEqual([]);
  expect(await eventsOf(server, /reached/)).toMatchObject([
    { sessionId: session.id },
  ]);

  await server.act(ada, 'POST', `/sessions/${session.id}/leave`);
  expect((await post('return', missed)).body.code).toBe('link_used');
  expect(await ada.must('GET', `/callrecords/${session.id}/followup`)).toEqual({
    booked: null,
    callAddress: NUMBER,
  });
  await server.advance(periods.returnCall);
  expect((await post('missed', missed)).body.code).toBe('link_expired');
});
