import { View } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { fontSize, radius, space, STATUS_TONES } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A pill. Give it a `status` from STATUS_TONES, or a `tone`. */
export function Badge({ label, status, tone = STATUS_TONES[status] ?? 'grey', icon, style, ...props }) {
  const { tones, textScale } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        {
          backgroundColor: tones[tone].fill,
          borderRadius: radius.md,
          paddingHorizontal: space.sm,
          paddingVertical: 2,
          maxWidth: '100%',
        },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={textScale > 1 ? 20 : 16} />}
      <Text size="small" bold tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}

const FIXED_SIZE = { allowFontScaling: false, style: { fontSize: fontSize.caption, lineHeight: 18 } };

/** A red count, shown only above zero. Its parent's label should say what it counts. `fixedSize` keeps it off an icon. */
export function Count({ value, fixedSize, style, ...props }) {
  const backgroundColor = useTheme().colors.danger;
  if (!value) return null;
  return (
    <View
      style={[
        {
          backgroundColor,
          borderRadius: radius.pill,
          minWidth: 20,
          paddingHorizontal: 5,
          paddingVertical: 1,
        },
        style,
      ]}
      {...props}
    >
      <Text
        size="caption"
        bold
        color="onDanger"
        align="center"
        numberOfLines={1}
        {...(fixedSize && FIXED_SIZE)}
      >
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}
