import { nowInstant } from '#common/calendar.js';
import { correctionOf } from '#common/reportChanges.js';
import { categoriesOf, totalsOf } from '#common/reportTotals.js';
import { Column } from '../../components/Layout';
import { useText } from '../../hooks/useText';
import { RoomBreakdown } from './Breakdowns';
import { CompanyNotes } from './CompanyNotes';
import { Correction } from './Corrections';
import { LineTable } from './LineTable';
import { TotalsCard } from './TotalsCard';

/** One property's month as its owner will see it, from content that need not be saved. It may be what `corrects` a report. */
export function ReportPreview({ property: { id, name }, rooms, month, corrects, ...report }) {
  const { month: monthName } = useText();
  const property = { id, name, rooms };
  const parts = [{ property, report }];
  const { lines } = report;
  const totals = totalsOf(lines);
  return (
    <Column gap="lg">
      <TotalsCard period={monthName(month)} name={name} totals={totals} testID="report" />
      {corrects && (
        <Correction
          property={property}
          correction={correctionOf(corrects, { ...report, publishedAt: nowInstant() })}
        />
      )}
      <CompanyNotes parts={parts} />
      <LineTable parts={parts} totals={totals} categories={categoriesOf(lines)} />
      <RoomBreakdown property={property} lines={lines} />
    </Column>
  );
}
