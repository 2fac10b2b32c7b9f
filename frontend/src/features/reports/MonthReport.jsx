import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { narrow, splitByProperty, summaryOf } from '#common/reportScope.js';
import { Button } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useText } from '../../hooks/useText';
import { CorrectedBadge, PropertyBreakdown, RoomBreakdown } from './Breakdowns';
import { CompanyNotes } from './CompanyNotes';
import { Corrections } from './Corrections';
import { TwoColumns } from './LedgerScreen';
import { LineTable } from './LineTable';
import { scopeName } from './scope';
import { NAMES_SHOWN, TotalsCard } from './TotalsCard';
import { TrendChart } from './TrendChart';

/** Draws a change just after the rest of the page, so that the totals answer a tap at once. */
const Afterwards = ({ children }) => useDeferredValue(children);

/** One scope in one month. `onOpen` moves to another scope from further down the page. */
export function MonthReport({ ledger, scope, month, latest, onMonth, onOpen, onYearly }) {
  const navigation = useNavigation();
  const { t, month: monthName } = useText();
  const { property, room, propertyId, roomId } = scope;
  const { summary, parts } = useMemo(() => {
    const narrowed = narrow(ledger, { propertyId, roomId });
    const ofMonth = summaryOf(narrowed, month);
    return { summary: ofMonth, parts: splitByProperty(narrowed.properties, ofMonth) };
  }, [ledger, propertyId, roomId, month]);

  const { totals, categories, comparisons, series } = summary;
  const published = parts.filter(({ report }) => report);
  const corrected = published.filter(({ report }) => report.corrections.length > 0);
  const report = property && published[0]?.report;

  const overview = (
    <>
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
            onPress={() => onMonth(undefined)}
            testID="month-latest"
          />
        )}
      </TotalsCard>
      <Afterwards>
        {series.some((point) => point.totals) && <TrendChart series={series} onChoose={onMonth} />}
      </Afterwards>
    </>
  );

  const details = (
    <>
      {categories.length > 0 && (
        <LineTable
          parts={published}
          requests={ledger.requests}
          withNames={!property}
          {...{ totals, categories }}
        />
      )}
      {!property && parts.length > 0 && <PropertyBreakdown parts={parts} onChoose={onOpen} />}
      {report && !room && <RoomBreakdown property={property} lines={report.lines} onChoose={onOpen} />}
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

  return <TwoColumns first={overview} second={<Afterwards>{details}</Afterwards>} />;
}
