import { categoriesOf, totalsOf } from '#common/reportTotals.js';
import { Column } from '../../components/Layout';
import { useText } from '../../hooks/useText';
import { RoomBreakdown } from './Breakdowns';
import { CompanyNotes } from './CompanyNotes';
import { LineTable } from './LineTable';
import { TotalsCard } from './TotalsCard';

/** One property's month as its owner will see it, from lines that need not be saved. */
export function ReportPreview({
  property: { id, name },
  rooms,
  month,
  lines,
  note,
  remittedAmount,
  remittanceDate,
}) {
  const { month: monthName } = useText();
  const property = { id, name, rooms };
  const parts = [{ property, report: { lines, note, remittedAmount, remittanceDate } }];
  const totals = totalsOf(lines);
  return (
    <Column gap="lg">
      <TotalsCard period={monthName(month)} name={name} totals={totals} testID="report" />
      <CompanyNotes parts={parts} />
      <LineTable parts={parts} totals={totals} categories={categoriesOf(lines)} />
      <RoomBreakdown property={property} lines={lines} />
    </Column>
  );
}
