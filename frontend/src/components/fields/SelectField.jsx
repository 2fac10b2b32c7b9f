import { Picker } from '@react-native-picker/picker';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, PickerFace } from './Field';
import { useStyles } from './Field.styles';
import { SearchField } from './TextField';

/** Longer lists get a search box. */
const SHORT_LIST = 9;

function ChoiceSheet({ title, options, value, onChange, onClose }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      query ? options.filter(({ label, hint }) => matchesSearch(searchTextOf(label, hint), query)) : options,
    [options, query],
  );
  const long = options.length > SHORT_LIST;

  const renderOption = ({ item }) => (
    <Touchable
      key={String(item.value)}
      role="radio"
      aria-checked={item.value === value}
      style={styles.option}
      onPress={() => {
        onClose();
        onChange(item.value);
      }}
    >
      <Column grow gap="xs">
        <Text bold={item.value === value}>{item.label}</Text>
        {Boolean(item.hint) && (
          <Text size="small" color="secondary">
            {item.hint}
          </Text>
        )}
      </Column>
      {item.value === value && <Icon name="check" color="brandText" />}
    </Touchable>
  );

  if (!long)
    return (
      <Sheet title={title} onClose={onClose} testID="choices">
        <View>{options.map((item) => renderOption({ item }))}</View>
      </Sheet>
    );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} testID="choices">
      <SearchField
        label={t('app.search')}
        value={query}
        onChange={setQuery}
        autoFocus={desk}
        style={styles.search}
      />
      <FlashList
        key={matches.length === 0}
        data={matches}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon="magnify" tone="grey" title={t('app.noMatches')} />}
      />
    </Sheet>
  );
}

/**
 * `options` are `{value, label, hint?}`. A short list opens the system's drop-down, laid unseen over the field so
 * that long names still wrap. A long list opens a searchable sheet, as does iOS, whose picker is a wheel.
 */
export function SelectField({ options, value = null, onChange, placeholder, disabled, testID, ...frame }) {
  const styles = useStyles();
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const index = options.findIndex((option) => option.value === value);
  const face = { label: frame.label, error: frame.error, text: options[index]?.label, placeholder, disabled };

  if (Platform.OS === 'ios' || options.length > SHORT_LIST || options.length === 0)
    return (
      <FieldFrame {...frame}>
        <PickerFace {...face} onPress={() => setOpen(true)} testID={testID} />
        {open && (
          <ChoiceSheet title={frame.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />
        )}
      </FieldFrame>
    );

  // The web picker gives strings back, so options go by index.
  return (
    <FieldFrame {...frame}>
      <View>
        <PickerFace {...face} focused={focused} aria-hidden tabIndex={-1} />
        <Picker
          accessibilityLabel={frame.label}
          prompt={frame.label}
          enabled={!disabled}
          selectedValue={String(index)}
          onValueChange={(chosen) => options[chosen] && onChange(options[chosen].value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.overlay}
          testID={testID}
        >
          {index < 0 && <Picker.Item value="-1" label={placeholder ?? t('app.choose')} enabled={false} />}
          {options.map(({ label }, position) => (
            <Picker.Item key={position} value={String(position)} label={label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}
