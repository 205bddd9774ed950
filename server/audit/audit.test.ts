import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

test('an entry says who changed what, under the names of the time', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const ada = await server.addAgent('Ada');
  const { id: skillId } = await boss.must('POST', '/skills', { name: 'Loans' });
  await boss.must('PUT', `/agents/${ada.id}`, {
    role: 'supervisor',
    skills: [{ skillId, level: 4 }],
  });
  const { password } = await boss.must('POST', `/agents/${ada.id}/password`);
  await boss.must('DELETE', `/skills/${skillId}`);
  await boss.must('PUT', `/agents/${boss.id}`, { displayName: 'Samira' });

  const { items } = await boss.must('GET', '/audit');

  const bySam = { by: 'agent', actorId: boss.id, actorName: 'Sam' };
  expect(items).toMatchObject(Array(5).fill(bySam));
  expect(
    items.map(each => [each.action, each.subjectName, each.changes]),
  ).toEqual([
    ['agent.changed', 'Sam', { name: 'Samira' }],
    ['skill.deleted', 'Loans', {}],
    ['agent.password', 'Ada', {}],
    ['agent.changed', 'Ada', { role: 'supervisor', skills: 'Loans 4' }],
    ['skill.added', 'Loans', { active: true }],
  ]);
  expect(JSON.stringify(items)).not.toContain(password);
});

test('a refused change, and an edit that changes nothing, leave no entry', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const path = `/agents/${boss.id}`;
  expect((await boss.http('PUT', path, { role: 'agent' })).status).toBe(409);
  await boss.must('PUT', path, { displayName: 'Sam' });
  expect((await boss.must('GET', '/audit')).items).toEqual([]);
});

test('joining a call is listed by its id, with no name of the customer', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { session } = await server.liveCall();
  await boss.must('POST', `/sessions/${session.id}/join`);
  const { items } = await boss.must('GET', '/audit');
  expect(items).toMatchObject([
    { action: 'call.joined', subjectId: session.id },
  ]);
  expect(JSON.stringify(items)).not.toContain('Carmen');
});

test('a command that is sent again is listed once', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { session } = await server.liveCall();
  const link = { title: 'Fees', type: 'link', url: 'https://example.com/' };
  for (const [path, body] of [
    [`/sessions/${session.id}/join`],
    [`/sessions/${session.id}/end`],
    ['/content', link],
  ] as const) {
    await boss.must('POST', path, body);
    await boss.must('POST', path, body);
  }
  const { items } = await boss.must('GET', '/audit');
  expect(items.map(({ action }) => action)).toEqual([
    'content.added',
    'call.ended',
    'call.joined',
  ]);
});
