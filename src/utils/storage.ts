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

  /** Every value whose key starts this way, by the rest of its key. */
  async readUnder<Value>(start: string): Promise<Record<string, Value>> {
    const head = PREFIX + start;
    const keys = (await AsyncStorage.getAllKeys()).filter(key =>
      key.startsWith(head),
    );
    const texts = Object.entries(await AsyncStorage.getMany(keys));
    return Object.fromEntries(
      texts.flatMap(([key, text]) =>
        text ? [[key.slice(head.length), JSON.parse(text)]] : [],
      ),
    );
  },
};
