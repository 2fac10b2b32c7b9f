import { useState } from 'react';
import { View } from 'react-native';
import { monthOf, shiftMonth } from '#common/calendar.js';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { FieldFrame, PickerFace } from './Field';
import { useStyles } from './Field.styles';
import { Chip } from './Segmented';

function MonthSheet({ title, value, onChange, onClose }) {
  const styles = useStyles();
  const { t, shortMonth } = useText();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => monthOf(year, index + 1));
  const choose = (month) => {
    onClose();
    onChange(month);
  };
  return (
    <Sheet title={title} onClose={onClose} testID="months">
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t('app.previousYear')}
          onPress={() => setYear(year - 1)}
          testID="year-previous"
        />
        <Text size="title" bold testID="year">
          {t('app.year', { year })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('app.nextYear')}
          onPress={() => setYear(year + 1)}
          testID="year-next"
        />
      </Row>
      <View role="radiogroup" aria-label={title} style={styles.track}>
        {months.map((month) => (
          <Chip
            key={month}
            label={shortMonth(month)}
            chosen={month === value}
            onPress={() => choose(month)}
            style={styles.month}
            testID={`month-${month}`}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Steps a month at a time, or opens a year's grid. The system date picker has no month mode. */
export function MonthField({ value, onChange, testID = 'month', ...frame }) {
  const { t, month } = useText();
  const { cramped } = useLayout();
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('app.previousMonth')}
          onPress={() => onChange(shiftMonth(value, -1))}
          testID={`${testID}-previous`}
        />
        <Column grow>
          <PickerFace
            label={frame.label}
            text={month(value)}
            icon={cramped ? null : 'calendar-month-outline'}
            onPress={() => setOpen(true)}
            testID={testID}
          />
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('app.nextMonth')}
          onPress={() => onChange(shiftMonth(value, 1))}
          testID={`${testID}-next`}
        />
      </Row>
      {open && (
        <MonthSheet title={frame.label} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </FieldFrame>
  );
}
