import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { callWithLibrary } from './testing/call';

async function sharingCall() {
  const call = await callWithLibrary();
  const { server, agent, customer, pdf, sessionId } = call;
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  await customer.ask('share.link', {
    sessionId,
    url: 'https://shop.example/order',
  });
  const statusOf = async ({ token }, path: string) =>
    (
      await fetch(server.url + path, {
        headers: { authorization: `Bearer ${token}` },
      })
    ).status;
  return {
    ...call,
    statusOf,
    own: `/requests/${customer.id}`,
    file: `/files/${pdf.fileId}`,
  };
}

test("a customer keeps the call's files and links for the stated time, and a guest does not", async () => {
  const { server, agent, customer, sessionId, statusOf, own, file } =
    await sharingCall();
  const guest = await server.guest(agent, 'Gil');
  await server.act(guest, 'DELETE', `/requests/${guest.id}`);
  await server.act(agent, 'POST', `/sessions/${sessionId}/leave`);
  expect(await customer.must('GET', `${own}/takeaway`)).toMatchObject({
    items: [{ type: 'pdf' }, { url: 'https://shop.example/order' }],
    until: server.clock.now() + periods.takeaway,
    rating: null,
  });
  expect(await statusOf(guest, file)).toBe(404);
  expect(await statusOf(guest, `/requests/${guest.id}/takeaway`)).toBe(404);
  await server.advance(periods.takeaway - 1000);
  expect(await statusOf(customer, file)).toBe(200);
  await server.advance(1000);
  expect(await statusOf(customer, file)).toBe(404);
  expect(await statusOf(customer, `${own}/takeaway`)).toBe(404);
});

test('what is shared after the customer has left is not theirs', async () => {
  const { server, agent, customer, sessionId, own } = await sharingCall();
  const guest = await server.guest(agent, 'Gil');
  await server.act(customer, 'DELETE', own);
  await server.advance(1000);
  const late = await guest.ask('share.link', {
    sessionId,
    url: 'https://partner.example/',
  });
  expect(late.ok).toBe(true);
  expect((await customer.must('GET', `${own}/takeaway`)).items).toHaveLength(2);
});

test('one rating goes in the record and the history, once the call is over', async () => {
  const { server, agent, customer, sessionId, own } = await sharingCall();
  const rate = (rating: number) =>
    customer.must('POST', `${own}/rating`, { rating });
  await expect(rate(1)).rejects.toThrow();
  await server.act(agent, 'POST', `/sessions/${sessionId}/leave`);
  await expect(rate(6)).rejects.toThrow();
  expect([await rate(4), await rate(2)]).toEqual([
    { rating: 4 },
    { rating: 4 },
  ]);
  expect((await agent.must('GET', `/sessions/${sessionId}/story`)).rating).toBe(
    4,
  );
  expect(
    await server.db
      .selectFrom('callEvents')
      .selectAll()
      .where('kind', '=', 'rated')
      .execute(),
  ).toMatchObject([
    {
      reason: '4',
      sessionId,
      agentId: agent.id,
      skillId: await server.skillId('Billing'),
    },
  ]);
});
