import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { tokyoDay } from '#common/calendar.js';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Sheet } from '../Sheet';
import { FieldFrame, PickerFace } from './Field';

/** The value is YYYY-MM-DD, or empty. It passes through the picker as midnight in the device's own zone. */
export function DateField({ value, onChange, testID, ...frame }) {
  const { t, day, language } = useText();
  const { colors, dark } = useTheme();
  const [shown, setShown] = useState(null);
  const choose = (date) => onChange(format(date, 'yyyy-MM-dd'));

  function open() {
    const date = parseISO(value || tokyoDay());
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        value: date,
        mode: 'date',
        onValueChange: (event, chosen) => choose(chosen),
      });
    else setShown(date);
  }

  function done() {
    choose(shown);
    setShown(null);
  }

  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <Column grow>
          <PickerFace
            label={frame.label}
            error={frame.error}
            text={value ? day(value) : undefined}
            icon="calendar-outline"
            onPress={open}
            testID={testID}
          />
        </Column>
        {frame.optional && Boolean(value) && (
          <IconButton icon="close-circle" color="muted" label={t('app.clear')} onPress={() => onChange('')} />
        )}
      </Row>
      {shown && (
        <Sheet
          title={frame.label}
          onClose={() => setShown(null)}
          footer={<Button label={t('app.done')} onPress={done} />}
        >
          <DateTimePicker
            value={shown}
            mode="date"
            display="inline"
            locale={language}
            accentColor={colors.brand}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(event, chosen) => setShown(chosen)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
