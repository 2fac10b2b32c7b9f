import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, Facts } from '../../components/Card';
import { Segmented } from '../../components/fields/Segmented';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Import.styles';

export const TOTALS = ['income', 'expense', 'net'];

/** What the draft will come to once saved. */
export const totalsIn = (report, mode) => (mode === 'add' ? report.draft.totalsIfAdded : report);

/** Side by side if `large` and there is room. */
export function Figures({ totals, large }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  if (!large || !desk)
    return (
      <Facts
        items={TOTALS.map((total) => [
          t(`terms.${total}`),
          <Yen key={total} amount={totals[total]} bold={total === 'net'} style={styles.pushedRight} />,
        ])}
      />
    );
  return (
    <Row>
      {TOTALS.map((total) => (
        <Column key={total} grow gap="xs">
          <Text color="secondary">{t(`terms.${total}`)}</Text>
          <Yen amount={totals[total]} size="title" bold align="left" />
        </Column>
      ))}
    </Row>
  );
}

export function ModeField(props) {
  const { t } = useText();
  const options = ['replace', 'add'].map((value) => ({ value, label: t(`imports.modes.${value}`) }));
  return <Segmented options={options} hint={t(`imports.modeHints.${props.value}`)} {...props} />;
}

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

export function ReportHeadings() {
  const styles = useStyles();
  const { t } = useText();
  const heading = (key, style, align) => (
    <Text key={key} size="small" bold color="secondary" {...{ style, align }}>
      {t(key)}
    </Text>
  );
  return (
    <Row gap="md" style={styles.headings}>
      {heading('imports.options.property', styles.fill)}
      {heading('imports.ask.month', styles.month)}
      {TOTALS.map((total) => heading(`terms.${total}`, styles.figure, 'right'))}
      <View style={styles.chevron} />
    </Row>
  );
}

export function ReportRow({ report, mode, onPress }) {
  const styles = useStyles();
  const { month } = useText();
  const { desk } = useLayout();
  const totals = totalsIn(report, mode);
  const effect = <Effect {...{ report, mode }} />;
  const name = (
    <Text bold style={desk ? styles.shrink : styles.fill}>
      {report.propertyName}
    </Text>
  );
  const chevron = <Icon name="chevron-right" color="muted" />;
  return (
    <Card onPress={onPress} testID={`import-report-${report.position}`}>
      {desk ? (
        <Row gap="md">
          <Row grow wrap>
            {name}
            {effect}
          </Row>
          <Text style={styles.month}>{month(report.month)}</Text>
          {TOTALS.map((total) => (
            <Yen key={total} amount={totals[total]} bold={total === 'net'} style={styles.figure} />
          ))}
          {chevron}
        </Row>
      ) : (
        <Column gap="sm">
          <Row>
            {name}
            {chevron}
          </Row>
          <Row wrap>
            <Text color="secondary">{month(report.month)}</Text>
            {effect}
          </Row>
          <Figures totals={totals} />
        </Column>
      )}
    </Card>
  );
}
