import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, View } from 'react-native';
import { useTheme } from '../../contexts/PreferencesContext';
import { useLayout } from '../../hooks/useLayout';
import { widthOfText } from '../../styles/textWidth';
import { fontSize, space, TOUCH } from '../../styles/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './Field';
import { useStyles } from './Field.styles';

export function Chip({ label, chosen, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...props}
    >
      <Text size="small" bold color={chosen ? 'onBrand' : 'secondary'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The chips' paddings and gaps, and the page's margins. */
const AROUND_FOUR_LABELS = 8 * space.md + 4 * space.sm + 2 * space.lg;

/**
 * One choice among a few `{value, label}`. Phones use the system control while the labels fit it. Otherwise, and
 * on web, where that control tells screen readers nothing, the choices are chips that wrap, each `${testID}-${value}`,
 * or the caller's own `children`.
 */
export function Segmented({ options, value, onChange, testID, children, ...frame }) {
  const styles = useStyles();
  const { colors, font, dark, textScale } = useTheme();
  const { width, scale } = useLayout();
  const widths = options.map(({ label }) => widthOfText(label, fontSize.small * scale));
  const fits = (Math.max(...widths) + space.sm) * options.length < width - 2 * space.lg;
  const inPairs =
    options.length === 4 && widths.reduce((sum, each) => sum + each, AROUND_FOUR_LABELS) > width;
  // On Android the control applies the system's font scale itself.
  const size = fontSize.small * (Platform.OS === 'ios' ? scale : textScale);
  const lettering = (color) => ({ ...font.bold, fontSize: size, color });

  return (
    <FieldFrame {...frame}>
      {Platform.OS !== 'web' && fits ? (
        <SegmentedControl
          values={options.map(({ label }) => label)}
          selectedIndex={options.findIndex((option) => option.value === value)}
          onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
          appearance={dark ? 'dark' : 'light'}
          tintColor={colors.brand}
          fontStyle={lettering(colors.secondary)}
          activeFontStyle={lettering(colors.onBrand)}
          style={{ height: TOUCH }}
          testID={testID}
        />
      ) : (
        (children ?? (
          <View role="radiogroup" aria-label={frame.label} style={styles.track}>
            {options.map((option) => (
              <Chip
                key={option.value}
                label={option.label}
                chosen={option.value === value}
                onPress={() => onChange(option.value)}
                style={inPairs && styles.paired}
                testID={`${testID}-${option.value}`}
              />
            ))}
          </View>
        ))
      )}
    </FieldFrame>
  );
}
