import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { mapValues } from '#common/collections.js';
import { formatYen } from '#common/yen.js';
import { useTheme } from '../contexts/PreferencesContext';
import { MAX_TEXT_SCALE, useLayout } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useStyles';
import { widthOfText } from '../styles/textWidth';
import { fontSize } from '../styles/theme';

// Text is most of every screen, and on web a prepared style costs far less than one written inline.
const useSizes = themedStyles(({ textScale }) =>
  mapValues(fontSize, (size) => ({
    fontSize: size * textScale,
    lineHeight: Math.round(size * textScale * 1.45),
  })),
);
const useWeights = themedStyles(({ font }) => mapValues(font, (weight) => ({ ...weight })));
const useColors = themedStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const useTones = themedStyles(({ tones }) => mapValues(tones, ({ text }) => ({ color: text })));
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});

const AMOUNT = /^[-+]?¥[\d,]+$/;

/** Shrinks to fit the screen. `inset` is the width that paddings take beside it; the default suits a nested card. */
function Unbroken({ size, inset = 112, style, ...props }) {
  const { width, scale } = useLayout();
  const { textScale } = useTheme();
  const fitting = (width - inset) / widthOfText(props.children, scale);
  return (
    <NativeText style={[style, fitting < fontSize[size] && { fontSize: fitting * textScale }]} {...props} />
  );
}

/**
 * `size` is a key of `fontSize`. `color` is a theme colour's name; `tone` takes a tone's text colour instead. A text
 * that is only an amount never breaks in two, which could part a loss from its sign.
 */
export const Text = memo(function Text({
  size = 'body',
  color = 'text',
  tone,
  bold,
  align,
  heading,
  style,
  ...props
}) {
  const { textScale } = useTheme();
  const look = {
    role: heading ? 'heading' : undefined,
    'aria-level': heading ? 2 : undefined,
    maxFontSizeMultiplier: MAX_TEXT_SCALE / textScale,
    style: [
      useSizes()[size],
      useWeights()[bold || heading ? 'bold' : 'regular'],
      useColors()[color],
      useTones()[tone],
      styles[align],
      style,
    ],
  };
  const isAmount = typeof props.children === 'string' && AMOUNT.test(props.children);
  return isAmount ? <Unbroken size={size} {...look} {...props} /> : <NativeText {...look} {...props} />;
});

/** An amount, right-aligned. A negative one is red as well as signed. */
export const Yen = memo(function Yen({ amount, style, ...props }) {
  return (
    <Text align="right" color={amount < 0 ? 'danger' : 'text'} style={[styles.figures, style]} {...props}>
      {formatYen(amount)}
    </Text>
  );
});
