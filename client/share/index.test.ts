import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { callWithLibrary } from '../../server/content/testing/call';
import { connectionInCall } from '../testing/connectionInCall';
import { CallShare } from '.';
import { replay, shareEventNames } from './events';

test('the viewer follows the agent, catches up after a reconnect, and leaves a closed one closed', async () => {
  const { pdf, agent, customer, sessionId } = await callWithLibrary();
  const { connection, open, seat } = await connectionInCall(customer);
  const share = new CallShare(connection, seat);
  onTestFinished(share.start());
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  await expect.poll(() => share.state).toMatchObject({ open: { page: 1 } });
  const { id } = share.state.open!;

  connection.close();
  share.turnPage(id, 2);
  expect(share.state.open!.page).toBe(2);
  await expect.poll(() => share.state.open!.page).toBe(1);

  share.view(null);
  await agent.ask('share.page', { sessionId, id, page: 4 });
  await open();
  await expect.poll(() => share.state.items[0]!.page).toBe(4);
  expect(share.state).toMatchObject({ open: null });

  await agent.ask('share.open', { sessionId, id });
  await expect.poll(() => share.state).toMatchObject({ open: { page: 4 } });
  await agent.ask('share.close', { sessionId, id });
  await expect.poll(() => share.state.open).toBeNull();
});

test("events in any order, over any earlier state, give the server's state", async () => {
  const { server, boss, pdf, agent, customer, sessionId } =
    await callWithLibrary();
  const sync = async () => (await agent.ask('share.sync', { sessionId })).data;
  const states = [await sync()];
  const idAt = (index: number) => states.at(-1).items[index].id;
  for (const step of [
    () => agent.ask('share.item', { sessionId, contentId: pdf.id }),
    () => agent.ask('share.page', { sessionId, id: idAt(0), page: 3 }),
    () => customer.ask('share.link', { sessionId, url: 'example.com' }),
    () => agent.ask('share.open', { sessionId, id: idAt(1) }),
    () => boss.must('DELETE', `/shared/${idAt(1)}`),
    () => agent.ask('share.close', { sessionId, id: idAt(0) }),
    () => agent.ask('share.open', { sessionId, id: idAt(0) }),
    () => customer.ask('share.page', { sessionId, id: idAt(0), page: 2 }),
  ]) {
    await step();
    states.push(await sync());
  }
  await server.settle();
  const events = agent.events.filter(({ name }) =>
    shareEventNames.includes(name),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...states),
      fc.shuffledSubarray(events, { minLength: events.length }),
      (state, shuffled) => {
        expect(replay(state, shuffled)).toMatchObject({
          shownId: idAt(0),
          items: [{ id: idAt(0), page: 2 }],
        });
      },
    ),
    { seed: 5 },
  );
});
