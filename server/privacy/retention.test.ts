import { expect, test } from 'vitest';
import { askForCallBack, listOf, NUMBER } from '../followups/testing/followUps';
import { issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';
import {
  DAY_MS,
  find,
  MARK,
  markedCustomer,
  placesOf,
  wrapUp,
} from './testing/traces';

const PATH = '/organisation/retention';

test('nothing goes until a period is set, and then all that is older does', async () => {
  const server = await startServer();
  const { boss } = await markedCustomer(server);
  const gaveUp = await server.caller(MARK, { skill: 'Loans' });
  await server.act(gaveUp, 'DELETE', `/requests/${gaveUp.id}`);
  const bank = await server.addOrg('bank');
  const theirs = await server.liveCall({
    org: bank,
    customerName: 'Elsewhere',
  });
  await wrapUp(server, theirs.agent, {});
  await server.advance(100 * DAY_MS);
  const kept = await placesOf(server);
  expect(kept).toContain('chatMessages.text');
  expect(await boss.must('GET', PATH)).toEqual({ days: null });
  expect(await boss.must('GET', `${PATH}/preview?days=99`)).toEqual({
    before: server.clock.now() - 99 * DAY_MS,
    calls: 2,
  });

  await boss.must('PUT', PATH, { days: 101 });
  await server.advance(60_000);
  expect(await placesOf(server)).toEqual(kept);

  await boss.must('PUT', PATH, { days: 30 });
  await server.advance(60_000);
  expect(await placesOf(server)).toEqual([]);
  expect(await find(boss, '')).toEqual([]);
  expect((await boss.must('GET', '/calls')).items).toHaveLength(3);
  expect(await placesOf(server, 'elsewhere')).toContain(
    'callRecords.partyName',
  );
  expect((await boss.must('GET', '/audit')).items[0]).toMatchObject({
    action: 'organisation.changed',
    changes: { retentionDays: 30 },
  });
  expect(JSON.stringify(await boss.must('GET', '/orgs/clinic'))).not.toMatch(
    /days/i,
  );
});

test('an open follow-up keeps its person whole, until the period has passed since the call', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  await boss.must('PUT', PATH, { days: 1 });
  const { agent } = await server.liveCall({ customerName: MARK });
  await wrapUp(server, agent, { outcome: 'followup', notes: MARK });
  await askForCallBack(server, MARK);
  await server.advance(5 * DAY_MS);
  expect(await placesOf(server)).toContain('callRecords.notes');
  const open = await listOf(agent);
  expect(open).toHaveLength(2);

  for (const { id } of open) {
    await agent.must('DELETE', `/followups/${id}`);
  }
  await server.advance(2 * DAY_MS);
  expect(await placesOf(server)).toEqual([]);
});

test('a link that still works keeps its customer, while their old calls go', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  await boss.must('PUT', PATH, { days: 1 });
  const ada = await server.availableAgent('Ada');
  const pageUrl = `https://clinic.example/${MARK}`;
  const first = await issueLink(server);
  const gaveUp = await openLink(server, first, { pageUrl });
  await server.act(gaveUp, 'DELETE', `/requests/${gaveUp.id}`);
  await openLink(server, first, { pageUrl });
  await server.accept(ada);
  await wrapUp(server, ada, { notes: MARK });
  const startsAt = server.clock.now() + 20 * DAY_MS;
  const { code } = await issueLink(server, { startsAt });

  await server.advance(19 * DAY_MS);

  expect(await placesOf(server)).toEqual([]);
  expect(
    await server.client().must('POST', '/links/preview', { link: code }),
  ).toMatchObject({ name: 'Carmen Ruiz', startsAt });
  const csv = await fetch(
    `${server.url}/reports/calls.csv?from=2030-01-07&to=2030-01-07`,
    { headers: { authorization: `Bearer ${boss.token}` } },
  ).then(response => response.text());
  expect(csv.trim().split('\n')).toHaveLength(3);
  expect(csv).not.toMatch(/Carmen|P-1042/);
  await server.advance(5 * DAY_MS);
  expect(await placesOf(server, 'carmen')).toEqual([]);
});

test.each([0, -1, 1.5, 36_501, '30'])('%j days is refused', async days => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  expect(await boss.http('PUT', PATH, { days })).toMatchObject({
    status: 400,
    body: { code: 'retention_invalid' },
  });
});

test('a guest who asked to be called back can still be found once the call has gone', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  await boss.must('PUT', PATH, { days: 1 });
  const ada = await server.availableAgent('Ada');
  const ben = await server.availableAgent('Ben');
  await server.act(ada, 'POST', '/calls/outbound', { agentId: ben.id });
  const { id } = await server.accept(ben);
  const guest = await server.guest(ada, MARK);
  await server.act(ben, 'POST', `/sessions/${id}/leave`);
  await server.act(ada, 'POST', `/sessions/${id}/transfer`, {
    toSkillId: await server.skillId('Billing'),
    warm: false,
  });
  await server.act(guest, 'POST', `/requests/${guest.id}/callback`, {
    callAddress: NUMBER,
  });

  await server.advance(2 * DAY_MS);

  const found = await find(boss, NUMBER);
  expect(found).toMatchObject([{ name: MARK }]);
  await server.act(boss, 'DELETE', `/customers/${found[0].id}`);
  expect(await placesOf(server)).toEqual([]);
});
