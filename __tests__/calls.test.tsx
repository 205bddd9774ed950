import { act, screen } from '@testing-library/react-native';
import * as keys from '../src/platform/input/keys';
import {
  atHome,
  button,
  inCall,
  mediaRoom,
  pass,
  press,
  refusal,
  script,
  server,
  tablet,
} from './support/desk';

const controls = () => screen.queryByRole('button', { name: 'End' });
const stageTap = () => act(() => mediaRoom.emit('tap', undefined));

test('an offer rings with its facts, and Accept leads to two tiles, a timer and Busy', async () => {
  await atHome();
  await server.ring();
  for (const fact of ['Carmen Ruiz', 'Billing', 'Mobile']) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
  expect(tablet.sound).toMatch(/chime/);
  expect(mediaRoom.room).toMatchObject({ place: 'ringing' });
  expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.getByLabelText('15 seconds left')).toBeOnTheScreen();

  const stage = screen.getByTestId('stage');
  const leave = jest.spyOn(mediaRoom, 'leave');
  await press('Accept');
  expect(server.sent('POST /offers/offer-1/accept')).toHaveLength(1);
  await server.connectCall();
  expect(leave).not.toHaveBeenCalled();
  leave.mockRestore();
  expect(screen.getByTestId('stage')).toBe(stage);
  expect(tablet.sound).toBeNull();
  expect(screen.getAllByTestId('tile')).toHaveLength(2);
  expect(screen.getByText('Busy')).toBeOnTheScreen();
  await pass(65_000);
  expect(screen.getByText('01:05')).toBeOnTheScreen();

  await press('Mute');
  await press('Switch camera');
  await press('Stop video');
  expect(mediaRoom.state).toMatchObject({ muted: true, cameraOn: false });
  expect(mediaRoom.cameraSwitches).toBe(1);
  expect(button('Unmute')).toBeOnTheScreen();
  act(() => mediaRoom.update({ quality: 'poor', canSwitchCamera: false }));
  expect(screen.getByText('Poor connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Switch camera')).toBeNull();
});

test('the room goes live during the event itself, before anything is drawn', async () => {
  await atHome();
  await server.ring();
  let drawn;
  const stop = mediaRoom.on(
    'participant.joined',
    () => (drawn = controls() !== null),
  );
  await server.connectCall();
  stop();
  expect(drawn).toBe(false);
});

test('fullscreen hides the controls, and a tap shows them for 3 seconds', async () => {
  await inCall();
  await press('Fullscreen');
  expect(mediaRoom.shownAs).toBe('fullscreen');
  expect(controls()).toBeNull();

  stageTap();
  await pass(2900);
  expect(controls()).not.toBeNull();
  await pass(100);
  expect(controls()).toBeNull();

  // They stay while the keyboard is on one of them.
  const focused = jest.spyOn(keys, 'keyboardIsOnButton').mockReturnValue(true);
  stageTap();
  await pass(6000);
  expect(controls()).not.toBeNull();
  focused.mockRestore();
  await pass(3000);
  expect(controls()).toBeNull();

  stageTap();
  await pass(2000);
  stageTap();
  await pass(2000);
  await press('Exit fullscreen');
  await pass(5000);
  expect(controls()).not.toBeNull();
  expect(mediaRoom.shownAs).toBe('tiles');
});

test('ringing stops with "Caller left", and by itself when that news is lost', async () => {
  await atHome();
  await server.ring();
  await server.withdraw('caller_left');
  expect(screen.getByText('Caller left')).toBeOnTheScreen();
  expect([tablet.sound, mediaRoom.room]).toEqual([null, null]);

  await server.ring({ id: 'offer-2' });
  await pass(19_000);
  expect(button('Accept')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.queryByText('Accept')).toBeNull();
  expect([tablet.sound, mediaRoom.room]).toEqual([null, null]);
});

