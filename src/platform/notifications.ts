import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { permissions } from './permissions';
import type { Notice, Notifications, OfferAnswer } from './types';

type Kind = 'offer' | 'away' | 'call';

const IMPORTANCE: Record<Kind, AndroidImportance> = {
  offer: AndroidImportance.HIGH,
  away: AndroidImportance.DEFAULT,
  call: AndroidImportance.LOW,
};

const answerListeners = new Set<(answer: OfferAnswer) => void>();

async function onEvent({ type, detail }: Event): Promise<void> {
  const offerId = detail.notification?.data?.offerId;
  const answer = detail.pressAction?.id;
  if (
    type === EventType.ACTION_PRESS &&
    typeof offerId === 'string' &&
    (answer === 'accept' || answer === 'decline')
  ) {
    answerListeners.forEach(listener => listener({ offerId, answer }));
  }
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);
// The service has no work of its own, and lives until `hideCall`.
notifee.registerForegroundService(() => new Promise(() => {}));

/** Showing takes two native calls, and a hide must not slip in between them. */
const inTurn = pLimit(1);

/** Android reads a notification's text as HTML, and customers choose their own names. */
function plain(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function display(
  kind: Kind,
  { title, body, category }: Notice,
  android: NotificationAndroid = {},
  data: Record<string, string> = {},
): Promise<void> {
  await notifee.createChannel({
    id: kind,
    name: category,
    importance: IMPORTANCE[kind],
  });
  await notifee.displayNotification({
    id: kind,
    title: plain(title),
    body: plain(body),
    data,
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...android,
    },
  });
}

async function startCallService(notice: Notice): Promise<void> {
  const { camera, microphone } = await permissions.check();
  // Android kills an app that starts a service for a permission it does not hold.
  const foregroundServiceTypes = [
    camera === 'granted' &&
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
    microphone === 'granted' &&
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  ].filter(type => type !== false);
  if (foregroundServiceTypes.length > 0) {
    await display('call', notice, {
      asForegroundService: true,
      foregroundServiceTypes,
      category: AndroidCategory.CALL,
      ongoing: true,
      autoCancel: false,
    });
  }
}

export const notifications: Notifications = {
  showOffer: notice =>
    inTurn(() =>
      display(
        'offer',
        notice,
        {
          category: AndroidCategory.CALL,
          timeoutAfter: Math.max(1, Math.round(notice.expiresInMs)),
          actions: [
            { title: notice.declineLabel, pressAction: { id: 'decline' } },
            {
              title: notice.acceptLabel,
              pressAction: { id: 'accept', launchActivity: 'default' },
            },
          ],
        },
        { offerId: notice.offerId },
      ),
    ),
  hideOffer: () => inTurn(() => notifee.cancelNotification('offer')),
  onOfferAnswer(listener) {
    answerListeners.add(listener);
    return () => answerListeners.delete(listener);
  },
  showAway: notice => inTurn(() => display('away', notice)),
  hideAway: () => inTurn(() => notifee.cancelNotification('away')),
  async showCall(notice) {
    if (Platform.OS === 'android') {
      await inTurn(() => startCallService(notice));
    }
  },
  hideCall: () => inTurn(() => notifee.stopForegroundService()),
};
