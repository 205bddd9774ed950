import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../server/testing/setup';
import { connectionInCall } from '../testing/connectionInCall';
import { CallChat } from '.';

async function customerChat() {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const inCall = await connectionInCall(customer);
  let kept = 'null';
  const keeper = {
    read: async () => JSON.parse(kept),
    write: async value => {
      kept = JSON.stringify(value);
    },
  };
  const load = () => {
    const chat = new CallChat(inCall.connection, inCall.seat, keeper);
    onTestFinished(chat.start());
    return chat;
  };
  const agentSays = (text: string) =>
    agent.ask('chat', { sessionId: session.id, id: `message-${text}`, text });
  return { ...inCall, server, agent, agentSays, keeper, load };
}

const shown = (chat: CallChat) =>
  chat.state.bubbles.map(({ text, pending }) => (pending ? `${text}…` : text));

test('a reply lost with the connection, and messages typed or sent meanwhile, each arrive once and in order', async () => {
  const { server, agent, agentSays, connection, open, load } =
    await customerChat();
  const chat = load();
  chat.send('one');
  connection.close();
  await expect.poll(() => agent.received('chat')).toHaveLength(1);
  chat.send('three');
  chat.send('four');
  await agentSays('two');
  expect(shown(chat)).toEqual(['one…', 'three…', 'four…']);

  await open();
  const inOrder = ['one', 'two', 'three', 'four'];
  await expect.poll(() => shown(chat)).toEqual(inOrder);
  await server.settle();
  expect(agent.received('chat').map(({ text }) => text)).toEqual(inOrder);
  expect(chat.state.unread).toBe(1);
});

test('pending messages outlive a reload, arrive once, and leave nothing on the device', async () => {
  const { server, agent, connection, open, keeper, load, seat } =
    await customerChat();
  // A page that reloads never stops its chat.
  const before = new CallChat(connection, seat, keeper);
  before.send('stored, but never confirmed');
  connection.close();
  await expect.poll(() => agent.received('chat')).toHaveLength(1);
  before.send('never sent');

  const chat = load();
  await expect
    .poll(() => shown(chat))
    .toEqual(['stored, but never confirmed…', 'never sent…']);
  await open();
  const texts = ['stored, but never confirmed', 'never sent'];
  await expect.poll(() => shown(chat)).toEqual(texts);
  await server.settle();
  expect(agent.received('chat').map(({ text }) => text)).toEqual(texts);
  expect(await keeper.read()).toBeNull();
});

test("unread counts others' messages while the chat is out of view, and survives a reload", async () => {
  const { agentSays, load } = await customerChat();
  const chat = load();
  await agentSays('a');
  await agentSays('b');
  await expect.poll(() => chat.state.unread).toBe(2);
  expect(chat.state.bubbles.map(({ senderName }) => senderName)).toEqual([
    'Ada',
    null,
  ]);

  chat.setReading(true);
  chat.send('c');
  await expect.poll(() => shown(chat)).toEqual(['a', 'b', 'c']);
  expect(chat.state.unread).toBe(0);
  chat.setReading(false);
  await agentSays('d');
  await expect.poll(() => chat.state.unread).toBe(1);

  const reloaded = load();
  await expect.poll(() => shown(reloaded)).toEqual(['a', 'b', 'c', 'd']);
  expect(reloaded.state.unread).toBe(1);
});

test('a message that is too long is refused before it is queued', async () => {
  const chat = (await customerChat()).load();
  expect(() => chat.send('x'.repeat(2001))).toThrow('chat_too_long');
  expect(shown(chat)).toEqual([]);
});
