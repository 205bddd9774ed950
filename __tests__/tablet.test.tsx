import { Picker } from '@react-native-picker/picker';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, Dimensions, Platform } from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import App from '../App';
import { name as appName } from '../app.json';
import '../index';
import { STAGE_VERSION } from '../protocol/stage';
import { tablet } from '../src/platform/testing/tablet';
import { startServer } from './tablet/server';
import { stage } from './tablet/stage';

// Metro takes these two from their sources, where Jest would take their compiled files.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-webview', () => require('react-native-webview/src'));
jest.mock(
  'react-native-webview/src/RNCWebViewNativeComponent',
  () => require('./tablet/nativeWebView').nativeWebView,
);

const ios = Platform.OS === 'ios';
const HOUR = 60 * 60 * 1000;
let server: Awaited<ReturnType<typeof startServer>>;

configure({ asyncUtilTimeout: 60_000 });
beforeAll(async () => {
  // A real socket's events arrive when they will, and not inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // The sheet passes dependency lists for the browser's sake, and Reanimated warns of each.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  server = await startServer();
});
afterAll(() => server.stop());

const system = (action: () => unknown) =>
  act(async () => {
    action();
  });
const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const statusIs = (status: string) =>
  waitFor(async () =>
    expect(await server.get('/me')).toMatchObject({ status }),
  );
const notified = (...ids: string[]) =>
  waitFor(() => expect([...tablet.notifications.keys()]).toEqual(ids));

function turnTo(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  return system(() => Dimensions.set({ window: size, screen: size }));
}

async function signIn() {
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    server.url,
  );
  await press('Sign in with your organisation');
  await screen.findByText('No one is waiting');
  expect(tablet.keychain.size).toBe(1);
  expect(stage.view().props).toMatchObject({
    newSource: { uri: `${server.url}/stage/` },
    mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    mediaPlaybackRequiresUserAction: false,
  });
  await stage.load();
}

async function allowTheCameraInSettings() {
  tablet.permissions.camera = 'unasked';
  tablet.promptAnswer = 'denied';
  await press('Available', 'radio');
  await press('Open Settings');
  expect(tablet.settingsOpened).toBe(1);
  await statusIs('offline');

  await system(() => tablet.setAppState('background'));
  tablet.permissions.camera = 'granted';
  await system(() => tablet.setAppState('active'));
  await waitFor(() => expect(screen.queryByText('Open Settings')).toBeNull());
}

async function goAvailable() {
  await press('Available', 'radio');
  await screen.findByRole('radio', { name: 'Available', checked: true });
  expect(tablet.awake).toBe(true);
}

/** An iPad cannot ring in the background, so it goes Away and says so. */
async function answerOnIos() {
  await system(() => tablet.setAppState('background'));
  await statusIs('away');
  await notified('away');
  await system(() => tablet.setAppState('active'));
  await notified();
  await screen.findByRole('radio', { name: 'Away', checked: true });
  await goAvailable();

  const customer = await server.caller('Carmen');
  await waitFor(() => expect(tablet.sound).toMatch(/chime/));
  await press('Accept');
  return customer;
}

async function answerOnAndroid() {
  await system(() => tablet.setAppState('background'));
  const customer = await server.caller('Carmen');
  await notified('offer');
  await waitFor(() => expect(tablet.sound).toMatch(/chime/));
  await system(() => tablet.pressNotificationAction('offer', 'accept'));
  // Android kills an app that starts a camera service from the background.
  await statusIs('busy');
  await notified();
  await system(() => tablet.setAppState('active'));
  await notified('call');
  return customer;
}

async function relaySignals(
  customer: Awaited<ReturnType<typeof server.caller>>,
) {
  await waitFor(() =>
    expect(stage.wishes()).toMatchObject({
      online: true,
      room: { place: 'main' },
    }),
  );
  const { name: room, selfId, peers } = stage.wishes().room;
  const data = { sdp: 'offer' };
  // A signal is dropped while a socket is being replaced, so both sides repeat it, as peers do.
  await waitFor(async () => {
    await stage.say({
      type: 'signal',
      signal: { room, to: peers[0].id, data },
    });
    await customer.ask('signal', { room, to: selfId, data });
    expect(customer.received('signal')[0]).toMatchObject({ data });
    expect(stage.heard('signal')[0]).toMatchObject({ signal: { data } });
  });
}

async function keepTheCallThroughInterruptions() {
  const mounted = stage.view();
  await press('Mute');
  await turnTo(820, 1180);
  await press('Fullscreen');
  if (ios) {
    await stage.say({ type: 'tap' });
    await press('Exit fullscreen');
  } else {
    await system(tablet.pressBack);
    await system(tablet.pressBack);
  }
  expect(screen.getByRole('button', { name: 'Fullscreen' })).toBeTruthy();
  await system(() => tablet.setAppState('background'));
  await system(() => tablet.setAppState('active'));
  await system(() => tablet.setNetwork('cellular'));
  expect(stage.view() === mounted).toBe(true);
  expect(tablet.backPresses).toBe(0);
  await statusIs('busy');

  await stage.crash();
  await waitFor(() => expect(stage.view() === mounted).toBe(false));
  await stage.load();
  expect(stage.wishes()).toMatchObject({
    muted: true,
    room: { place: 'main' },
  });
}

async function wrapUp() {
  await press('End');
  await screen.findByRole('heading', { name: 'Wrap-up' });
  await waitFor(() => expect(stage.wishes().room).toBeNull());
  await notified();
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'followup');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Ring back on Monday');
  await press('Save');
  await statusIs('available');
  expect(JSON.stringify(await server.get('/calls'))).toMatch(
    /"followup".*"Ring back on Monday"/,
  );
}

test('an agent signs in, takes a call and wraps it up, on the real server', async () => {
  expect(AppRegistry.getAppKeys()).toContain(appName);
  await turnTo(1180, 820);
  render(<App />);
  await signIn();
  await allowTheCameraInSettings();
  await goAvailable();

  const customer = await (ios ? answerOnIos() : answerOnAndroid());
  await relaySignals(customer);
  await waitFor(() => expect(tablet.sound).toBeNull());
  await keepTheCallThroughInterruptions();
  await wrapUp();

  const [expired] = tablet.keychain.values();
  await server.advance(HOUR);
  await press('Away', 'radio');
  await statusIs('away');
  expect([...tablet.keychain.values()]).not.toEqual([expired]);
  await waitFor(() => expect(tablet.awake).toBe(false));

  await stage.load(STAGE_VERSION + 1);
  await screen.findByText(/Update the app/);
});
