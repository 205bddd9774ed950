import { act, screen } from '@testing-library/react-native';
import { Stage } from '../src/media/testing';
import {
  atHome,
  button,
  mediaRoom,
  pass,
  press,
  refusal,
  script,
  server,
  tablet,
} from './support/desk';

const STATUS = 'PUT /agents/me/status';
const chosen = () => screen.getByRole('radio', { checked: true });

async function returnFromSettings() {
  await act(async () => tablet.setAppState('background'));
  await act(async () => tablet.setAppState('active'));
  await pass();
}

test('the queue goes from an error to empty to live rows, with waits on the server’s clock', async () => {
  server.replies['GET /queue'] = refusal('timeout');
  await atHome();
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  delete server.replies['GET /queue'];
  await press('Retry');
  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();

  const waiting = {
    id: 'request',
    customerName: '<b>{{name}}</b>',
    skillName: 'Billing',
    channel: 'web',
    priority: 4,
    disconnected: true,
    state: 'waiting',
    createdAt: 0,
    queuedAt: server.now() - 90_000,
  };
  server.replies['GET /queue'] = () => ({ items: [waiting], next: null });
  await server.emit('queue.counts', { skills: [] });
  for (const fact of [
    '<b>{{name}}</b>',
    'Billing · Web',
    'High priority · 4',
    'Disconnected',
    '01:30',
  ]) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
});

test('appointments that did not load are not passed off as none', async () => {
  server.replies['GET /appointments'] = refusal('timeout');
  await atHome();
  const [startsAt, expiresAt] = [server.now(), server.now() + 60_000];
  server.replies['GET /appointments'] = () => ({
    items: [{ id: 'link', name: 'Carmen Ruiz', startsAt, expiresAt }],
    next: null,
  });
  await press('Retry');
  expect(screen.getByText('Carmen Ruiz')).toBeOnTheScreen();
});

test('offline forces Offline with a banner, and waking replaces a dead socket and shows the true state', async () => {
  await atHome();
  await server.ring();
  await server.setReachable(false);
  await pass(1000);
  expect(chosen()).toHaveAccessibleName('Offline');
  expect(chosen()).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  await act(async () => tablet.setNetwork('wifi'));
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  await server.setReachable(false);
  expect(tablet.sound).toBeNull();
  server.offer = null;
  await server.setReachable(true);
  expect(chosen()).toHaveAccessibleName('Available');

  // Asleep, the socket dies without a word, and the server gives up on it.
  await act(async () => tablet.setAppState('background'));
  jest
    .spyOn(script.socket, 'emit')
    .mockImplementationOnce((_name, _input, acknowledge) =>
      acknowledge!(new Error('timed out')),
    );
  server.me = {
    ...server.me,
    status: 'offline',
    statusReason: 'connection_lost',
  };
  await act(async () => tablet.setAppState('active'));
  await pass();
  expect(
    screen.getByText(/set to Offline because your connection was lost/),
  ).toBeOnTheScreen();
  await press('Go Available');
  expect(server.sent(STATUS).at(-1)!.body).toEqual({ status: 'available' });
});

test('a denied camera blocks Available, and access given in Settings is noticed', async () => {
  Object.assign(tablet.permissions, {
    camera: 'denied',
    notifications: 'denied',
  });
  await atHome({ status: 'offline' });
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  tablet.permissions.notifications = 'granted';
  await press('Available', 'radio');
  expect(server.sent(STATUS)).toEqual([]);
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(tablet.settingsOpened).toBe(1);

  tablet.permissions.camera = 'granted';
  await returnFromSettings();
  expect(screen.queryByText('Open Settings')).toBeNull();
  await press('Available', 'radio');
  expect(server.sent(STATUS)).toMatchObject([
    { body: { status: 'available' } },
  ]);
});

test('access withdrawn in a call shows a banner there, and wrap-up does not end in Available', async () => {
  await atHome();
  await server.connectCall();
  tablet.permissions.microphone = 'denied';
  await returnFromSettings();
  expect(button('Open Settings')).toBeOnTheScreen();
  expect(mediaRoom.room).toMatchObject({ place: 'main' });
  await server.endCall();
  expect(server.sent(STATUS)).toEqual([]);
  await server.update({ status: 'available', wrapUp: null });
  expect(server.sent(STATUS)).toMatchObject([
    { body: { status: 'away', reason: 'devices' } },
  ]);
});

test('unplugging the last microphone sets Away with the reason, and one that fails blocks Available', async () => {
  await atHome();
  const { devices } = mediaRoom.state;
  const microphone = { ...devices.microphone, missing: true };
  await act(async () =>
    mediaRoom.update({ devices: { ...devices, microphone } }),
  );
  await pass();
  await server.update({ status: 'away', statusReason: 'devices' });
  expect(screen.getByText(/was blocked or unplugged/)).toBeOnTheScreen();

  await act(async () => mediaRoom.update({ devices, microphoneFault: 'busy' }));
  await press('Go Available');
  expect(screen.getByText(/microphone is missing or in use/)).toBeOnTheScreen();
  expect(server.sent(STATUS)).toMatchObject([
    { body: { status: 'away', reason: 'devices' } },
  ]);
  await act(async () => mediaRoom.update({ microphoneFault: null }));
});

test('an iPad that goes to the background while Available goes Away and says so', async () => {
  await atHome();
  expect(tablet.awake).toBe(true);
  await act(async () => tablet.setAppState('inactive'));
  expect(server.sent(STATUS)).toEqual([]);
  await act(async () => tablet.setAppState('background'));
  await pass();
  expect(server.sent(STATUS)).toMatchObject([
    { body: { status: 'away', reason: 'background' } },
  ]);
  expect(tablet.notifications.get('away').title).toBe('You are now Away');

  await server.update({ status: 'away', statusReason: 'background' });
  await act(async () => tablet.setAppState('active'));
  await pass();
  expect(tablet.notifications.size).toBe(0);
  expect(tablet.awake).toBe(false);
  expect(
    screen.getByText(/while the app is in the background/),
  ).toBeOnTheScreen();
});

test('an app too old for the server’s video says so, and takes no calls', async () => {
  await atHome();
  await act(async () =>
    screen.UNSAFE_getByType(Stage).props.onOutdated('appOutdated'),
  );
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  await server.update({ status: 'away' });
  await press('Available', 'radio');
  expect(server.sent(STATUS)).toMatchObject([{ body: { status: 'away' } }]);
});
