import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { TokenStorage } from '../types';

const KEY = 'video-desk.tokens';
/** The Keychain outlives an uninstall, and this mark does not. */
const WRITTEN_BY_THIS_INSTALL = 'video-desk.has-tokens';

export const tokenStorage: TokenStorage = {
  async read() {
    const ours = await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL);
    return ours ? (await EncryptedStorage.getItem(KEY)) ?? null : null;
  },
  async write(value) {
    await EncryptedStorage.setItem(KEY, value);
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
  },
  async erase() {
    // The Keychain fails to remove what it does not hold.
    if (await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL)) {
      await AsyncStorage.removeItem(WRITTEN_BY_THIS_INSTALL);
      await EncryptedStorage.removeItem(KEY);
    }
  },
  exclusively: pLimit(1),
};
