import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. The page's content policy keeps other scripts away from its storage.
export const { getItem: readSecret, setItem: writeSecret, removeItem: removeSecret } = AsyncStorage;
