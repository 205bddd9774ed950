import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const codeOf = ({ link }) => ({
  code: new URL(link).hash.replace('#invite=', ''),
});

async function callWithInvite() {
  const server = await startServer();
  const call = await server.liveCall();
  const path = `/sessions/${call.session.id}`;
  const invite = body => server.act(call.agent, 'POST', `${path}/invite`, body);
  const states = () =>
    call.agent.state.seat!.session.invitations.map(({ state }) => state);
  return { server, ...call, path, invite, states };
}

test('a colleague sees who asks and for whom, and each agent wraps up their own part', async () => {
  const { server, agent, customer, path, invite } = await callWithInvite();
  const ben = await server.availableAgent('Ben');
  await server.advance(10 * SECOND);
  expect(await invite({ agentId: ben.id })).toEqual(
    await invite({ agentId: ben.id }),
  );
  expect(ben.state.offer).toMatchObject({
    kind: 'invitation',
    fromName: 'Ada',
    customerName: 'Carmen',
    room: { place: 'ringing' },
  });

  await server.accept(ben);
  expect(
    customer.received('participant.joined').at(-1).participant.displayName,
  ).toBe('Ben');
  await server.advance(5 * SECOND);
  await server.act(ben, 'POST', `${path}/leave`);
  expect(ben.state.me?.wrapUp?.durationSec).toBe(5);
  expect(agent.state.seat?.session.participants).toHaveLength(2);
});

test("declined, expired and cancelled invitations free their seats and are nobody's miss", async () => {
  const { server, agent, path, invite, states } = await callWithInvite();
  const ben = await server.availableAgent('Ben');
  await invite({ agentId: ben.id });
  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  await invite({ agentId: ben.id });
  await server.advance(30 * SECOND);
  const { id } = await invite({ agentId: ben.id });
  await server.act(agent, 'DELETE', `${path}/invitations/${id}`);

  expect(states()).toEqual(['declined', 'expired', 'cancelled']);
  expect(agent.state.seat?.session.seatsTaken).toBe(2);
  expect([ben.state.offer, (await ben.must('GET', '/me')).missedInRow]).toEqual(
    [null, 0],
  );
});

test('a link admits one person, survives a preview, lasts 10 minutes and is shown to agents alone', async () => {
  const { server, customer, invite } = await callWithInvite();
  const [used, late] = [
    codeOf(await invite({ name: 'Ines' })),
    codeOf(await invite({ name: 'Late' })),
  ];
  const anyone = server.client();
  expect(JSON.stringify(customer.events)).not.toContain(used.code);

  await server.advance(600 * SECOND - 1);
  expect(await anyone.must('POST', '/invitations/preview', used)).toEqual({
    organisationName: 'Riverside Clinic',
    inviterName: 'Ada',
    displayName: 'Ines',
  });
  const replies = await Promise.all(
    [1, 2].map(() => anyone.http('POST', '/invitations/redeem', used)),
  );
  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    'link_used',
    undefined,
  ]);

  await server.advance(1);
  expect(
    (await anyone.http('POST', '/invitations/redeem', late)).body.code,
  ).toBe('link_expired');
  expect(
    (await anyone.http('POST', '/invitations/redeem', { code: 'x'.repeat(32) }))
      .body.code,
  ).toBe('link_unknown');
});

test('racing invitations never make a seventh seat', async () => {
  const { server, agent, path } = await callWithInvite();
  const replies = await Promise.all(
    [...'ABCDEFG'].map(name => agent.http('POST', `${path}/invite`, { name })),
  );
  await server.settle();

  expect(replies.filter(({ status }) => status === 201)).toHaveLength(4);
  expect(
    replies.filter(({ body }) => body.code === 'session_full'),
  ).toHaveLength(3);
  expect(agent.state.seat?.session.seatsTaken).toBe(6);
});

test('a removed guest hears nothing more and cannot return; a customer cannot be removed', async () => {
  const { server, agent, customer, session, path, invite } =
    await callWithInvite();
  const guest = await server.guest(agent, 'Relative');
  await server.act(agent, 'DELETE', `${path}/participants/${guest.id}`);
  await server.disconnect(guest);
  await guest.connect();
  guest.events = [];

  await invite({ name: 'Someone else' });
  await agent.ask('signal', { room: session.id, to: guest.id, data: {} });
  await server.settle();
  expect(guest.events).toEqual([]);
  expect(guest.state).toMatchObject({
    seat: null,
    visit: { ending: 'removed', canReconnect: false },
  });
  expect(
    await guest.ask('signal', { room: session.id, to: customer.id, data: {} }),
  ).toMatchObject({ ok: false });
  expect(
    (await agent.http('DELETE', `${path}/participants/${customer.id}`)).body
      .code,
  ).toBe('cannot_remove');
});

test('when the call ends, nobody is left ringing and no link works', async () => {
  const { server, customer, invite } = await callWithInvite();
  const ben = await server.availableAgent('Ben');
  await invite({ agentId: ben.id });
  const link = codeOf(await invite({ name: 'Ines' }));
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  expect(ben.state.offer).toBeNull();
  expect(
    (await server.client().http('POST', '/invitations/redeem', link)).body.code,
  ).toBe('link_call_ended');
});

test('only an Available colleague of the same organisation can be invited', async () => {
  const { server, agent, path } = await callWithInvite();
  const offline = await server.addAgent('Ben');
  const outsider = await server.availableAgent('Otto', {
    org: await server.addOrg('bank'),
  });
  const refusalFor = async ({ id }) =>
    (await agent.http('POST', `${path}/invite`, { agentId: id })).body.code;

  expect(await Promise.all([offline, outsider, agent].map(refusalFor))).toEqual(
    ['agent_unavailable', 'not_found', 'target_is_self'],
  );
});

test('a repeated invitation takes one seat, and a namesake elsewhere another', async () => {
  const { agent, invite } = await callWithInvite();
  const first = await invite({ name: 'Ines', callAddress: 'ines@example.com' });
  expect(
    await invite({ name: ' INES', callAddress: 'Ines@Example.com ' }),
  ).toEqual(first);
  expect(agent.state.seat!.session.seatsTaken).toBe(3);

  await invite({ name: 'Ines' });
  await invite({ name: 'Ines' });
  expect(agent.state.seat!.session.seatsTaken).toBe(4);
});

test('a cancelled link says so', async () => {
  const { server, agent, path, invite } = await callWithInvite();
  const invitation = await invite({ name: 'Ines' });
  await agent.must('DELETE', `${path}/invitations/${invitation.id}`);
  const reply = await server
    .client()
    .http('POST', '/invitations/preview', codeOf(invitation));
  expect(reply).toMatchObject({
    status: 410,
    body: { code: 'link_cancelled' },
  });
});

test('a link is not stored, and is never shown wrongly once its salt is lost', async () => {
  const { server, agent, invite } = await callWithInvite();
  const invitation = await invite({ name: 'Ines' });
  const { code } = codeOf(invitation);
  const rows = await server.db.selectFrom('invitations').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(code);
  await server.disconnect(agent);
  await agent.connect();
  expect(agent.state.seat!.session.invitations[0].link).toBe(invitation.link);

  await server.app.context.salt.shareThrough(
    { setnx() {}, get: () => 'another' } as any,
    'salt',
  );
  await server.disconnect(agent);
  await agent.connect();
  expect(agent.state.seat!.session.invitations[0].link).toBeNull();
  await server.client().must('POST', '/invitations/redeem', { code });
});
