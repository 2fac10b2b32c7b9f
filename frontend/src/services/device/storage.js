import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOtherTabs } from './tabs';

/** The part of the device's storage whose keys begin with `prefix`. */
export function storageArea(prefix) {
  const keys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    read: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
    write: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    writeText: (key, text) => AsyncStorage.setItem(prefix + key, text),
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    /** `[key, text]` pairs. */
    entries: async () =>
      (await AsyncStorage.multiGet(await keys())).map(([key, text]) => [key.slice(prefix.length), text]),
    clear: async () => AsyncStorage.multiRemove(await keys()),
    watch: (listener) => watchOtherTabs(prefix, listener),
  };
}

export const deviceStorage = storageArea('device:');

/** One part of a user's storage, such as `outbox`; or with no part, all of it. */
export const userStorage = (userId, part) => storageArea(`user:${userId}:${part ? `${part}:` : ''}`);
