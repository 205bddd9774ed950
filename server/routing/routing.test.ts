import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const setStatus = (server, agent, status) =>
  server.act(agent, 'PUT', '/agents/me/status', { status });
const decline = (server, agent) =>
  server.act(agent, 'POST', `/offers/${agent.state.offer.id}/decline`);
const lastWithdrawal = agent =>
  agent.received('offer.withdrawn').at(-1)?.reason;

test('the highest level is rung, and nobody without the skill', async () => {
  const server = await startServer();
  const a = await server.availableAgent('A', { skills: { Billing: 3 } });
  const other = await server.availableAgent('Other', { skills: { Loans: 5 } });
  const b = await server.availableAgent('B', { skills: { Billing: 5 } });
  const customer = await server.caller('Carmen');

  expect(b.state.offer).toMatchObject({
    kind: 'call',
    requestId: customer.id,
    customerName: 'Carmen',
    skillName: 'Billing',
    channel: 'web',
    expiresAt: server.clock.now() + 20 * SECOND,
  });
  expect([a.received('offer'), other.received('offer')]).toEqual([[], []]);
});

test('among equals the longest idle is rung, and repeating Available costs no idle time', async () => {
  const server = await startServer();
  const first = await server.availableAgent('First');
  await server.advance(SECOND);
  const second = await server.availableAgent('Second');
  await server.advance(SECOND);
  await setStatus(server, first, 'available');
  await server.caller('Carmen');

  expect([first.state.offer?.customerName, second.state.offer]).toEqual([
    'Carmen',
    null,
  ]);
});

test('higher priority goes first, then first in, and each caller is told their place', async () => {
  const server = await startServer();
  const by = await server.addAgent('Sam', { role: 'supervisor' });
  const callers = [
    await server.caller('One'),
    await server.caller('Two'),
    await server.caller('Urgent', { priority: 4, by }),
  ];
  await server.advance(0);

  const { items } = await by.must('GET', '/queue');
  expect(items.map(item => item.customerName)).toEqual([
    'Urgent',
    'One',
    'Two',
  ]);
  expect(callers.map(caller => caller.received('queue.place').at(-1))).toEqual(
    [2, 3, 1].map(position => ({ position, agentsOnline: false })),
  );

  const firstPage = await by.must('GET', '/queue?limit=2');
  const secondPage = await by.must(
    'GET',
    `/queue?limit=2&cursor=${firstPage.next}`,
  );
  expect(secondPage).toMatchObject({
    items: [{ customerName: 'Two' }],
    next: null,
  });

  const rung = [];
  for (const name of ['A', 'B', 'C']) {
    rung.push((await server.availableAgent(name)).state.offer?.customerName);
  }
  expect(rung).toEqual(['Urgent', 'One', 'Two']);
});

test('an expired offer rings the best agent again, and the second miss means Away', async () => {
  const server = await startServer();
  const best = await server.availableAgent('Best', { skills: { Billing: 5 } });
  const next = await server.availableAgent('Next');
  await server.caller('Carmen');

  await server.advance(20 * SECOND - 1);
  expect(best.received('offer')).toHaveLength(1);
  await server.advance(1);
  expect(best.received('offer')).toHaveLength(2);
  expect(best.state.me).toMatchObject({ status: 'available', missedInRow: 1 });

  await server.advance(20 * SECOND);
  expect(best.state).toMatchObject({
    offer: null,
    me: { status: 'away', statusReason: 'missed_offers' },
  });
  expect(next.state.offer?.customerName).toBe('Carmen');

  await setStatus(server, best, 'available');
  expect(best.state.me).toMatchObject({ statusReason: null, missedInRow: 0 });
});

test('a declined call goes straight to someone who has not declined it', async () => {
  const server = await startServer();
  const best = await server.availableAgent('Best', { skills: { Billing: 5 } });
  const next = await server.availableAgent('Next');
  await server.caller('Carmen');
  await decline(server, best);

  expect([best.state.offer, next.state.offer?.customerName]).toEqual([
    null,
    'Carmen',
  ]);
  expect(best.state.me?.missedInRow).toBe(1);
});

test('the only agent declines and is rung again after 5 s, and accepting clears the miss', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.caller('Carmen');
  await decline(server, agent);

  await server.advance(5 * SECOND - 1);
  expect(agent.state.offer).toBeNull();
  await server.advance(1);
  await server.accept(agent);
  expect(agent.state.me).toMatchObject({ status: 'busy', missedInRow: 0 });
});

test('a request expires after 15 minutes, even while it rings', async () => {
  const server = await startServer();
  const customer = await server.caller('Carmen');
  await server.advance(15 * MINUTE - SECOND);
  const agent = await server.availableAgent('Ada');
  expect(customer.state.visit).toMatchObject({ waiting: true, ending: null });

  await server.advance(SECOND);
  expect(customer.state.visit).toMatchObject({
    waiting: false,
    ringing: null,
    ending: 'expired',
  });
  expect(agent.state).toMatchObject({ offer: null, me: { missedInRow: 0 } });
  expect((await agent.must('GET', `/requests/${customer.id}`)).state).toBe(
    'expired',
  );
});

