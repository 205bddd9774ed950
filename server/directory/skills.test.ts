import { afterEach, beforeEach, expect, it } from 'vitest';
import { periods } from '../../protocol/limits';
import { type TestAgent, TestServer } from '../testing/server';

let server: TestServer;
let sam: TestAgent;
beforeEach(async () => {
  server = await TestServer.start();
  sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
});
afterEach(() => server.stop());

const topics = async () =>
  (await server.client().must('GET', '/orgs/clinic/topics')).items.map(
    ({ name }: any) => name,
  );
const remove = async (name: string) =>
  sam.http('DELETE', `/skills/${await server.skillId(name)}`);
const refused = {
  status: 409,
  body: {
    code: 'skill_has_waiting',
    message: expect.stringContaining('waiting'),
  },
};

it('adds, renames, hides and deletes a skill, and its holders see each change', async () => {
  const { id } = await sam.must('POST', '/skills', {
    name: '  Lab   results ',
  });
  expect(await topics()).toEqual(['Lab results']);
  const ada = await server.availableAgent('Ada', {
    skills: { 'Lab results': 2 },
  });

  await server.act(sam, 'PUT', `/skills/${id}`, {
    name: 'LAB RESULTS',
    active: false,
  });
  expect(await topics()).toEqual([]);
  expect(ada.state.me!.skills).toEqual([
    { skillId: id, name: 'LAB RESULTS', level: 2 },
  ]);

  await sam.must('PUT', `/skills/${id}`, { name: 'Lab' });
  expect(await ada.must('GET', '/skills')).toEqual({
    items: [
      {
        id,
        orgId: server.org.id,
        name: 'Lab',
        active: false,
        colleaguesOnline: 0,
      },
    ],
    next: null,
  });

  await server.act(sam, 'DELETE', `/skills/${id}`);
  expect(ada.state.me!.skills).toEqual([]);
});

it('refuses a name that another skill has, in any case or spacing', async () => {
  await sam.must('POST', '/skills', { name: 'Été plans' });
  const { id } = await sam.must('POST', '/skills', { name: 'Other' });
  expect(
    (await sam.http('POST', '/skills', { name: 'ÉTÉ  PLANS' })).body.code,
  ).toBe('skill_exists');
  expect(
    (await sam.http('PUT', `/skills/${id}`, { name: 'été plans' })).body.code,
  ).toBe('skill_exists');
});

it('refuses to delete a skill while a call waits or rings, and still routes it when inactive', async () => {
  await server.caller('Carmen');
  expect(await remove('Billing')).toEqual(refused);

  await sam.must('PUT', `/skills/${await server.skillId('Billing')}`, {
    name: 'Billing',
    active: false,
  });
  const ada = await server.availableAgent('Ada');
  expect(await remove('Billing')).toEqual(refused);

  await server.accept(ada);
  expect((await remove('Billing')).status).toBe(204);
  await server.settle();
  expect(ada.state.seat!.session).toMatchObject({
    state: 'live',
    skillName: 'Billing',
  });
});

it('strands no transfer: its target cannot be deleted, and its origin is not needed', async () => {
  const { agent, session } = await server.liveCall();
  await server.availableAgent('Bo', { skills: { Claims: 3 } });
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Claims'),
    warm: true,
  });
  expect(await remove('Claims')).toEqual(refused);
  expect((await remove('Billing')).status).toBe(204);

  await server.advance(periods.transfer);
  expect(agent.state.seat!.session).toMatchObject({
    state: 'live',
    transfer: { state: 'expired' },
  });
  expect(
    await agent.must('GET', `/requests/${session.requestId}`),
  ).toMatchObject({ state: 'connected' });
});

it("counts each queue, and today's abandoned and expired calls", async () => {
  const leave = async (name: string) => {
    const customer = await server.caller(name);
    await server.act(customer, 'DELETE', `/requests/${customer.id}`);
  };
  await leave('Yesterday');
  await server.advance(1000);
  const since = server.clock.now();
  await leave('Today');
  await server.caller('Patient');
  await server.advance(periods.queueExpiry);
  await server.caller('Waiting');
  await server.availableAgent('Bo', { skills: { Claims: 3 } });

  expect((await sam.must('GET', `/queues?since=${since}`)).items).toMatchObject(
    [
      {
        name: 'Billing',
        waiting: 1,
        longestWaitingSince: server.clock.now(),
        abandoned: 1,
        expired: 1,
      },
      {
        name: 'Claims',
        waiting: 0,
        agentsAvailable: 1,
        abandoned: 0,
        expired: 0,
      },
    ],
  );
});

it("lets only the organisation's own supervisors change skills", async () => {
  const ada = await server.addAgent('Ada');
  const outsider = await server.addAgent('Eve', {
    role: 'supervisor',
    skills: {},
    org: await server.addOrg('bank'),
  });
  const path = `/skills/${await server.skillId('Billing')}`;
  const body = { name: 'Taken' };

  expect((await ada.http('POST', '/skills', body)).status).toBe(403);
  expect((await ada.http('PUT', path, body)).status).toBe(403);
  expect((await ada.http('DELETE', path)).status).toBe(403);
  expect((await ada.http('GET', '/queues')).status).toBe(403);
  expect((await outsider.http('PUT', path, body)).status).toBe(404);
  expect((await outsider.http('DELETE', path)).status).toBe(404);
  expect((await outsider.must('GET', '/skills')).items).toEqual([]);
  expect((await outsider.must('GET', '/queues')).items).toEqual([]);
});
