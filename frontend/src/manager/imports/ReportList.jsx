import { useState } from 'react';
import { sumTotals } from '#common/reportTotals.js';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { Section } from '../../components/Card';
import { SearchField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { useText } from '../../hooks/useText';
import { Totals } from '../parts/Totals';
import { ModeField } from './draftModes';
import { ReportSheet } from './ReportSheet';
import { ReportTable } from './ReportTable';
import { monthsOf, periodLabel } from './wording';

/** A longer list gets a search box. */
const SHORT_LIST = 10;

function FileTotals({ reports }) {
  const text = useText();
  const title = text.t('imports.fileTotals', { span: periodLabel(text, monthsOf(reports)) });
  return (
    <Section title={title} testID="import-totals">
      <Totals totals={sumTotals(reports)} testID="import" />
    </Section>
  );
}

/** `drafts` says, and changes, whether each report replaces its draft or adds to it. */
export function ReportList({ preview, drafts, tabs }) {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState(null);
  const { reports, problemCount, publishedCount, differingCount } = preview;
  const draftCount = reports.filter(({ draft }) => draft).length;
  const matches = query
    ? reports.filter(({ propertyName }) => matchesSearch(searchTextOf(propertyName), query))
    : reports;

  const header = (
    <>
      {tabs}
      {problemCount > 0 && <Notice tone="amber" message={t('imports.incomplete')} />}
      {publishedCount > 0 && (
        <Notice
          tone={differingCount > 0 ? 'amber' : 'blue'}
          title={t('imports.published', { count: publishedCount })}
          message={differingCount > 0 && t('imports.differing', { count: differingCount })}
        />
      )}
      {reports.length > 0 && <FileTotals reports={reports} />}
      {draftCount > 0 && (
        <ModeField
          label={t('imports.draftsExist', { count: draftCount })}
          value={drafts.mode}
          onChange={drafts.setAll}
          testID="import-mode"
        />
      )}
      {reports.length > SHORT_LIST && (
        <SearchField label={t('imports.search')} value={query} onChange={setQuery} />
      )}
    </>
  );

  return (
    <>
      <ReportTable reports={matches} searched={query} onOpen={setOpened} {...{ drafts, header }} />
      {opened && (
        <ReportSheet importId={preview.id} report={opened} drafts={drafts} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
