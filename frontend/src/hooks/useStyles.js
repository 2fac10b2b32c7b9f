import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';

/** Turns `(theme) => styles` into a hook that builds them once for each theme. */
export function themedStyles(build) {
  const built = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return built.get(theme);
  };
}
