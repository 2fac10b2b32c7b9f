import { Pressable } from 'react-native';
import { TOUCH } from '../styles/theme';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [{ minHeight: TOUCH }, style, (pressed || disabled) && { opacity: 0.55 }]}
    {...props}
  />
);
