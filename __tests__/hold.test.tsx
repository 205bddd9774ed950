import { act, screen } from '@testing-library/react-native';
import {
  button,
  inCall,
  mediaRoom,
  script,
  pass,
  press,
  refusal,
  server,
  type,
} from './support/desk';

const HOLD = 'POST /sessions/call-1/hold';
const RESUME = 'DELETE /sessions/call-1/hold';
const ON_HOLD = /^On hold: Carmen Ruiz/;

/** Ada and a colleague, Ben, go aside or come back. */
function holdBecomes(hold: { waitingFor: string[] } | null) {
  const { session } = server.seat!;
  const [carmen, self] = session.participants;
  const ben = { ...self, id: 'ben', displayName: 'Ben Adler' };
  const place = hold ? ('aside' as const) : ('main' as const);
  server.seat = {
    ...server.seat!,
    session: {
      ...session,
      participants: [carmen, { ...self, place }, { ...ben, place }],
      hold: hold && { since: server.now(), rev: 7, ...hold },
    },
  };
  return server.emit('session.update', { seat: server.seat });
}

beforeEach(() => {
  script.answers['chat.sync'] = [];
  script.answers['share.sync'] = { items: [], shownId: null, rev: 0 };
});

test('sending stops on the tap, and "on hold" waits for every device', async () => {
  const confirm = jest.fn();
  await inCall();
  script.answers['hold.confirm'] = confirm;
  await press('Hold');
  expect(mediaRoom.room).toMatchObject({ place: 'aside' });
  await press('Resume');
  expect(server.sent(HOLD)).toHaveLength(1);
  expect(server.sent(RESUME)).toEqual([]);

  await holdBecomes({ waitingFor: ['seat', 'ben'] });
  expect(confirm.mock.calls.map(([input]) => input)).toEqual([{ rev: 7 }]);
  expect(screen.getByText(/^Not private yet.*Ben Adler/)).toBeTruthy();
  expect(screen.queryByText(ON_HOLD)).toBeNull();
  await holdBecomes({ waitingFor: [] });
  expect(screen.getByText(ON_HOLD)).toBeTruthy();

  await pass(118_000);
  expect(screen.queryByText(/^Still on hold/)).toBeNull();
  await pass(3000);
  expect(screen.getByText('Still on hold: Carmen Ruiz')).toBeTruthy();
  await press('Resume');
  expect(server.sent(RESUME)).toHaveLength(1);
  expect(mediaRoom.room).toMatchObject({ place: 'aside' });
});

test('the tap does not take a colleague who is only being rung aside', async () => {
  await inCall();
  await server.emit('session.update', {
    seat: { ...server.seat!, rung: ['ben'] },
  });
  await press('Hold');
  expect(mediaRoom.room!.place).toBe('aside');
  expect(mediaRoom.room!.peers.at(-1)).toMatchObject({
    id: 'ben',
    place: 'ringing',
  });
});

test('a hold that the server refuses is undone, and says why', async () => {
  await inCall();
  server.replies[HOLD] = refusal('nobody_to_hold');
  await press('Hold');
  expect(screen.getByText(/no customer or guest/)).toBeTruthy();
  expect(button('Hold')).toBeTruthy();
  expect(mediaRoom.room).toMatchObject({ place: 'main' });
});

test('a message begun aside stays aside after Resume, and out of a shared screen', async () => {
  const send = jest.fn(input => ({ ...input, senderId: 'seat', rev: 1 }));
  await inCall();
  script.answers.chat = send;
  await holdBecomes({ waitingFor: [] });
  await press('Chat');
  await type('Message to those aside', 'She sounds upset');
  await holdBecomes(null);
  await press('Send');
  expect(send.mock.calls[0][0]).toMatchObject({ aside: true });
  expect(screen.getByText('She sounds upset')).toBeTruthy();

  await act(async () => mediaRoom.update({ appOnShow: true }));
  expect(screen.queryByText('She sounds upset')).toBeNull();
});
