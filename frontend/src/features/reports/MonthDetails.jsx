import { Group, ListRow } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { PropertyBreakdown, RoomBreakdown } from './Breakdowns';
import { CompanyNotes } from './CompanyNotes';
import { LineTable } from './LineTable';

/** A month by category, property and room. `parts` are `{property, report?}`. */
export function MonthDetails({ ledger, scope: { property, room }, summary, parts, onChange, onYearly }) {
  const { t } = useText();
  const { totals, categories } = summary;
  const published = parts.filter(({ report }) => report);
  // An owner of one property gets its rooms without first choosing it.
  const only = parts.length === 1 && published[0];
  // A new page starts at the top, where the figures of the row that was tapped now are.
  const open = (scope) => onChange({ roomId: undefined, ...scope, page: Date.now() });
  return (
    <>
      {categories.length > 0 && (
        <LineTable parts={published} withNames={!property} {...{ ledger, totals, categories }} />
      )}
      {!property && parts.length > 0 && <PropertyBreakdown parts={parts} onChoose={open} />}
      {only && !room && <RoomBreakdown property={only.property} lines={only.report.lines} onChoose={open} />}
      {!room && <CompanyNotes parts={published} withNames={!property} />}
      <Group>
        <ListRow
          icon="calendar-text-outline"
          tone="blue"
          title={t('reports.yearly')}
          subtitle={t('reports.yearlyHint')}
          onPress={onYearly}
          testID="open-yearly"
        />
      </Group>
    </>
  );
}
