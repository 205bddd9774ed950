import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

export type Grant = 'granted' | 'denied' | 'unasked';
type Tokens = { accessToken: string; refreshToken: string };
export type SignInRequest = {
  issuer: string;
  redirectUrl: string;
  clientId: string;
  scopes: string[];
  parameters: Record<string, string>;
};

async function unreachable(): Promise<never> {
  throw Object.assign(new Error('Network error'), {
    code: 'service_configuration_fetch_error',
  });
}

const factorySettings = () => ({
  appState: 'active',
  network: { type: 'wifi', isConnected: true, details: {} },
  permissions: {
    camera: 'granted' as Grant,
    microphone: 'granted' as Grant,
    notifications: 'granted' as Grant,
  },
  /** What the agent answers to a permission prompt. */
  promptAnswer: 'granted' as Grant,
  settingsOpened: 0,
  keychain: new Map<string, string>(),
  clipboard: '',
  awake: false,
  /** The file that is sounding. */
  sound: null as string | null,
  notifications: new Map<string, any>(),
  finishedFetches: [] as string[],
  /** Android runs a paused app's timers only while one of these does. */
  runningTasks: new Set<number>(),
  backPresses: 0,
  signInPage: unreachable as (request: SignInRequest) => Promise<Tokens>,
  tokenEndpoint: unreachable as (
    request: SignInRequest,
    refreshToken: string,
  ) => Promise<Tokens>,
});

/** The device behind the mocked native modules: tests read its state and act as its system. */
export const tablet = {
  ...factorySettings(),

  reset() {
    tablet.setAppState('active');
    Object.assign(tablet, factorySettings());
  },

  setAppState(state: 'active' | 'inactive' | 'background') {
    tablet.appState = state;
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  },

  setNetwork(type: 'wifi' | 'cellular' | 'none', details = {}) {
    tablet.network = { type, isConnected: type !== 'none', details };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', tablet.network);
  },

  /** What MainActivity does as it pauses. */
  startTimerTask(id: number) {
    tablet.runningTasks.add(id);
    AppRegistry.startHeadlessTask(id, 'KeepTimersRunning', {});
  },

  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),

  wakeForFetch: (taskId: string) =>
    DeviceEventEmitter.emit('fetch', { taskId }),

  /** Android hands a backgrounded app its notification events as a headless task. */
  pressNotificationAction(notificationId: string, actionId: string) {
    const notification = tablet.notifications.get(notificationId);
    const { pressAction } = notification[Platform.OS].actions.find(
      (action: any) => action.pressAction.id === actionId,
    );
    const ACTION_PRESS = 2;
    AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', {
      type: ACTION_PRESS,
      detail: { notification, pressAction },
    });
  },
};
