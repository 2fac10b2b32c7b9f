import { FlashList } from '@shopify/flash-list';
import { Badge } from '../../components/Badge';
import { Column, Divider, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { Text, Yen } from '../../components/Text';
import { useImportedReport } from '../../hooks/useImports';
import { useText } from '../../hooks/useText';
import { Totals } from '../parts/Totals';
import { ModeField } from './draftModes';
import { useStyles } from './Import.styles';

const FATE_TONES = { removed: 'red', kept: 'grey', same: 'grey', added: 'green' };

function Line({ line: { roomLabel, category, label, memo, amount, fate } }) {
  const styles = useStyles();
  const { t } = useText();
  const details = [label, memo].filter(Boolean).join(' · ');
  return (
    <Column gap="xs" style={styles.line} testID={`import-line-${fate ?? 'added'}`}>
      <Row wrap>
        {fate && <Badge tone={FATE_TONES[fate]} label={t(`imports.fates.${fate}`)} />}
        <Text style={styles.shrink}>
          {roomLabel ?? t('terms.wholeBuilding')} · {t(`terms.category.${category}`)}
        </Text>
        <Yen amount={amount} bold style={styles.pushedRight} />
      </Row>
      {Boolean(details) && (
        <Text size="small" color="secondary">
          {details}
        </Text>
      )}
    </Column>
  );
}

/** The draft's own lines come first, since they are what could be lost. */
function withFates({ lines, removed }, mode) {
  if (mode === 'new') return lines;
  return [
    ...removed.map((line) => ({ ...line, fate: mode === 'add' ? 'kept' : 'removed' })),
    ...lines.map((line) => ({ ...line, fate: line.inDraft ? 'same' : 'added' })),
  ];
}

export function ReportSheet({ importId, report, drafts, onClose }) {
  const styles = useStyles();
  const { t, month } = useText();
  const mode = drafts.modeOf(report);
  const header = (
    <Column style={styles.line}>
      <Text color="secondary">{month(report.month)}</Text>
      {report.draft && (
        <ModeField
          label={t('imports.draftExists')}
          value={mode}
          onChange={(next) => drafts.set(report, next)}
          testID="report-mode"
        />
      )}
      <Totals totals={drafts.totalsOf(report)} testID="import-report" />
    </Column>
  );
  return (
    <Sheet title={report.propertyName} scroll={false} onClose={onClose} testID="import-lines">
      <Loaded query={useImportedReport(importId, report.position)}>
        {(detail) => (
          <FlashList
            tabIndex={0}
            data={withFates(detail, mode)}
            renderItem={({ item }) => <Line line={item} />}
            contentContainerStyle={styles.lines}
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={header}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
