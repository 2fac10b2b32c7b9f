import { Text as NativeText } from 'react-native';
import { formatYen } from '#common/yen.js';
import { useTheme } from '../contexts/PreferencesContext';
import { MAX_TEXT_SCALE } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useStyles';
import { fontSize } from '../styles/theme';

const useSizes = themedStyles(({ textScale }) =>
  Object.fromEntries(
    Object.entries(fontSize).map(([name, size]) => [
      name,
      { fontSize: size * textScale, lineHeight: Math.round(size * textScale * 1.45) },
    ]),
  ),
);

/** `size` is a key of `fontSize`. `color` is a theme colour's name; `tone` takes a tone's text colour instead. */
export function Text({ size = 'body', color = 'text', tone, bold, align, heading, style, ...props }) {
  const { colors, tones, font, textScale } = useTheme();
  const look = { color: tone ? tones[tone].text : colors[color], textAlign: align };
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      style={[useSizes()[size], bold || heading ? font.bold : font.regular, look, style]}
      {...props}
    />
  );
}

const FIGURES = { fontVariant: ['tabular-nums'] };

/** An amount, right-aligned. A negative one is red as well as signed. */
export const Yen = ({ amount, style, ...props }) => (
  <Text align="right" color={amount < 0 ? 'danger' : 'text'} style={[FIGURES, style]} {...props}>
    {formatYen(amount)}
  </Text>
);
