import { t } from 'i18next';
import type { Connection } from '../../client/connection';
import { codeOf, isTransient } from '../../client/refusals';
import type { ChosenStatus } from '../../protocol/agents';
import { postOfferAnswer, putStatus } from '../api/desk';
import { errorText } from '../i18n';
import { mediaRoom } from '../media';
import { ringer } from '../platform/ringer';
import { connectionLog } from '../utils/connectionLog';
import type { AppThunk } from '.';
import { offerDismissed } from './desk';
import { prepareForCall, requestNotifications } from './device';
import { callLeft } from './notes';
import { flushOutbox } from './outbox';
import { selectMe, selectOnline, selectSeat } from './selectors';
import { toastShown } from './toast';

/** Dispatch it straight from the tap, which is what lets a browser play the ringtone later. */
export const chooseStatus =
  (status: ChosenStatus): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (status === 'available') {
      ringer.unlock();
      const blocked = t('permissions.blocked', { ns: 'desk' });
      if (!(await dispatch(prepareForCall(blocked)))) {
        return;
      }
      if (await mediaRoom.testMicrophone()) {
        dispatch(toastShown(t('devices.noMicrophone', { ns: 'desk' })));
        return;
      }
      if (mediaRoom.state.devices.camera.missing) {
        dispatch(toastShown(t('devices.noCamera', { ns: 'desk' })));
      }
      if (getState().device.permissions.notifications === 'unasked') {
        void dispatch(requestNotifications());
      }
    }
    await putStatus({ status });
  };

/** Rejects only when trying again could help. */
export const acceptOffer =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      await postOfferAnswer(id, 'accept');
    } catch (error) {
      if (isTransient(error)) {
        throw error;
      }
      if (codeOf(error) !== 'offer_accepted') {
        dispatch(offerDismissed(id));
        dispatch(toastShown(errorText(error)));
      }
    }
  };

/** A decline that is lost needs no retry: the offer runs out, and both count as a miss. */
export const declineOffer =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(offerDismissed(id));
    await postOfferAnswer(id, 'decline').catch(() => {});
  };

/** End, with or without a connection. Time without one is no part of the talk. */
export const leaveCall =
  (connection: Connection, { dropped = false } = {}): AppThunk =>
  (dispatch, getState) => {
    const seat = selectSeat(getState());
    const me = selectMe(getState());
    if (!seat || !me) {
      return;
    }
    const {
      id: sessionId,
      state,
      startedAt,
      partyName,
      participants,
    } = seat.session;
    const joinedAt =
      participants.find(({ id }) => id === seat.id)?.joinedAt ?? startedAt;
    const leftAt = connection.lastConnectedAt();
    const talkedMs = Math.max(0, leftAt - Math.max(startedAt, joinedAt));
    const wrapUp = {
      sessionId,
      partyName,
      dropped,
      durationSec: Math.round(talkedMs / 1000),
      endsAt: connection.now() + me.organisation.wrapUpSeconds * 1000,
      version: 0,
    };
    connectionLog.add('call', dropped ? 'gave up reconnecting' : 'ended here');
    dispatch(
      callLeft({
        sessionId,
        dropped,
        leftAt: selectOnline(getState()) ? undefined : leftAt,
        wrapUp: state === 'live' ? wrapUp : null,
      }),
    );
    void dispatch(flushOutbox());
  };
