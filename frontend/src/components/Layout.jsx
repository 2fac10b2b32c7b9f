import { StyleSheet, View } from 'react-native';
import { mapValues } from '#common/collections.js';
import { useTheme } from '../contexts/PreferencesContext';
import { space } from '../styles/theme';

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
const aligned = StyleSheet.create(
  Object.fromEntries(
    ['center', 'flex-start', 'flex-end', 'stretch'].map((alignItems) => [
      alignItems,
      { flexDirection: 'row', alignItems },
    ]),
  ),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

/** `gap` is a key of `space`. `grow` takes the room left in a row. */
export const Column = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...props} />
);

/** `wrap` lets children move to the next line; `spread` pushes them to the ends. */
export const Row = ({ gap = 'sm', grow, wrap, spread, align = 'center', style, ...props }) => (
  <View
    style={[
      aligned[align],
      gaps[gap],
      grow && styles.grow,
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...props}
  />
);

export const Divider = () => <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
