import { useState } from 'react';
import { View } from 'react-native';
import { monthOf, shiftMonth } from '#common/calendar.js';
import { useTheme } from '../../contexts/PreferencesContext';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { widthOfText } from '../../styles/textWidth';
import { fontSize, TOUCH } from '../../styles/theme';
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

/** The arrows, the field's own padding and the page's margins, with a little to spare. */
const AROUND_THE_MONTH = 2 * TOUCH + 84;

/** The month on one line: under large text it is abbreviated, and then set as large as fits. */
function useMonthFace(value) {
  const { t, month, shortMonth } = useText();
  const { width, scale, cramped } = useLayout();
  const { textScale } = useTheme();
  if (!cramped) return { text: month(value), icon: 'calendar-month-outline' };
  const text = t('app.monthOfYear', { month: shortMonth(value), year: value.slice(0, 4) });
  const fitting = (width - AROUND_THE_MONTH) / widthOfText(text, scale);
  return {
    text,
    icon: null,
    textStyle: { fontSize: Math.min(fontSize.body, fitting) * textScale, textAlign: 'center' },
  };
}

/** Steps a month at a time, or opens a year's grid. The system date picker has no month mode. */
export function MonthField({ value, onChange, testID = 'month', ...frame }) {
  const { t } = useText();
  const face = useMonthFace(value);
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
          <PickerFace {...face} label={frame.label} onPress={() => setOpen(true)} testID={testID} />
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
