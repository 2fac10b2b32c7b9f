import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

export { deleteItemAsync as removeSecret, getItemAsync as readSecret } from 'expo-secure-store';

/** iOS starts the app on a locked phone when a video's upload ends, and by default the keychain is shut then. */
export const writeSecret = (key, value) =>
  setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
