/* eslint-env jest */
// Jest's setup file. It replaces what is written in Swift, Objective-C, Kotlin and Java, so each
// library's own JavaScript, with its validation, still runs. The exceptions ship their own mocks.
require('react-native-gesture-handler/jestSetup');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.unmock('react-native/Libraries/AppState/AppState');

const { NativeModules, Platform } = require('react-native');
const { version } = require('../../../package.json');
const { tablet } = require('./tablet');

const android = Platform.OS === 'android';
const emitter = { addListener() {}, removeListeners() {} };
const nothing = async () => {};

function prompt(name) {
  if (tablet.permissions[name] === 'unasked') {
    tablet.permissions[name] = tablet.promptAnswer;
  }
}

const captureName = id => (/camera/i.test(id) ? 'camera' : 'microphone');

async function checkCapture(id) {
  return {
    granted: 'granted',
    unasked: 'denied',
    denied: android ? 'denied' : 'blocked',
  }[tablet.permissions[captureName(id)]];
}

function requestCapture(id) {
  prompt(captureName(id));
  return checkCapture(id);
}

async function notificationSettings() {
  const statuses = { granted: 1, denied: 0, unasked: android ? 0 : -1 };
  const authorizationStatus = statuses[tablet.permissions.notifications];
  return { authorizationStatus, android: {}, ios: {} };
}

const players = new Map();

function silence(key) {
  if (players.get(key) === tablet.sound) {
    tablet.sound = null;
  }
}

Object.assign(NativeModules, {
  AppState: {
    ...emitter,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: reply => reply({ app_state: tablet.appState }),
  },
  HeadlessJsTaskSupport: {
    notifyTaskFinished: id => tablet.runningTasks.delete(id),
  },
  DeviceEventManager: {
    invokeDefaultBackPressHandler: () => (tablet.backPresses += 1),
  },
  RNAppAuth: {
    authorize: (issuer, redirectUrl, clientId, _secret, scopes, parameters) =>
      tablet.signInPage({ issuer, redirectUrl, clientId, scopes, parameters }),
    refresh: (issuer, redirectUrl, clientId, _secret, token, scopes) =>
      tablet.tokenEndpoint(
        { issuer, redirectUrl, clientId, scopes, parameters: {} },
        token,
      ),
  },
  RNEncryptedStorage: {
    getItem: async key => tablet.keychain.get(key) ?? null,
    setItem: async (key, value) => tablet.keychain.set(key, value),
    removeItem: async key => tablet.keychain.delete(key),
  },
  RNPermissions: {
    check: checkCapture,
    request: requestCapture,
    requestMultiple: ids => Promise.all(ids.map(requestCapture)),
    openSettings: async () => (tablet.settingsOpened += 1),
  },
  NotifeeApiModule: {
    ...emitter,
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: notificationSettings,
    requestPermission() {
      prompt('notifications');
      return notificationSettings();
    },
    createChannel: nothing,
    displayNotification: async notification =>
      tablet.notifications.set(notification.id, notification),
    cancelNotification: async id => tablet.notifications.delete(id),
    cancelAllNotificationsWithIds: async ([id]) =>
      tablet.notifications.delete(id),
    stopForegroundService: async () =>
      tablet.notifications.forEach(({ id, android: options }) => {
        if (options.asForegroundService) {
          tablet.notifications.delete(id);
        }
      }),
  },
  RNSound: {
    ...emitter,
    getDirectories: () => ({ MainBundlePath: '/VideoDesk.app' }),
    prepare(file, key, _options, ready) {
      players.set(key, file);
      process.nextTick(() => ready(null, { duration: 2.4 }));
    },
    play: key => (tablet.sound = players.get(key)),
    stop: silence,
    release: silence,
    setLooping() {},
    setNumberOfLoops() {},
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => tablet.network,
  },
  RNBackgroundFetch: {
    ...emitter,
    configure: nothing,
    stop: nothing,
    finish: taskId => tablet.finishedFetches.push(taskId),
  },
  RNDeviceInfo: {
    ...emitter,
    appVersion: version,
    bundleId: 'com.videodesk.dev',
  },
  RNCClipboard: { ...emitter, setString: text => (tablet.clipboard = text) },
  ReactNativeKCKeepAwake: {
    activate: () => (tablet.awake = true),
    deactivate: () => (tablet.awake = false),
  },
  RNEdgeToEdge: {
    onColorSchemeChange() {},
    setStatusBarStyle() {},
    setNavigationBarStyle() {},
    setStatusBarHidden() {},
    setNavigationBarHidden() {},
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier() {} },
  RNDocumentPicker: { pick: async () => [] },
  RNViewShot: { captureRef: async () => 'data:image/jpeg;base64,' },
  ReactNativeBlobUtil: {
    ...emitter,
    getConstants: () => ({ CacheDir: '/cache' }),
    fetchBlob() {},
    fetchBlobForm() {},
  },
});
