import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { Glyph } from '../services/device/fonts';
import { radius, TOUCH } from '../styles/theme';

/** `name` is a Material Design icon. Write it out whole: the web build ships only the names it finds in the source. */
export const Icon = memo(function Icon({ name, size = 24, color = 'secondary', tone }) {
  const { colors, tones } = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />;
});

export function IconTile({ name, tone = 'green', size = TOUCH, round }) {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.pill : radius.md,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} tone={tone} size={size * 0.54} />
    </View>
  );
}
