import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';

const KEY = 'serverUrl';
const ADDRESS = /^(https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?=\/|$)/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Reads a typed or pasted address as `{origin}`, or as a `{problem}`: `invalid` or `insecure`. */
export function parseServer(text) {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  const [origin, scheme, host] = ADDRESS.exec(typed.includes('://') ? typed : `https://${typed}`) ?? [];
  if (!origin) return { problem: 'invalid' };
  if (scheme === 'http' && !__DEV__ && !LOOPBACK.test(host)) return { problem: 'insecure' };
  return { origin };
}

const BUILT_IN = parseServer(process.env.EXPO_PUBLIC_SERVER_URL ?? '').origin;

/** A build with no usable address of its own asks for one. */
export const ASKS_FOR_SERVER = !BUILT_IN;

let current = BUILT_IN ?? parseServer(getItem(KEY) ?? '').origin;

export const serverUrl = () => current;

export function setServerUrl(origin) {
  // It is read at every start, and iOS may start the app on a locked phone.
  setItem(KEY, origin, { keychainAccessible: AFTER_FIRST_UNLOCK });
  current = origin;
}
