import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { scratchFolder, startServer } from '../testing/setup';
import { issueLink, openLink } from './testing/links';

const MINUTE = 60_000;

/** Ada is named, though the skill would ring Ben first. */
async function book(options = {}) {
  const server = await startServer(options);
  const ada = await server.availableAgent('Ada', {
    skills: { Billing: 1, Loans: 1 },
  });
  const ben = await server.availableAgent('Ben', { skills: { Billing: 5 } });
  const startsAt = server.clock.now() + 20 * MINUTE;
  const link = await issueLink(server, {
    skillId: await server.skillId('Billing'),
    agentId: ada.id,
    startsAt: new Date(startsAt).toISOString(),
  });
  const coming = async (agent = ada) =>
    (await agent.must('GET', '/appointments')).items;
  const until = (at: number) => server.advance(at - server.clock.now());
  const rung = () =>
    [ada, ben].flatMap(({ state }) =>
      state.offer ? [state.me!.displayName] : [],
    );
  return { server, ada, ben, link, startsAt, coming, until, rung };
}

test('an early customer waits outside the queue, and the named agent is rung at the time', async () => {
  const { server, ada, ben, link, startsAt, coming, until, rung } =
    await book();
  expect(await coming()).toMatchObject([{ startsAt, checkedIn: false }]);
  expect(await coming(ben)).toEqual([]);
  const customer = await openLink(server, link);
  await until(startsAt - 1000);

  expect(customer.state.visit).toMatchObject({ waiting: true, startsAt });
  expect(await coming()).toMatchObject([{ checkedIn: true }]);
  expect((await ada.must('GET', '/queue')).items).toEqual([]);
  expect(rung()).toEqual([]);

  await until(startsAt);
  expect(rung()).toEqual(['Ada']);
  expect(ada.state.offer!.verified!.appointmentAt).toBe(startsAt);
  expect(customer.state.visit!.startsAt).toBeUndefined();
  expect(await coming()).toEqual([]);
  expect(ada.received('appointments.changed')).toHaveLength(3);
});

test.each(['away', 'busy', 'offline'])(
  'the skill takes it at once if the agent chose %s',
  async status => {
    const { server, ada, link, startsAt, until, rung } = await book();
    await server.act(ada, 'PUT', '/agents/me/status', { status });
    await openLink(server, link);
    await until(startsAt);
    expect(rung()).toEqual(['Ben']);
  },
);

test.each(['declines', 'lets it ring'])(
  'the skill takes it if the agent %s',
  async how => {
    const { server, ada, link, startsAt, until, rung } = await book();
    await until(startsAt);
    await openLink(server, link);
    const { id, expiresAt } = ada.state.offer!;
    await (how === 'declines'
      ? server.act(ada, 'POST', `/offers/${id}/decline`)
      : until(expiresAt));
    expect(rung()).toEqual(['Ben']);
  },
);

test.each([
  ['Ada', periods.namedAgent - 1000],
  ['Ben', periods.namedAgent],
])(
  '%s is rung if the named agent is in another call for %i ms more',
  async (name, ms) => {
    const { server, ada, link, startsAt, until, rung } = await book();
    await server.caller('Lou', { skill: 'Loans' });
    const { id } = await server.accept(ada);
    await server.caller('Earlier', { skill: 'Loans' });
    await server.db
      .updateTable('stays')
      .set({ expiresAt: startsAt + 10 * MINUTE })
      .where('state', '=', 'waiting')
      .execute();
    await openLink(server, link);
    await until(startsAt);
    await until(startsAt + ms);
    if (name === 'Ada') {
      expect(rung()).toEqual([]);
      await ada.must('POST', `/sessions/${id}/leave`);
      await server.act(ada, 'PUT', `/callrecords/${id}`, {
        outcome: 'resolved',
        notes: '',
      });
      expect(ada.state.offer!.customerName).toBe('Carmen Ruiz');
    }
    expect(rung()).toEqual([name]);
  },
);

test.each(['leaves', 'closes the page'])(
  'nobody is rung for an early customer who %s, and they can come back',
  async how => {
    const { server, link, startsAt, coming, until, rung } = await book();
    const customer = await openLink(server, link);
    await (how === 'leaves'
      ? server.act(customer, 'DELETE', `/requests/${customer.id}`)
      : server.disconnect(customer));
    await server.advance(periods.queuePlaceGrace);
    await until(startsAt);

    expect(await coming()).toMatchObject([{ checkedIn: false }]);
    expect(await server.db.selectFrom('stays').select('id').execute()).toEqual(
      [],
    );
    await openLink(server, link);
    expect(rung()).toEqual(['Ada']);
  },
);

test("an outage does not move an appointment's time", async () => {
  const { server, ada, link, startsAt, until, rung } = await book({
    dataDir: scratchFolder(),
  });
  const customer = await openLink(server, link);
  await server.restart(() => server.clock.advance(10 * MINUTE));
  await Promise.all([ada.connect(), customer.connect()]);
  await until(startsAt);
  expect(rung()).toEqual(['Ada']);
});

test('a named agent counts as online for the call, whatever their skills', async () => {
  const server = await startServer();
  const { agent } = await server.liveCall();
  await server.addAgent('Ben', { skills: { Loans: 3 } });
  const link = await issueLink(server, {
    skillId: await server.skillId('Loans'),
    agentId: agent.id,
  });
  const customer = await openLink(server, link);
  async function isTold(): Promise<boolean> {
    await server.advance(2000);
    return customer.received('queue.place').at(-1).agentsOnline;
  }

  expect(await isTold()).toBe(true);
  await server.disconnect(agent);
  expect(await isTold()).toBe(false);
});
