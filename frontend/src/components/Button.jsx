import { ActivityIndicator } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'onBrand',
  secondary: 'brandText',
  plain: 'brandText',
  danger: 'onDanger',
  dangerOutline: 'danger',
};

/** `grow` shares a wrapping row's width with its neighbours. */
export function Button({ label, icon, variant = 'primary', busy, disabled, grow, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={22} />
      )}
      <Text bold color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers. In a header, pass `color="onBrand"`. */
export function IconButton({ icon, label, color = 'brandText', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[useStyles().iconButton, style]} {...props}>
      <Icon name={icon} color={color} size={26} />
    </Touchable>
  );
}
