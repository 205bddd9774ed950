import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'video-desk.';

/** JSON values that stay on this device. Tokens are kept elsewhere, encrypted. */
export const storage = {
  async read<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await AsyncStorage.getItem(PREFIX + key)) ?? 'null');
  },

  /** Writing nothing erases the key. */
  write(key: string, value: unknown): Promise<void> {
    return value === null || value === undefined
      ? AsyncStorage.removeItem(PREFIX + key)
      : AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
  },

  async keys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys())
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length));
  },
};
