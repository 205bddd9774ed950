import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Lifecycle } from './types';

// By default NetInfo polls a Google address, and a clinic's network may have no internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `inactive` is a permission prompt, Control Centre or the app switcher.
const isForeground = (): boolean => AppState.currentState !== 'background';

let timersWanted = Promise.resolve();
// Android runs timers in the background only during a task. MainActivity starts this one as it pauses.
AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => timersWanted);

export const lifecycle: Lifecycle = {
  suspendsInBackground: Platform.OS === 'ios',
  isForeground,

  keepTimersRunning() {
    let release: () => void;
    timersWanted = new Promise(resolve => {
      release = resolve;
    });
    return () => release();
  },

  onForegroundChange(listener) {
    let foreground = isForeground();
    const subscription = AppState.addEventListener('change', state => {
      if (foreground !== (state !== 'background')) {
        foreground = !foreground;
        listener(foreground);
      }
    });
    return () => subscription.remove();
  },

  onNetworkChange(listener) {
    let last: string | undefined;
    // Android also reports every change of signal strength.
    return NetInfo.addEventListener(({ isConnected, type, details }) => {
      const online = isConnected !== false;
      const address = details && 'ipAddress' in details && details.ipAddress;
      const network = online ? `${type} ${address}` : 'offline';
      const changed = last ? network !== last : !online;
      last = network;
      if (changed) {
        listener(online);
      }
    });
  },

  onBackgroundFetch(task) {
    const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
    BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      taskId => Promise.allSettled([task()]).then(() => finish(taskId)),
      finish,
      // It is refused where Background App Refresh is off; a return still resyncs.
    ).catch(() => {});
    return () => BackgroundFetch.stop();
  },
};
