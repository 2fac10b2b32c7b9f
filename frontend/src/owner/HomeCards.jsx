import { describeMissing, describePartial } from '#common/reportWording.js';
import { Card, Facts, Group, ListRow } from '../components/Card';
import { Icon, IconTile } from '../components/Icon';
import { Divider, Row } from '../components/Layout';
import { Notice } from '../components/Notice';
import { EmptyState } from '../components/States';
import { Text, Yen } from '../components/Text';
import { useTheme } from '../contexts/PreferencesContext';
import { useLayout } from '../hooks/useLayout';
import { useText } from '../hooks/useText';
import { useStyles } from './HomeCards.styles';

/** Takes its tone only while there is something to attend to. */
export function CountCard({ icon, tone, count, label, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { scale } = useLayout();
  const lit = count > 0 ? tone : undefined;
  return (
    <Card
      style={[styles.count, { flexBasis: 130 * scale }, lit && { backgroundColor: tones[lit].fill }]}
      {...props}
    >
      <Row>
        <IconTile name={icon} tone={tone} size={40} />
        <Text size="figure" bold tone={lit}>
          {count}
        </Text>
      </Row>
      <Text size="small" bold color="secondary" tone={lit} align="center">
        {label}
      </Text>
    </Card>
  );
}

export function LatestCard({ latest, onPress }) {
  const styles = useStyles();
  const { t, month } = useText();
  const { cramped } = useLayout();
  return (
    <Card onPress={onPress} style={styles.latest} testID="home-latest">
      <Row gap="md">
        {!cramped && <IconTile name="chart-bar" />}
        <Text bold style={styles.grow}>
          {t('home.latestNet', { month: month(latest.month) })}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Yen amount={latest.net} size={cramped ? 'body' : 'figure'} bold testID="home-net" />
      <Divider />
      <Facts
        items={['income', 'expense'].map((side) => [
          t(`terms.${side}`),
          <Yen key={side} amount={latest[side]} />,
        ])}
      />
      {latest.reported < latest.expected && (
        <Notice tone="amber" title={describePartial(t, latest)} message={describeMissing(t, latest, 5)} />
      )}
    </Card>
  );
}

/** Stands in for the latest month. `untouched` says that the company has sent nothing at all. */
export function NoFigures({ untouched }) {
  const { t } = useText();
  if (untouched)
    return <EmptyState icon="home-city-outline" title={t('home.empty')} hint={t('home.emptyHint')} />;
  return (
    <Group>
      <ListRow icon="chart-bar" title={t('home.noReport')} subtitle={t('home.noReportHint')} />
    </Group>
  );
}
