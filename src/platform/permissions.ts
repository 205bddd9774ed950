import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from './types';

const [CAMERA, MICROPHONE] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

// Android reports "not asked yet" and "refused" alike.
const asked = { capture: false, notifications: false };

async function captureStatus(name: Permission): Promise<PermissionStatus> {
  switch (await check(name)) {
    case 'blocked':
      return 'denied';
    case 'denied':
      return asked.capture ? 'denied' : 'unasked';
    default:
      // Missing hardware leaves nothing to grant: the stage says what it lacks.
      return 'granted';
  }
}

async function notificationStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'unasked';
    case AuthorizationStatus.DENIED:
      return Platform.OS === 'ios' || asked.notifications
        ? 'denied'
        : 'unasked';
    default:
      return 'granted';
  }
}

export const permissions: Permissions = {
  check: async () => ({
    camera: await captureStatus(CAMERA),
    microphone: await captureStatus(MICROPHONE),
    notifications: await notificationStatus(),
  }),
  async requestCapture() {
    await requestMultiple([CAMERA, MICROPHONE]);
    asked.capture = true;
    return permissions.check();
  },
  async requestNotifications() {
    await notifee.requestPermission();
    asked.notifications = true;
    return permissions.check();
  },
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  openSettings: () => openSettings('application'),
};
