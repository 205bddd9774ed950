import { expect, test } from 'vitest';
import { keyHolder } from '../links/testing/links';
import { startServer } from '../testing/setup';

test("an API key reads its own organisation's records, and no other's", async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  const record = `/callrecords/${session.id}`;
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  const saved = await agent.must('PUT', record, {
    outcome: 'resolved',
    notes: 'Paid',
  });

  const key = await keyHolder(server);
  const stranger = await keyHolder(server, await server.addOrg('bank'));
  expect((await key.must('GET', '/calls')).items).toEqual([saved]);
  expect((await stranger.must('GET', '/calls')).items).toEqual([]);
  for (const path of [
    `${record}?agentId=${agent.id}`,
    `/sessions/${session.id}/story`,
    `/sessions/${session.id}/caller`,
  ]) {
    expect((await key.http('GET', path)).status).toBe(200);
    expect((await stranger.http('GET', path)).status).toBe(404);
  }
  expect(await key.http('GET', record)).toMatchObject({
    status: 400,
    body: { message: 'An API key must give agentId.' },
  });
});
