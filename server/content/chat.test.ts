import { expect, test } from 'vitest';
import { chatLimits } from '../../protocol/contentLimits';
import type { TestClient } from '../testing/client';
import { startServer } from '../testing/setup';

async function chat() {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const sessionId = session.id;
  let sent = 0;
  return {
    server,
    agent,
    customer,
    sessionId,
    say: (from: TestClient, text: string, id = `message-${(sent += 1)}`) =>
      from.ask('chat', { sessionId, id, text }),
    history: async (reader: TestClient) =>
      (await reader.ask('chat.sync', { sessionId })).data.map(
        ({ text }) => text,
      ),
  };
}

test('everyone gets one order, and a message sent twice is delivered once', async () => {
  const { server, agent, customer, say, history } = await chat();
  await Promise.all([
    say(agent, 'a', 'the-same-id'),
    say(customer, 'b', 'the-same-id'),
    say(agent, 'c'),
    say(agent, 'a', 'the-same-id'),
  ]);
  await server.settle();
  const heard = customer.received('chat');
  expect(
    heard.map(({ senderName, text }) => `${senderName}: ${text}`).sort(),
  ).toEqual(['Ada: a', 'Ada: c', 'Carmen: b']);
  expect(agent.received('chat')).toEqual(heard);
  expect(await history(customer)).toEqual(heard.map(({ text }) => text));
});

test('a colleague who joins reads it all, a guest only from joining, and nobody else at all', async () => {
  const { server, agent, customer, sessionId, say, history } = await chat();
  await say(customer, 'My account is 1234');
  const guest = await server.guest(agent, 'Gil');
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `/sessions/${sessionId}/invite`, {
    agentId: colleague.id,
  });
  await server.accept(colleague);
  const other = await server.liveCall({ agentName: 'Cy', skill: 'Sales' });
  await say(guest, 'Hello');

  expect(await history(colleague)).toEqual(['My account is 1234', 'Hello']);
  expect(await history(guest)).toEqual(['Hello']);
  expect((await say(other.agent, 'Hi')).code).toBe('not_in_session');
  expect((await other.customer.ask('chat.sync', { sessionId })).code).toBe(
    'not_in_session',
  );
  expect(other.customer.received('chat')).toEqual([]);
});

test('text is kept as typed, within limits', async () => {
  const { server, customer, say } = await chat();
  const { data } = await say(customer, ' <b>حساب</b>\n👍 ');
  expect(data.text).toBe('<b>حساب</b>\n👍');
  expect((await say(customer, ' \n ')).code).toBe('chat_blank');
  expect(
    (await say(customer, 'x'.repeat(chatLimits.textLength + 1))).code,
  ).toBe('chat_too_long');
  expect((await say(customer, 'a\0b')).code).toBe('text_unstorable');

  const rest = Array.from(
    { length: chatLimits.messagesPerPerson - 1 },
    (_, index) => ({ ...data, aside: 0, id: `earlier-${index}` }),
  );
  await server.db.insertInto('chatMessages').values(rest).execute();
  expect((await say(customer, 'One more')).code).toBe('chat_full');
});

test('chat stays with the record, for agents and never for the customer', async () => {
  const { server, agent, customer, sessionId, say } = await chat();
  await say(customer, 'Hello');
  await agent.ask('chat', {
    sessionId,
    id: 'an-aside',
    text: 'Psst',
    aside: true,
  });
  await server.act(agent, 'POST', `/sessions/${sessionId}/leave`);
  await server.advance(60_000);
  const story = `/sessions/${sessionId}/story`;
  expect((await agent.must('GET', story)).chat).toMatchObject([
    { senderName: 'Carmen', text: 'Hello', aside: false },
    { senderName: 'Ada', text: 'Psst', aside: true },
  ]);
  await expect(customer.must('GET', story)).rejects.toThrow();
});
