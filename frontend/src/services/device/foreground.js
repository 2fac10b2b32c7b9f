import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

/** Calls `listener` when the app enters or leaves the foreground. Returns a function that stops it. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
