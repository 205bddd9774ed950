import { screen } from '@testing-library/react-native';
import { connectionLog, LOG_LENGTH } from '../src/utils/connectionLog';
import { parseServerAddress } from '../src/utils/serverAddress';
import {
  atHome,
  inCall,
  launch,
  mediaRoom,
  pass,
  press,
  refusal,
  server,
  signIn,
  tablet,
  type,
} from './support/desk';

test.each([
  ['desk.example.com', { origin: 'https://desk.example.com' }],
  [
    '  HTTPS://Desk.Example.com/agent/?x=1 ',
    { origin: 'https://desk.example.com' },
  ],
  ['ｄｅｓｋ．example.com:8443', { origin: 'https://desk.example.com:8443' }],
  ['localhost:3000', { origin: 'http://localhost:3000' }],
  ['http://desk.example.com', { fault: 'insecure' }],
  ['http://localhost.example.com', { fault: 'insecure' }],
  ['', { fault: 'invalid' }],
  ['ada@example.com', { fault: 'invalid' }],
  ['my clinic', { fault: 'invalid' }],
  ['ftp://example.com', { fault: 'invalid' }],
])('the server address %j', (typed, parsed) => {
  expect(parseServerAddress(typed)).toEqual(parsed);
});

test('Sign-in explains a bad address, an unreachable server and a missing profile, and remembers the address', async () => {
  await launch();
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  await type('Server address', 'http://desk.example.com');
  await signIn();
  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);

  await type('Server address', ' Desk.Example.com/agent/ ');
  await server.setReachable(false);
  await signIn();
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();

  await server.setReachable(true);
  const profile = server.replies['GET /me'];
  server.replies['GET /me'] = refusal('not_an_agent');
  await press('Retry');
  expect(
    screen.getByText("Your account isn't set up as an agent"),
  ).toBeOnTheScreen();
  expect(tablet.keychain.size).toBe(0);

  server.replies['GET /me'] = profile;
  await launch();
  await signIn();
  await launch();
  expect(screen.getByText('Riverside Clinic')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Admin')).toBeNull();
  expect(new Set(server.requests.map(request => request.server))).toEqual(
    new Set(['https://desk.example.com']),
  );
});

test('a 401 refreshes once, and a second returns to Sign-in', async () => {
  await atHome();
  tablet.tokenEndpoint = jest.fn(async () => ({
    accessToken: 'ada-2',
    refreshToken: 'refresh-2',
  }));
  server.replies['PUT /agents/me/status'] = refusal('unauthenticated');
  await press('Away', 'radio');
  expect(
    server.sent('PUT /agents/me/status').map(({ token }) => token),
  ).toEqual(['ada-1', 'ada-2']);
  expect(tablet.tokenEndpoint).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(tablet.keychain.size).toBe(0);
});

test('a refresh that cannot reach the sign-in service signs nobody out', async () => {
  await atHome();
  server.replies['PUT /agents/me/status'] = refusal('unauthenticated');
  await press('Away', 'radio');
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(tablet.keychain.size).toBe(1);
});

test('being signed out in a call stops the camera, and the log tells the story without names, notes or tokens', async () => {
  await inCall();
  await press('Notes');
  await type('Notes', 'A private matter');
  await server.setReachable(false);
  await server.setReachable(true);
  await server.emit('dismissed', { reason: 'signed_out' });
  expect(mediaRoom.room).toBeNull();
  expect(tablet.awake).toBe(false);

  await press('Connection log');
  await press('Copy the log');
  expect(tablet.clipboard).toMatch(
    /session call-1 live[^]*network lost[^]*socket reconnecting[^]*socket online[^]*signed out: expired/,
  );
  expect(tablet.clipboard).not.toMatch(/Carmen|Ada|private|ada-1|refresh-1/);

  await press('Back');
  for (let line = 0; line < LOG_LENGTH; line += 1) {
    connectionLog.add('video', `line ${line}`);
  }
  await pass();
  expect(connectionLog.entries()).toHaveLength(LOG_LENGTH);
});
