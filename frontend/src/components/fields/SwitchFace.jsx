import { Switch, View } from 'react-native';
import { useTheme } from '../../contexts/PreferencesContext';

/** How a Toggle looks. Its row takes the taps and speaks for it. */
export function SwitchFace({ value }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        trackColor={{ true: colors.brand, false: colors.fieldBorder }}
        thumbColor={colors.onScrim}
      />
    </View>
  );
}
