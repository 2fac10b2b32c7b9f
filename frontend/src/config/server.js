import { Platform } from 'react-native';

/** The web build talks to the server that served it. A phone build takes EXPO_PUBLIC_SERVER_URL. */
export const serverUrl = () =>
  Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_SERVER_URL;
