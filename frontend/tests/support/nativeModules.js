// Stand-ins for what jest-expo does not provide. Each has the shape of its library's source, and no more of it
// than the app calls. expo-file-system brings an in-memory disk of its own.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://server.test';

// Node has these, and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'])
  delete Intl[name];

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    getRandomValues: randomFillSync,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  };
});

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  const phone = { locked: false };
  function read(key) {
    const { value = null, keychainAccessible } = keychain.get(key) ?? {};
    if (value && phone.locked && !keychainAccessible) throw new Error('User interaction is not allowed.');
    return value;
  }
  const write = (value, key, options) => void keychain.set(key, { value, ...options });
  return {
    phone,
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeySync: read,
    setValueWithKeySync: write,
    getValueWithKeyAsync: async (key) => read(key),
    setValueWithKeyAsync: async (...args) => write(...args),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

jest.mock('expo-image-picker', () => {
  const unasked = async () => ({ status: 'undetermined', granted: false, canAskAgain: true });
  return {
    ...jest.requireActual('expo-image-picker'),
    getCameraPermissionsAsync: jest.fn(unasked),
    getMediaLibraryPermissionsAsync: jest.fn(unasked),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  };
});

// Every photo is 3000 × 4000 once upright. `held` has the contexts and images that have not been released.
jest.mock('expo-image-manipulator', () => {
  const held = new Set();
  function shared(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  function manipulate() {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async ({ format }) => ({
      ...size,
      uri: require('./disk').writeFile(`shrunk.${format}`, 'small'),
    });
    return shared({
      resize(smaller) {
        size = smaller;
        return this;
      },
      renderAsync: async () => shared({ ...size, saveAsync }),
    });
  }
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate }, held };
});

jest.mock('expo-video', () => {
  function createVideoPlayer(first) {
    let source = first;
    return {
      // As on iOS, the item arrives after the promise has resolved.
      replaceAsync: async (next) => void setTimeout(() => (source = next)),
      generateThumbnailsAsync: async () => (source ? [{ frameOf: source }] : []),
      addListener: () => ({ remove() {} }),
      play: jest.fn(),
      release: jest.fn(),
    };
  }
  return {
    createVideoPlayer: jest.fn(createVideoPlayer),
    useVideoPlayer: (source) => require('react').useState(() => createVideoPlayer(source))[0],
    VideoView: 'VideoView',
  };
});

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const postMessage = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }));
    return createElement('WebView', props);
  }
  return { WebView, postMessage };
});

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  require('react-native').NativeModules[name] = { open: jest.fn() };

// The query cache tidies up minutes later, which would keep Jest waiting.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (...args) => setTimeout(...args).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
