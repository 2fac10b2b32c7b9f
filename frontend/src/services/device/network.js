import NetInfo from '@react-native-community/netinfo';
import { absoluteUrl } from '../api';

/** Calls `listener(online)` now and on each change. Returns a function that stops it. */
export function watchNetwork(listener) {
  // NetInfo would otherwise probe a Google address.
  NetInfo.configure({ reachabilityUrl: absoluteUrl('/health'), reachabilityTest: async ({ ok }) => ok });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
