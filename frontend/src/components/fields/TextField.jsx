import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { groupDigits, parseYen } from '#common/yen.js';
import { useTheme } from '../../contexts/PreferencesContext';
import { MAX_TEXT_SCALE, useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldFrame } from './Field';
import { boxOf, useStyles } from './Field.styles';

export function TextField({
  label,
  optional,
  bare,
  hint,
  error,
  style,
  value,
  onChange,
  onBlur,
  before,
  after,
  inputRef,
  inputStyle,
  ...input
}) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, optional, bare, hint, error, style }}>
      <View style={boxOf(styles, { focused, error })}>
        {before}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...input}
        />
        {after}
      </View>
    </FieldFrame>
  );
}

// iOS's number pad has no minus key.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** Keeps the text as typed, for a `yen` schema to read, and tidies it on leaving. `signed` allows a refund. */
export function YenField({ signed, value, onChange, ...props }) {
  function tidy() {
    const amount = typeof value === 'string' ? parseYen(value) : null;
    if (amount !== null && groupDigits(amount) !== value) onChange(groupDigits(amount));
  }
  return (
    <TextField
      value={typeof value === 'number' ? groupDigits(value) : value}
      onChange={onChange}
      onBlur={tidy}
      keyboardType={signed ? SIGNED_KEYBOARD : 'number-pad'}
      before={<Text color="secondary">¥</Text>}
      inputStyle={{ textAlign: 'right' }}
      {...props}
    />
  );
}

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useText();
  return (
    <TextField
      bare
      {...{ label, value, onChange }}
      placeholder={useLayout().cramped ? t('app.search') : label}
      maxLength={200}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon name="magnify" />}
      after={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('app.clear')}
            onPress={() => onChange('')}
            style={{ marginRight: -12, marginVertical: -1 }}
          />
        )
      }
      testID="search"
      {...props}
    />
  );
}
