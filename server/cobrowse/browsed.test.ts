import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';
import { browsingCall, does, HELP } from './testing/calls';

test("a call's story lists each page once, without what could be a secret", async () => {
  const server = await startServer();
  const { agent } = await browsingCall(server);
  const sessionId = agent.state.seat!.session.id;
  for (const url of [
    'https://bank.example/pay;jsessionid=1?card=2#3',
    `${HELP}?again`,
  ]) {
    await does(server, agent, 'open', { url });
  }
  await server.act(agent, 'POST', `/sessions/${sessionId}/leave`);
  const { pages } = await agent.must('GET', `/sessions/${sessionId}/story`);
  expect(pages).toEqual([HELP, 'https://bank.example/pay']);
});
