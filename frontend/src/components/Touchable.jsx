import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../styles/theme';

const styles = StyleSheet.create({ target: { minHeight: TOUCH }, dimmed: { opacity: 0.55 } });

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);
