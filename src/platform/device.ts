import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { nanoid } from '@reduxjs/toolkit';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getVersion } from 'react-native-device-info';
import type { Device } from './types';

const ID_KEY = 'video-desk.device';

async function loadId(): Promise<string> {
  const id = (await AsyncStorage.getItem(ID_KEY)) ?? nanoid();
  await AsyncStorage.setItem(ID_KEY, id);
  return id;
}

let installId: Promise<string> | undefined;

export const device: Device = {
  version: getVersion(),
  defaultServerUrl: __DEV__ ? 'http://localhost:3000' : '',
  hasWebRtc: true,
  id: () => (installId ??= loadId()),
  copyText: async text => Clipboard.setString(text),
  keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};
