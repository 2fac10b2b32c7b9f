import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { mapValues } from '#common/collections.js';
import { formatYen } from '#common/yen.js';
import { useTheme } from '../contexts/PreferencesContext';
import { MAX_TEXT_SCALE, useLayout } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useStyles';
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

/** `size` is a key of `fontSize`. `color` is a theme colour's name; `tone` takes a tone's text colour instead. */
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
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      style={[
        useSizes()[size],
        useWeights()[bold || heading ? 'bold' : 'regular'],
        useColors()[color],
        useTones()[tone],
        styles[align],
        style,
      ]}
      {...props}
    />
  );
});

/** The widest digits, as a share of the font size. */
const DIGIT_WIDTH = 0.72;

/**
 * An amount, right-aligned. A negative one is red as well as signed. One too long for the screen shrinks, and never
 * breaks in two. `inset` is the width that paddings take beside it; the default suits a row in a nested card.
 */
export const Yen = memo(function Yen({ amount, size = 'body', inset = 112, style, ...props }) {
  const { width, scale } = useLayout();
  const { textScale } = useTheme();
  const text = formatYen(amount);
  const fitting = (width - inset) / (text.length * DIGIT_WIDTH * scale);
  const shrunk = fitting < fontSize[size] && { fontSize: fitting * textScale };
  return (
    <Text
      align="right"
      size={size}
      color={amount < 0 ? 'danger' : 'text'}
      style={[styles.figures, style, shrunk]}
      {...props}
    >
      {text}
    </Text>
  );
});
