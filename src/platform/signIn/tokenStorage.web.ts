import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../types';

const KEY = 'video-desk.tokens';
// IndexedDB, because localStorage may show the next lock holder an older value.
const database = createAsyncStorage(KEY);

export const tokenStorage: TokenStorage = {
  read: () => database.getItem(KEY),
  write: value => database.setItem(KEY, value),
  erase: () => database.removeItem(KEY),
  exclusively: async task => await navigator.locks.request(KEY, task),
};
