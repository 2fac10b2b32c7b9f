import { Switch } from 'react-native';
import { useTheme } from '../../contexts/PreferencesContext';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TOUCH } from '../../styles/theme';
import { useStyles } from './Field.styles';

export function Toggle({ label, value, onChange, style, testID }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[{ minHeight: TOUCH }, style]}>
      <Text style={useStyles().value}>{label}</Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.fieldBorder }}
        thumbColor={colors.onScrim}
        activeThumbColor={colors.onScrim}
        style={{ height: 28 }}
        testID={testID}
      />
    </Row>
  );
}

/** `bare` leaves the label to screen readers. */
export function Checkbox({ label, bare, value, onChange, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.toggle, { minWidth: TOUCH }, bare && { justifyContent: 'center' }, style]}
      {...props}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'brandText' : 'secondary'}
        size={28}
      />
      {!bare && <Text style={styles.value}>{label}</Text>}
    </Touchable>
  );
}
