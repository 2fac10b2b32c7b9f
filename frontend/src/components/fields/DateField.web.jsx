import { useState } from 'react';
import { unstable_createElement as createElement, View } from 'react-native';
import { useTheme } from '../../contexts/PreferencesContext';
import { FieldFrame } from './Field';
import { useStyles } from './Field.styles';

/** The browser's date input, which can be typed into, in the app's own frame. */
export function DateField({ value, onChange, testID, inputRef, ...frame }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, focused && styles.focused, frame.error && styles.invalid]}>
        {createElement('input', {
          type: 'date',
          max: '2199-12-31',
          ref: inputRef,
          'aria-label': frame.label,
          value: value ?? '',
          onChange: ({ target }) => onChange(target.value),
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
          style: [
            styles.input,
            {
              borderWidth: 0,
              backgroundColor: 'transparent',
              fontFamily: 'System',
              colorScheme: dark ? 'dark' : 'light',
            },
          ],
          testID,
        })}
      </View>
    </FieldFrame>
  );
}