test('a slow Accept can be retried, a lost race says why, and Decline is sent', async () => {
  await atHome();
  await server.ring();
  server.replies['POST /offers/offer-1/accept'] = refusal('timeout');
  await press('Accept');
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  server.replies['POST /offers/offer-1/accept'] = refusal('offer_expired');
  await press('Retry');
  expect(
    screen.getByText('The call stopped ringing before you answered.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();

  await server.ring({
    id: 'offer-2',
    kind: 'transfer',
    warm: true,
    fromName: 'Ben',
    note: 'Wants a refund',
  });
  expect(screen.getByText('Warm transfer from Ben')).toBeOnTheScreen();
  expect(screen.getByText('Wants a refund')).toBeOnTheScreen();
  expect(mediaRoom.room).toMatchObject({ place: 'ringing' });
  await press('Decline');
  expect(server.sent('POST /offers/offer-2/decline')).toHaveLength(1);
  expect([tablet.sound, mediaRoom.room]).toEqual([null, null]);
});

test('a lost connection shows Reconnecting, recovers within 30 seconds, and after that ends as Dropped', async () => {
  await inCall();
  await server.setReachable(false);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await pass(29_000);
  await server.setReachable(true);
  await pass(5000);
  expect(screen.queryByText('Reconnecting…')).toBeNull();
  expect(mediaRoom.room).toMatchObject({ place: 'main' });

  await server.setReachable(false);
  await pass(29_000);
  expect(controls()).not.toBeNull();
  await pass(1000);
  expect(mediaRoom.room).toBeNull();
  expect(screen.getByText('Wrap-up')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('Will sync')).toBeOnTheScreen();

  // The server still holds the seat, which must not bring the camera back.
  server.requests = [];
  await server.setReachable(true);
  expect(mediaRoom.room).toBeNull();
  expect(server.requests.filter(({ body }) => body)).toMatchObject([
    {
      line: 'POST /sessions/call-1/leave',
      body: { reason: 'connection_lost' },
    },
    { line: 'PUT /callrecords/call-1', body: { outcome: 'dropped' } },
  ]);
});

test('a call that ended while the device slept still gets its wrap-up', async () => {
  await inCall();
  await server.setReachable(false);
  server.seat = null;
  server.me = {
    ...server.me,
    status: 'offline',
    statusReason: 'connection_lost',
  };
  await server.setReachable(true);
  expect(mediaRoom.room).toBeNull();
  await press('Save');
  expect(server.sent('PUT /callrecords/call-1')).toMatchObject([
    { body: { outcome: 'dropped' } },
  ]);
});

test('End works while reconnecting, in fullscreen too', async () => {
  await inCall();
  await press('Fullscreen');
  await server.setReachable(false);
  await press('End');
  expect(mediaRoom.room).toBeNull();
  expect(screen.getByText('Wrap-up')).toBeOnTheScreen();
  await server.setReachable(true);
  expect(server.sent('POST /sessions/call-1/leave')).toMatchObject([
    { body: {} },
  ]);
});

test('another device takes the call and the camera, and taking it back asks first', async () => {
  await inCall();
  await server.emit('dismissed', { reason: 'replaced' });
  expect(mediaRoom.room).toBeNull();
  expect(tablet.awake).toBe(false);
  expect(
    screen.getByText("You're working on another device"),
  ).toBeOnTheScreen();

  script.refuse = ({ claim }) =>
    claim === 'force' ? null : 'in_call_elsewhere';
  await press('Use this device');
  expect(mediaRoom.room).toBeNull();
  await press('Move the call here');
  expect(mediaRoom.room).toMatchObject({ place: 'main' });
  expect(server.sent('POST /sessions/call-1/leave')).toEqual([]);
});

test('a device that gave up on a call does not end it for the device that picked it up', async () => {
  await inCall();
  await server.setReachable(false);
  await pass(30_000);
  script.refuse = ({ claim }) =>
    claim === 'force' ? null : 'in_call_elsewhere';
  await server.setReachable(true);
  await press('Move the call here');
  await pass(10_000);
  expect(mediaRoom.room).toMatchObject({ place: 'main' });
  expect(server.sent('POST /sessions/call-1/leave')).toEqual([]);
});
