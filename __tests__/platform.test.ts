import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { lifecycle } from '../src/platform/lifecycle';
import { notifications } from '../src/platform/notifications';
import { permissions } from '../src/platform/permissions';
import { ringer } from '../src/platform/ringer';
import {
  forgetSignIn,
  renewAccessToken,
  restoreSignIn,
  signIn,
} from '../src/platform/signIn/credentials';
import { tablet } from '../src/platform/testing/tablet';

const android = Platform.OS === 'android';
const issuer = {
  issuer: 'https://desk.example/oidc',
  clientId: 'video-desk',
  scopes: ['openid'],
};
const notice = { title: 'Call', body: 'Billing', category: 'Calls' };
const settle = () => new Promise(resolve => setImmediate(resolve));
const failWith = (code: string, message: string) => async () => {
  throw Object.assign(new Error(message), { code });
};

beforeEach(() => tablet.reset());

describe('sign-in', () => {
  beforeEach(async () => {
    tablet.signInPage = async () => ({ accessToken: 'a1', refreshToken: 'r1' });
    await signIn(issuer);
  });

  test('keeps tokens in encrypted storage alone, until sign-out', async () => {
    const plain = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(plain)).not.toMatch(/a1|r1/);
    expect(await restoreSignIn()).toBe('a1');
    await forgetSignIn();
    expect(tablet.keychain.size).toBe(0);
  });

  test('ignores tokens that an earlier install left in the Keychain', async () => {
    await AsyncStorage.clear();
    expect(await restoreSignIn()).toBeNull();
  });

  test('spends each refresh token once, however many requests fail together', async () => {
    const spent: string[] = [];
    tablet.tokenEndpoint = async (_request, token) => {
      const next = spent.push(token) + 1;
      return { accessToken: `a${next}`, refreshToken: `r${next}` };
    };
    const renewed = await Promise.all(['a1', 'a1', 'a1'].map(renewAccessToken));
    expect(renewed).toEqual(['a2', 'a2', 'a2']);
    expect(await renewAccessToken('a2')).toBe('a3');
    expect(spent).toEqual(['r1', 'r2']);
  });

  test.each([
    ['invalid_grant', 'refused'],
    ['token_refresh_failed', 'unreachable'],
    ['server_error', 'unreachable'],
  ])('a refresh that fails with %s is %s', async (code, reason) => {
    tablet.tokenEndpoint = failWith(code, 'Failed');
    await expect(renewAccessToken('a1')).rejects.toMatchObject({ reason });
  });

  test('a closed sign-in page is not an error', async () => {
    tablet.signInPage = android
      ? failWith('authentication_error', 'User cancelled flow')
      : failWith(
          'authentication_failed',
          'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
        );
    expect(await signIn(issuer)).toBeNull();
  });
});

test('a refused permission stays refused until Settings grants it', async () => {
  tablet.permissions.camera = 'unasked';
  tablet.promptAnswer = 'denied';
  expect(await permissions.check()).toMatchObject({ camera: 'unasked' });
  await permissions.requestCapture();
  expect(await permissions.check()).toMatchObject({ camera: 'denied' });
  tablet.permissions.camera = 'granted';
  expect(await permissions.check()).toMatchObject({ camera: 'granted' });
});

describe('notifications', () => {
  const offer = {
    ...notice,
    offerId: 'o1',
    acceptLabel: 'Accept',
    declineLabel: 'Decline',
    expiresInMs: 20_000,
  };

  test('an offer withdrawn at once leaves nothing behind', async () => {
    await Promise.all([
      notifications.showOffer(offer),
      notifications.hideOffer(),
    ]);
    expect(tablet.notifications.size).toBe(0);
  });

  test("a customer's name is never read as markup", async () => {
    await notifications.showOffer({ ...offer, title: '<b>A & B' });
    expect(tablet.notifications.get('offer').title).toBe(
      android ? '&lt;b>A &amp; B' : '<b>A & B',
    );
  });

  test("Android's call service claims only what is granted", async () => {
    const MICROPHONE = 128;
    tablet.permissions.camera = 'denied';
    await notifications.showCall(notice);
    expect(
      tablet.notifications.get('call')?.android.foregroundServiceTypes,
    ).toEqual(android ? [MICROPHONE] : undefined);
    await notifications.hideCall();
    expect(tablet.notifications.size).toBe(0);
  });
});

test('a ringtone stopped while it loads never sounds', async () => {
  ringer.ring('chime');
  ringer.stop();
  await settle();
  expect(tablet.sound).toBeNull();
  ringer.ring('pulse');
  await settle();
  expect(tablet.sound).toBe(android ? 'pulse' : '/VideoDesk.app/pulse.wav');
  ringer.stop();
  expect(tablet.sound).toBeNull();
});

test('a system prompt does not count as leaving the app', () => {
  const seen: boolean[] = [];
  const stop = lifecycle.onForegroundChange(now => seen.push(now));
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(
    tablet.setAppState,
  );
  stop();
  expect(seen).toEqual([false, true]);
});

test('a switch of network is reported, and a change of signal is not', async () => {
  const seen: boolean[] = [];
  const stop = lifecycle.onNetworkChange(online => seen.push(online));
  await settle();
  tablet.setNetwork('wifi', { strength: 40 });
  tablet.setNetwork('cellular');
  tablet.setNetwork('none');
  stop();
  expect(seen).toEqual([true, false]);
});

test('a background fetch is finished even when its task fails', async () => {
  const stop = lifecycle.onBackgroundFetch(failWith('offline', 'Offline'));
  tablet.wakeForFetch('f1');
  await settle();
  stop();
  expect(tablet.finishedFetches).toEqual(['f1']);
});

test('the task that keeps timers running in the background lasts only while they are wanted', async () => {
  const release = lifecycle.keepTimersRunning();
  tablet.startTimerTask(7);
  await settle();
  expect([...tablet.runningTasks]).toEqual([7]);
  release();
  tablet.startTimerTask(8);
  await settle();
  expect([...tablet.runningTasks]).toEqual([]);
});
