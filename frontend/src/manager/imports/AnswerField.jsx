import { monthsEndingAt, shiftMonth } from '#common/calendar.js';
import { unique } from '#common/collections.js';
import { SelectField } from '../../components/fields/SelectField';
import { YenField } from '../../components/fields/TextField';
import { Checkbox } from '../../components/fields/Toggle';
import { Text } from '../../components/Text';
import { useProperties, useProperty } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { isUsable } from './useAnswers';
import { optionLabel } from './wording';

const SKIP = 'skip';
const MONTHS_OFFERED = 120;

/** `records` are choices besides the question's own options. */
function Choice({ question, records = [], ...field }) {
  const { t } = useText();
  const { input = 'choice', options, direction } = question;
  const own = options.map((value) => ({ value, label: optionLabel(t, value, direction) }));
  return (
    <SelectField
      label={t(`imports.ask.${input}`)}
      placeholder={t('app.choose')}
      options={[...records, ...own]}
      {...field}
    />
  );
}

function PropertyChoice(props) {
  const { data = [] } = useProperties();
  const records = data.map(({ id, name, code, addressText }) => ({
    value: id,
    label: name,
    hint: [code, addressText].filter(Boolean).join(' · '),
  }));
  return <Choice records={records} {...props} />;
}

function RoomChoice(props) {
  const rooms = useProperty(props.question.propertyId).data?.rooms ?? [];
  const records = rooms.map(({ id, label }) => ({ value: id, label }));
  return <Choice records={records} {...props} />;
}

/** The board's month comes first, then the others from the newest back. */
function MonthChoice({ month, ...props }) {
  const { month: monthText } = useText();
  const months = unique([month, ...monthsEndingAt(shiftMonth(month, 2), MONTHS_OFFERED).reverse()]);
  return (
    <Choice records={months.map((value) => ({ value, label: monthText(value), hint: value }))} {...props} />
  );
}

function AmountAnswer({ question, value, onChange, testID }) {
  const { t } = useText();
  return (
    <>
      {value !== SKIP && (
        <YenField
          signed
          label={t('imports.ask.amount')}
          error={value && !isUsable(question, value) ? t('invalid.amount') : undefined}
          {...{ value, onChange, testID }}
        />
      )}
      <Checkbox
        label={optionLabel(t, SKIP)}
        value={value === SKIP}
        onChange={(skipped) => onChange(skipped ? SKIP : '')}
        testID={`${testID}-skip`}
      />
    </>
  );
}

const CONTROLS = { property: PropertyChoice, room: RoomChoice, amount: AmountAnswer };

export function AnswerField({ month, ...props }) {
  const { t } = useText();
  const { input, options } = props.question;
  if (!input && options.length === 0) return <Text bold>{t('imports.fixInFile')}</Text>;
  if (input === 'month') return <MonthChoice month={month} {...props} />;
  const Control = CONTROLS[input] ?? Choice;
  return <Control {...props} />;
}
