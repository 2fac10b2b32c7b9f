import { isPartial } from '#common/reportCoverage.js';
import { DIRECTIONS } from '#common/reportTotals.js';
import { describeMissing, describePartial } from '#common/reportWording.js';
import { formatYen } from '#common/yen.js';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text, Yen } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { useStyles } from './reports.styles';

export const NAMES_SHOWN = 5;
export const SIDE_TONES = { income: 'green', expense: 'amber' };
const SIDE_ICONS = { income: 'tray-arrow-down', expense: 'tray-arrow-up' };

/** Written with + and -, never ▲, which Japanese accounts read as a minus. */
function Difference({ amount }) {
  const { t } = useText();
  if (amount === 0) return <Badge label={t('reports.unchanged')} />;
  return amount > 0 ? (
    <Badge tone="green" icon="arrow-top-right" label={`+${formatYen(amount)}`} />
  ) : (
    <Badge tone="red" icon="arrow-bottom-right" label={formatYen(amount)} />
  );
}

function NetComparison({ name, earlier, net }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Row wrap testID={`report-${name}`}>
      <Text size="small" color="secondary" style={styles.name}>
        {t(`reports.${name}`)}
      </Text>
      {earlier.totals ? (
        <Row wrap style={[styles.end, styles.shrink, styles.toEnd]}>
          <Yen amount={earlier.totals.net} size="small" />
          <Difference amount={net - earlier.totals.net} />
        </Row>
      ) : (
        <Text size="small" color="secondary" style={styles.end}>
          {t(earlier.reported ? 'reports.notComparable' : 'terms.noReport')}
        </Text>
      )}
    </Row>
  );
}

function SideTile({ side, totals, comparisons, testID }) {
  const styles = useStyles();
  const { t } = useText();
  const { scale, cramped } = useLayout();
  const tone = SIDE_TONES[side];
  const long = DIRECTIONS.some((each) => formatYen(totals[each]).length > 10);
  return (
    <Column
      gap="xs"
      style={[styles.tile, styles[side], styles.shrink, { flexBasis: (long ? 220 : 130) * scale }]}
    >
      <Row gap="xs">
        <Icon name={SIDE_ICONS[side]} tone={tone} size={20} />
        <Text bold tone={tone}>
          {t(`terms.${side}`)}
        </Text>
      </Row>
      <Yen amount={totals[side]} size={cramped ? 'small' : 'heading'} bold tone={tone} testID={testID} />
      {comparisons.map(
        ([name, earlier]) =>
          earlier.totals && (
            <Row key={name} wrap gap="xs">
              <Text size="caption" tone={tone} style={styles.name}>
                {t(`reports.${name}`)}
              </Text>
              <Yen amount={earlier.totals[side]} size="caption" tone={tone} style={styles.end} />
            </Row>
          ),
      )}
    </Column>
  );
}

function Coverage({ coverage }) {
  const { t } = useText();
  return (
    isPartial(coverage) && (
      <Notice
        tone="amber"
        icon="circle-half-full"
        title={describePartial(t, coverage)}
        message={describeMissing(t, coverage, NAMES_SHOWN)}
        testID="report-coverage"
      />
    )
  );
}

/** A period's net over its income and expense. Its figures have the ids `${testID}-net`, `-income` and `-expense`. */
export function TotalsCard({ period, name, totals, coverage, comparisons = {}, badge, testID, children }) {
  const styles = useStyles();
  const { t } = useText();
  const { cramped } = useLayout();
  const earlier = Object.entries(comparisons);
  return (
    <Card style={styles.hero}>
      <Row wrap spread align="flex-start">
        <Column gap="xs" style={styles.shrink}>
          <Text heading>{t('reports.netOf', { period })}</Text>
          <Text size="small" color="secondary">
            {name}
          </Text>
        </Column>
        {badge}
      </Row>
      {totals ? (
        <>
          <Yen
            amount={totals.net}
            inset={4 * space.lg}
            size={cramped ? 'body' : 'figure'}
            bold
            aria-live="polite"
            testID={`${testID}-net`}
          />
          {coverage && <Coverage coverage={coverage} />}
          {earlier.map(([key, month]) => (
            <NetComparison key={key} name={key} earlier={month} net={totals.net} />
          ))}
          <Row wrap align="stretch">
            {DIRECTIONS.map((side) => (
              <SideTile
                key={side}
                side={side}
                totals={totals}
                comparisons={earlier}
                testID={`${testID}-${side}`}
              />
            ))}
          </Row>
          {earlier.some(([, month]) => month.reported && !month.totals) && (
            <Text size="caption" color="secondary">
              {t('reports.notComparableHint')}
            </Text>
          )}
        </>
      ) : (
        <>
          <Text
            size={cramped ? 'body' : 'figure'}
            bold
            color="secondary"
            aria-live="polite"
            testID={`${testID}-net`}
          >
            {t('terms.noReport')}
          </Text>
          <Text color="secondary">{t('reports.noReportHint')}</Text>
        </>
      )}
      {children}
    </Card>
  );
}
