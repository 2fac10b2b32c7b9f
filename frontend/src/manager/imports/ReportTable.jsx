import { Badge } from '../../components/Badge';
import { Card, Facts } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { Table } from '../parts/Table';
import { totalColumns, totalFacts } from '../parts/Totals';
import { useStyles } from './Import.styles';

function Effect({ report: { lineCount, draft }, mode }) {
  const { t } = useText();
  if (mode === 'new') return <Badge tone="green" label={t('imports.effects.new', { count: lineCount })} />;
  if (mode === 'add')
    return <Badge tone="blue" label={t('imports.effects.add', { count: draft.addedCount })} />;
  return draft.removedCount > 0 ? (
    <Badge tone="amber" label={t('imports.effects.remove', { count: draft.removedCount })} />
  ) : (
    <Badge label={t('imports.effects.replace')} />
  );
}

/** The file's reports, each with what saving will do to its draft and the totals that it will then have. */
export function ReportTable({ reports, drafts, onOpen, ...list }) {
  const styles = useStyles();
  const { t, month } = useText();
  const opener = (report) => ({ onPress: () => onOpen(report), testID: `import-report-${report.position}` });
  const effect = (report) => <Effect report={report} mode={drafts.modeOf(report)} />;

  const nameCell = (report) => (
    <Row wrap>
      <Text bold style={styles.shrink}>
        {report.propertyName}
      </Text>
      {effect(report)}
    </Row>
  );
  const renderCard = (report) => (
    <Card {...opener(report)}>
      <Row>
        <Column grow>
          <Text bold>{report.propertyName}</Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Row wrap>
        <Text color="secondary">{month(report.month)}</Text>
        {effect(report)}
      </Row>
      <Facts items={totalFacts(t, drafts.totalsOf(report))} />
    </Card>
  );

  return (
    <Table
      {...list}
      {...{ opener, renderCard }}
      query={{ data: reports }}
      keyExtractor={({ position }) => String(position)}
      extraData={drafts}
      empty={{
        icon: 'file-table-outline',
        tone: 'grey',
        title: t('imports.nothing'),
        hint: t('imports.nothingHint'),
      }}
      columns={[
        { title: t('board.property'), share: 1, render: nameCell },
        { title: t('board.month'), width: 140, text: (report) => month(report.month) },
        ...totalColumns(t, drafts.totalsOf),
      ]}
    />
  );
}
