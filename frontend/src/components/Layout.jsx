import { View } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { space } from '../styles/theme';

const GROW = { flex: 1, minWidth: 0 };

/** `gap` is a key of `space`. `grow` takes the room left in a row. */
export const Column = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[{ gap: space[gap] }, grow && GROW, style]} {...props} />
);

/** `wrap` lets children move to the next line; `spread` pushes them to the ends. */
export const Row = ({ gap = 'sm', grow, wrap, spread, align = 'center', style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', gap: space[gap], alignItems: align },
      grow && GROW,
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

export const Divider = () => <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
