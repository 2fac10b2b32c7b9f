import { useState } from 'react';
import { unstable_createElement as createElement, View } from 'react-native';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';
import { FieldFrame, PickerFace } from './Field';
import { useStyles } from './Field.styles';

/** The browser's date input, which can be typed into. It writes dates the browser's way, so it shows only while in use. */
export function DateField({ value, onChange, testID, inputRef, ...frame }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const { day } = useText();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View>
        <PickerFace
          label={frame.label}
          error={frame.error}
          text={value ? day(value) : undefined}
          icon="calendar-outline"
          aria-hidden
          tabIndex={-1}
        />
        <View style={[styles.box, styles.focused, styles.overlay, focused && { opacity: 1 }]}>
          {createElement('input', {
            type: 'date',
            max: '2199-12-31',
            ref: inputRef,
            'aria-label': frame.label,
            value: value ?? '',
            onChange: ({ target }) => onChange(target.value),
            onClick: ({ target }) => target.showPicker(),
            onFocus: () => setFocused(true),
            onBlur: () => setFocused(false),
            style: [styles.input, styles.dateInput, { colorScheme: dark ? 'dark' : 'light' }],
            testID,
          })}
        </View>
      </View>
    </FieldFrame>
  );
}
