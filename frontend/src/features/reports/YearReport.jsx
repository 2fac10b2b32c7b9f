import { useMemo, useState } from 'react';
import { narrow } from '#common/reportScope.js';
import { describeGaps } from '#common/reportWording.js';
import { EXPORT_MIMES, exportFileName, yearOf } from '#common/reportYear.js';
import { Card, Section } from '../../components/Card';
import { Segmented } from '../../components/fields/Segmented';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { ExportButtons } from '../viewer/ExportButtons';
import { MonthBreakdown } from './Breakdowns';
import { CategoryTable } from './CategoryTable';
import { TwoColumns } from './LedgerScreen';
import { AmountRow } from './Rows';
import { scopeName } from './scope';
import { NAMES_SHOWN, TotalsCard } from './TotalsCard';

function YearExport({ params, name }) {
  const { t } = useText();
  const [format, setFormat] = useState('pdf');
  return (
    <Section title={t('reports.export')}>
      <Card>
        <Segmented
          label={t('reports.format')}
          options={Object.keys(EXPORT_MIMES).map((value) => ({
            value,
            label: t(`reports.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
          testID="export-format"
        />
        <ExportButtons
          path="/reports/export"
          params={{ ...params, format }}
          name={exportFileName(t('yearly.fileName', { year: params.year, name }), format)}
        />
      </Card>
    </Section>
  );
}

/** A category whose lines have no label has nothing more to show. */
const hasLabels = ({ items }) => items.some(({ label }) => label);

export function YearReport({ ledger, ownerId, scope, year, onMonth }) {
  const { t, language } = useText();
  const { propertyId, roomId } = scope;
  const { months, totals, categories, gaps } = useMemo(
    () => yearOf(narrow(ledger, { propertyId, roomId }), year),
    [ledger, propertyId, roomId, year],
  );
  const name = scopeName(t, scope);
  const missing = describeGaps(t, gaps, language, NAMES_SHOWN);
  const renderLabel = ({ label, amount }) => (
    <AmountRow key={label} title={label || t('reports.unlabelled')} amount={amount} testID="year-label" />
  );

  const overview = (
    <>
      <TotalsCard period={t('app.year', { year })} name={name} totals={totals} testID="yearly">
        {totals && missing.length > 0 && (
          <Notice tone="amber" title={t('reports.gaps')} message={missing.join('\n')} testID="yearly-gaps" />
        )}
        <Text size="small" color="secondary">
          {t('yearly.leftOut')}
        </Text>
      </TotalsCard>
      {totals && (
        <>
          <YearExport params={{ ownerId, propertyId, roomId, year }} name={name} />
          <CategoryTable
            startOpen
            hasDetails={hasLabels}
            detailsOf={({ items }) => items}
            renderDetail={renderLabel}
            {...{ totals, categories }}
          />
        </>
      )}
    </>
  );
  const byMonth = totals && (
    <Section title={t('reports.byMonth')}>
      <MonthBreakdown months={months} onChoose={onMonth} />
    </Section>
  );
  return <TwoColumns first={overview} second={byMonth} />;
}
