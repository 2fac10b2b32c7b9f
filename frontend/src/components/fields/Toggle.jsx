import { TOUCH } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './Field.styles';
import { SwitchFace } from './SwitchFace';

/** The whole row is the switch, since the switch alone is too small for a thumb. */
export function Toggle({ label, value, onChange, testID }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
      testID={testID}
    >
      <Text style={styles.value}>{label}</Text>
      <SwitchFace value={value} />
    </Touchable>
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
