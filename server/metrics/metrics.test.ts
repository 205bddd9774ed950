import { expect, test } from 'vitest';
import { keyHolder } from '../links/testing/links';
import type { TestServer } from '../testing/server';
import { startServer } from '../testing/setup';
import { status } from '../webhooks/testing/receiver';
import {
  askForCallBack,
  subscribed,
  tick,
} from '../webhooks/testing/subscribed';

const metricsToken = 'a-token-for-Prometheus';
const scrape = ({ url }: TestServer, token?: string | null) =>
  fetch(`${url}/metrics`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

test('there are no metrics without a token in the settings', async () => {
  const server = await startServer();
  expect((await scrape(server)).status).toBe(404);
});

test('only that token reads them', async () => {
  const server = await startServer({ metricsToken });
  const boss = await server.addAgent('Sue', { role: 'supervisor' });
  const key = await keyHolder(server);
  for (const token of [null, 'wrong', boss.token, key.token]) {
    expect((await scrape(server, token)).status).toBe(401);
  }
});

test('they count what is going on, and hold nothing that a caller wrote', async () => {
  const { server, receiver } = await subscribed({ metricsToken });
  const { agent, session } = await server.liveCall();
  const over = await server.liveCall({ agentName: 'Ben' });
  receiver.answer = status(500);
  await server.act(over.agent, 'POST', `/sessions/${over.session.id}/leave`);
  await server.disconnect(over.customer);
  await askForCallBack(server);
  await server.caller('Dora');
  await server.availableAgent('Eve', { skills: {} });
  await agent.ask('made.up');
  await agent.http('GET', '/made/up');
  await tick(server, [{ failures: 1 }, { failures: 1 }], { ms: 2000 });

  const response = await scrape(server, metricsToken);
  const text = await response.text();
  expect(response.headers.get('content-type')).toMatch(/^text\/plain; version/);
  expect(text.split('\n')).toEqual(
    expect.arrayContaining(
      [
        'waiting_calls 1',
        'live_calls 1',
        'agents{status="available"} 1',
        'agents{status="busy"} 1',
        'agents{status="wrapup"} 1',
        'agents{status="away"} 0',
        'sockets 5',
        'webhook_backlog 2',
        'webhook_oldest_seconds 2',
        'request_duration_seconds_count{method="POST",route="/offers/:id/accept",status="2xx"} 2',
        'request_duration_seconds_count{method="GET",route="none",status="4xx"} 1',
      ].map(line => `video_desk_${line}`),
    ),
  );
  expect(text).toMatch(/_command_duration_seconds_count{command="heartbeat"}/);
  expect(text).toMatch(/^process_resident_memory_bytes \d+$/m);
  for (const word of ['made', 'Ada', 'Billing', 'clinic', session.id]) {
    expect(text).not.toContain(word);
  }
});
