import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';

async function ringingByLink() {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const link = await issueLink(server);
  return { server, ada, link, carmen: await openLink(server, link) };
}

test('a customer who dropped and opens their link again returns to the call that waited', async () => {
  const { server, ada, link, carmen } = await ringingByLink();
  const session = await server.accept(ada);
  await server.guest(ada, 'Ines');
  const stranger = await server.availableAgent('Ben');
  await server.disconnect(carmen);
  await server.advance(periods.seatGrace);

  const again = await openLink(server, link);
  expect(again.state.seat).toMatchObject({
    id: carmen.id,
    session: { id: session.id, partyLeft: false },
  });
  expect(stranger.received('offer')).toEqual([]);
});

test('a link that is opened after its call failed leaves the earlier page no Reconnect', async () => {
  const { server, ada, link, carmen } = await ringingByLink();
  await server.accept(ada);
  await server.disconnect(ada);
  await server.advance(periods.seatGrace);
  expect(carmen.state.visit!.canReconnect).toBe(true);

  await openLink(server, link);
  await carmen.http('POST', `/requests/${carmen.id}/reconnect`);
  expect((await ada.must('GET', '/queue')).items).toHaveLength(1);
  expect(carmen.state.visit!.canReconnect).toBe(false);
});

test('a device whose pass another has taken is let go at once, and the other must connect', async () => {
  const { server, ada, link, carmen } = await ringingByLink();
  await server.act(server.client(), 'POST', '/orgs/clinic/requests', {
    link: link.code,
  });
  expect(carmen.received('dismissed')).toEqual([{ reason: 'replaced' }]);

  await server.advance(periods.firstConnection);
  expect(ada.state).toMatchObject({ offer: null, me: { missedInRow: 0 } });
});
