import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { device } from '../platform/device';
import { lifecycle } from '../platform/lifecycle';
import { permissions } from '../platform/permissions';
import type { PermissionStatuses, Ringtone } from '../platform/types';
import { storage } from '../utils/storage';
import type { AppState, AppThunk } from '.';
import { toastShown } from './toast';

type Device = {
  id: string;
  foreground: boolean;
  /** It has a network, whether or not the server answers there. */
  networked: boolean;
  microphoneMissing: boolean;
  permissions: PermissionStatuses;
  ringtone: Ringtone;
  /** Set when this app and the server's video stage cannot work together. */
  outdated: 'appOutdated' | 'serverOutdated' | null;
};

const initialState: Device = {
  id: '',
  foreground: true,
  networked: true,
  microphoneMissing: false,
  permissions: {
    camera: 'unasked',
    microphone: 'unasked',
    notifications: 'unasked',
  },
  ringtone: 'chime',
  outdated: null,
};

/** What belongs to the device, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<Device>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { deviceChanged } = deviceSlice.actions;

export const restoreDevice = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(
    deviceChanged({
      id: await device.id(),
      foreground: lifecycle.isForeground(),
      ringtone:
        (await storage.read<Ringtone>('ringtone')) ?? initialState.ringtone,
    }),
  );
};

export const chooseRingtone =
  (ringtone: Ringtone): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(deviceChanged({ ringtone }));
    return storage.write('ringtone', ringtone);
  };

export const checkPermissions =
  (): AppThunk<Promise<void>> => async dispatch => {
    dispatch(deviceChanged({ permissions: await permissions.check() }));
  };

/** Asks for the camera and microphone if need be. Resolves to whether both may be used. */
export const requestCapture =
  (): AppThunk<Promise<boolean>> => async dispatch => {
    const statuses = await permissions.requestCapture();
    dispatch(deviceChanged({ permissions: statuses }));
    return statuses.camera !== 'denied' && statuses.microphone !== 'denied';
  };

/** Why no call can work here, whatever the camera and microphone. */
export const selectVideoFault = (
  state: AppState,
): Device['outdated'] | 'noWebRtc' =>
  device.hasWebRtc ? state.device.outdated : 'noWebRtc';

/** Resolves to whether a call can work here. If not, a toast says why: `blocked`, where access is refused. */
export const prepareForCall =
  (blocked: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const fault = selectVideoFault(getState());
    if (!fault && (await dispatch(requestCapture()))) {
      return true;
    }
    dispatch(toastShown(fault ? t(fault, { ns: 'stage' }) : blocked));
    return false;
  };

export const requestNotifications =
  (): AppThunk<Promise<void>> => async dispatch => {
    dispatch(
      deviceChanged({ permissions: await permissions.requestNotifications() }),
    );
  };
