import { expect, test } from 'vitest';
import { callWithLibrary } from '../content/testing/call';
import type { TestClient } from '../testing/client';

const spotlightOf = async (client: TestClient) =>
  (await client.ask('spotlight.sync')).data;

test('a late joiner lands on the newest thing shown, and closing an older one leaves it there', async () => {
  const { server, pdf, agent, sessionId } = await callWithLibrary();
  expect(await spotlightOf(agent)).toMatchObject({ subject: 'faces' });
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  await agent.ask('cobrowse.open', { url: 'shop.example' });
  const guest = await server.guest(agent, 'Gus');
  expect(await spotlightOf(guest)).toMatchObject({ subject: 'page' });

  const { id } = agent.received('share.item')[0];
  await agent.ask('share.close', { sessionId, id });
  expect(await spotlightOf(guest)).toMatchObject({ subject: 'page' });
  await agent.ask('share.open', { sessionId, id });
  await agent.ask('cobrowse.stop');
  expect(await spotlightOf(guest)).toMatchObject({ subject: 'document' });
  await agent.ask('share.close', { sessionId, id });
  expect(await spotlightOf(guest)).toMatchObject({ subject: 'faces' });
});

test('only those who have drawn this showing count as seeing it', async () => {
  const { pdf, agent, customer, sessionId } = await callWithLibrary();
  const show = async () => {
    await agent.ask('share.item', { sessionId, contentId: pdf.id });
    return (await spotlightOf(agent)).since;
  };
  const earlier = await show();
  const since = await show();
  await customer.ask('spotlight.seen', { since: earlier, seen: true });
  expect((await spotlightOf(agent)).seenBy).toEqual([]);
  await customer.ask('spotlight.seen', { since, seen: true });
  expect((await spotlightOf(agent)).seenBy).toEqual([customer.state.seat!.id]);
  await customer.ask('spotlight.seen', { since, seen: false });
  expect((await spotlightOf(agent)).seenBy).toEqual([]);
});

test('a screen stays until its presenter stops or leaves', async () => {
  const { server, agent, customer, sessionId } = await callWithLibrary();
  const guest = await server.guest(agent, 'Gus');
  await guest.ask('spotlight.screen', { sharing: true });
  await customer.ask('spotlight.screen', { sharing: false });
  expect(await spotlightOf(agent)).toMatchObject({ subject: 'screen' });
  await server.act(
    agent,
    'DELETE',
    `/sessions/${sessionId}/participants/${guest.state.seat!.id}`,
  );
  await expect
    .poll(() => spotlightOf(agent))
    .toMatchObject({ subject: 'faces' });
});
