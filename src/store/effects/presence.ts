import { t } from 'i18next';
import type { StatusChange } from '../../../protocol/agents';
import { getMe, putStatus } from '../../api/desk';
import { device } from '../../platform/device';
import { lifecycle } from '../../platform/lifecycle';
import { notifications } from '../../platform/notifications';
import { permissions } from '../../platform/permissions';
import { connectionLog } from '../../utils/connectionLog';
import { checkPermissions, deviceChanged, selectVideoFault } from '../device';
import { flushOutbox } from '../outbox';
import { selectCaptureDenied, selectSeat, selectStatus } from '../selectors';
import type { Scope } from './Scope';

/** If this is lost, so is the socket, and an agent without one is not rung either. */
function goAway(reason?: StatusChange['reason']): Promise<void> {
  return putStatus({ status: 'away', reason }).catch(() => {});
}

async function stepAwayInBackground(): Promise<void> {
  await Promise.all([
    goAway('background'),
    notifications.showAway(
      t('awayNotice', { ns: 'desk', returnObjects: true }),
    ),
  ]);
}

/** Follows the device: its network, its permissions, and whether the app is in view. */
export function followDevice(scope: Scope): void {
  const { dispatch, connection } = scope;

  scope.onClose(lifecycle.keepTimersRunning());
  void dispatch(checkPermissions());
  scope.onClose(permissions.onChange(() => dispatch(checkPermissions())));

  dispatch(deviceChanged({ networked: true }));
  scope.onClose(
    lifecycle.onNetworkChange(online => {
      connectionLog.add('device', online ? 'network changed' : 'network lost');
      dispatch(deviceChanged({ networked: online }));
      if (online) {
        connection.networkJoined();
      } else {
        connection.wake();
      }
    }),
  );

  dispatch(deviceChanged({ foreground: lifecycle.isForeground() }));
  scope.onClose(
    lifecycle.onForegroundChange(foreground => {
      connectionLog.add(
        'device',
        foreground ? 'in the foreground' : 'in the background',
      );
      dispatch(deviceChanged({ foreground }));
      if (foreground) {
        connection.wake();
        void notifications.hideAway();
      }
    }),
  );

  scope.onClose(
    lifecycle.onBackgroundFetch(async () => {
      if (scope.state.desk.link.status === 'refused') {
        return;
      }
      await dispatch(flushOutbox());
      const me = await getMe().catch(() => null);
      // Wrap-up can have run out, into Available, while the app was suspended.
      if (
        me?.status === 'available' &&
        lifecycle.suspendsInBackground &&
        !lifecycle.isForeground()
      ) {
        await stepAwayInBackground();
      }
    }),
  );

  scope.when(
    state =>
      lifecycle.suspendsInBackground &&
      !state.device.foreground &&
      selectStatus(state) === 'available',
    stepAwayInBackground,
  );

  // Wrap-up ends in Available by itself, and video can stop being possible at any time.
  scope.when(
    state =>
      selectStatus(state) === 'available' &&
      (selectCaptureDenied(state) !== null || state.device.microphoneMissing),
    () => goAway('devices'),
  );
  scope.when(
    state =>
      selectStatus(state) === 'available' && selectVideoFault(state) !== null,
    goAway,
  );

  scope.watch(
    state =>
      state.desk.link.status !== 'refused' &&
      (['available', 'wrapup'].includes(state.desk.server.me?.status ?? '') ||
        selectSeat(state) !== null),
    onDuty => device.keepAwake(onDuty),
  );
  scope.onClose(() => device.keepAwake(false));

  scope.watch(
    state => selectSeat(state) !== null,
    inCall => (inCall ? notifications.hideCall : undefined),
  );
  // Android starts the call's service only for an app that is in view.
  scope.when(
    state => selectSeat(state) !== null && state.device.foreground,
    () =>
      notifications.showCall(
        t('callNotice', { ns: 'call', returnObjects: true }),
      ),
  );
}
