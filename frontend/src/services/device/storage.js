import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOtherTabs } from './tabs';

/** Users whose data has been wiped. A fetch that ends after that must not write it back. */
const closedUsers = new Set();

/** The part of the device's storage whose keys begin with `prefix`. */
function storageArea(prefix, userId) {
  const keys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const writeText = async (key, text) => closedUsers.has(userId) || AsyncStorage.setItem(prefix + key, text);
  return {
    read: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
    write: (key, value) => writeText(key, JSON.stringify(value)),
    writeText,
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
export const userStorage = (userId, part) => storageArea(`user:${userId}:${part ? `${part}:` : ''}`, userId);

export const openUserStorage = (userId) => closedUsers.delete(userId);
export const closeUserStorage = (userId) => closedUsers.add(userId);
export const isUserStorageClosed = (userId) => closedUsers.has(userId);