test('a caller who leaves withdraws the offer, at no cost to the agent', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  const { id } = agent.state.offer!;
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  expect(lastWithdrawal(agent)).toBe('caller_left');
  expect(await agent.http('POST', `/offers/${id}/accept`)).toEqual({
    status: 409,
    body: { code: 'caller_left', message: 'Caller left' },
  });
  expect(await agent.must('GET', '/me')).toMatchObject({
    status: 'available',
    missedInRow: 0,
  });
  expect((await agent.must('GET', `/requests/${customer.id}`)).state).toBe(
    'abandoned',
  );
});

test('two accepts at once make one session, and an accept at the deadline loses', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.caller('Carmen');
  const stale = agent.state.offer!.id;
  const [late] = await Promise.all([
    agent.http('POST', `/offers/${stale}/accept`),
    server.advance(20 * SECOND),
  ]);
  expect(late).toMatchObject({ status: 409, body: { code: 'offer_expired' } });

  const path = `/offers/${agent.state.offer!.id}/accept`;
  const [one, two] = await Promise.all([
    agent.must('POST', path),
    agent.must('POST', path),
  ]);
  expect(one).toEqual(two);
  expect(await server.db.selectFrom('sessions').select('id').execute()).toEqual(
    [{ id: one.id }],
  );
  expect(
    (await agent.http('POST', path.replace('accept', 'decline'))).body.code,
  ).toBe('offer_accepted');
});

test('an unacknowledged offer moves on after 3 s without a miss, until the app answers', async () => {
  const server = await startServer();
  const frozen = await server.availableAgent('Frozen', {
    skills: { Billing: 5 },
  });
  const next = await server.availableAgent('Next');
  frozen.acknowledges = false;
  await server.caller('One');
  await server.advance(3 * SECOND);
  expect(next.state.offer?.customerName).toBe('One');

  await server.caller('Two');
  expect(frozen.state).toMatchObject({
    offer: null,
    me: { status: 'available', missedInRow: 0 },
  });

  frozen.acknowledges = true;
  frozen.sendWithheldAcks();
  await server.settle();
  expect(frozen.state.offer?.customerName).toBe('Two');
});

test('an agent with no socket is not rung, and is rung on coming back', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.disconnect(agent);
  const customer = await server.caller('Carmen');
  expect(customer.state.visit?.ringing).toBeNull();

  await agent.connect();
  await server.settle();
  expect(agent.state.offer?.customerName).toBe('Carmen');
});

test('a caller whose connection drops keeps their place for 3 minutes, and is not offered meanwhile', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  await server.disconnect(customer);
  expect(agent.state.offer).toBeNull();

  await server.advance(3 * MINUTE - 1);
  await customer.connect();
  await server.settle();
  expect(agent.state.offer?.requestId).toBe(customer.id);

  await server.disconnect(customer);
  await server.advance(3 * MINUTE);
  await customer.connect();
  expect(customer.state.visit).toMatchObject({
    waiting: false,
    ending: 'place_lost',
  });
});

test('going Away while it rings passes the call on', async () => {
  const server = await startServer();
  const best = await server.availableAgent('Best', { skills: { Billing: 5 } });
  const next = await server.availableAgent('Next');
  await server.caller('Carmen');
  await setStatus(server, best, 'away');

  expect(best.state).toMatchObject({
    offer: null,
    me: { missedInRow: 0, statusReason: null },
  });
  expect(next.state.offer?.customerName).toBe('Carmen');
});

test('a long queue for one skill does not hide a call for another', async () => {
  const server = await startServer();
  const skillId = await server.skillId('Billing');
  for (let index = 0; index < 12; index += 1) {
    await server.client().must('POST', '/orgs/clinic/requests', {
      skillId,
      customerName: `Caller ${index}`,
      channel: 'web',
    });
  }
  await server.caller('Last', { skill: 'Loans' });
  const agent = await server.availableAgent('Ada', { skills: { Loans: 1 } });
  expect(agent.state.offer?.customerName).toBe('Last');
});

test('queue counts are coalesced, and stay inside the organisation', async () => {
  const server = await startServer();
  const agent = await (await server.addAgent('Ada')).connect();
  const outsider = await server.availableAgent('Otto', {
    org: await server.addOrg('bank'),
  });
  await server.caller('One');
  await server.caller('Two');
  await server.advance(0);

  expect(agent.received('queue.counts')).toMatchObject([
    { skills: [{ name: 'Billing', waiting: 2, agentsOnline: 0 }] },
  ]);
  expect(outsider.received('queue.counts')).toMatchObject([
    { skills: [{ waiting: 0, agentsAvailable: 1 }] },
  ]);
  expect(outsider.state.offer).toBeNull();
});
