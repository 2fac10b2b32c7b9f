import { useState } from 'react';
import { unique } from '#common/collections.js';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/fields/TextField';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { Figures, ModeField, ReportHeadings, ReportRow, TOTALS } from './ReportRow';
import { ReportSheet } from './ReportSheet';

/** A longer list gets a search box. */
const SHORT_LIST = 10;

function FileTotals({ reports }) {
  const { t, month } = useText();
  const months = unique(reports.map((report) => report.month)).sort();
  const span = unique([months[0], months.at(-1)])
    .map(month)
    .join(t('imports.through'));
  const sumOf = (total) => [total, reports.reduce((sum, report) => sum + report[total], 0)];
  return (
    <Card testID="import-totals">
      <Column gap="sm">
        <Text heading size="heading">
          {t('imports.fileTotals', { span })}
        </Text>
        <Figures large totals={Object.fromEntries(TOTALS.map(sumOf))} />
      </Column>
    </Card>
  );
}

/** `drafts` says, and changes, whether each report replaces its draft or adds to it. */
export function ReportList({ preview, drafts, tabs }) {
  const { t } = useText();
  const { desk } = useLayout();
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
      {desk && matches.length > 0 && <ReportHeadings />}
    </>
  );

  return (
    <>
      <List
        query={{ data: matches }}
        keyExtractor={({ position }) => String(position)}
        extraData={drafts}
        renderItem={(report) => (
          <ReportRow report={report} mode={drafts.modeOf(report)} onPress={() => setOpened(report)} />
        )}
        header={header}
        empty={
          query
            ? { icon: 'magnify', tone: 'grey', title: t('app.noMatches') }
            : {
                icon: 'file-table-outline',
                tone: 'grey',
                title: t('imports.nothing'),
                hint: t('imports.nothingHint'),
              }
        }
      />
      {opened && (
        <ReportSheet importId={preview.id} report={opened} drafts={drafts} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
