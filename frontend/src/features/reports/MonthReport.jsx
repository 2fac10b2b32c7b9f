import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { narrow, splitByProperty, summaryOf } from '#common/reportScope.js';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useText } from '../../hooks/useText';
import { Afterwards } from './Afterwards';
import { CorrectedBadge } from './Breakdowns';
import { Corrections } from './Corrections';
import { TwoColumns } from './LedgerScreen';
import { MonthDetails } from './MonthDetails';
import { resolveScope, scopeName } from './scope';
import { NAMES_SHOWN, TotalsCard } from './TotalsCard';
import { TrendChart } from './TrendChart';

function MonthTotals({ scope, summary, parts, latest, onChange }) {
  const navigation = useNavigation();
  const { t, month: monthName } = useText();
  const { property, room } = scope;
  const { month, totals, comparisons } = summary;
  const corrected = parts.filter(({ report }) => report?.corrections.length > 0);
  const report = property && parts[0]?.report;
  return (
    <TotalsCard
      period={monthName(month)}
      name={scopeName(t, scope)}
      coverage={summary}
      badge={corrected.length > 0 && <CorrectedBadge />}
      testID="report"
      {...{ totals, comparisons }}
    >
      {room && report?.lines.length === 0 && (
        <Notice message={t('reports.noLines')} testID="report-no-lines" />
      )}
      {corrected.slice(0, NAMES_SHOWN).map((part) => (
        <Corrections
          key={part.property.id}
          property={part.property}
          corrections={part.report.corrections}
          withName={!property}
        />
      ))}
      {report?.pdfDocumentId && (
        <Button
          variant="secondary"
          icon="file-pdf-box"
          label={t('reports.openPdf')}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: report.pdfDocumentId })}
          testID="report-pdf"
        />
      )}
      {month !== latest && (
        <Button
          variant="plain"
          icon="calendar-arrow-right"
          label={t('reports.toLatest', { month: monthName(latest) })}
          onPress={() => onChange({ month: undefined })}
          testID="month-latest"
        />
      )}
    </TotalsCard>
  );
}

/** One scope in one month. `onChange` moves to another. */
export const MonthReport = memo(function MonthReport({
  ledger,
  propertyId,
  roomId,
  month,
  latest,
  onChange,
  onYearly,
}) {
  const scope = resolveScope(ledger.properties, { propertyId, roomId });
  const narrowed = narrow(ledger, scope);
  const summary = summaryOf(narrowed, month);
  const shared = { scope, summary, parts: splitByProperty(narrowed.properties, summary), onChange };
  const subject = [month, propertyId, roomId].join();

  return (
    <TwoColumns
      first={
        <>
          <MonthTotals latest={latest} {...shared} />
          {summary.series.some(({ totals }) => totals) && (
            <TrendChart
              series={summary.series}
              subject={subject}
              onMonth={(chosen) => onChange({ month: chosen })}
            />
          )}
        </>
      }
      second={
        <Afterwards subject={subject}>
          <MonthDetails ledger={ledger} onYearly={onYearly} {...shared} />
        </Afterwards>
      }
    />
  );
});
