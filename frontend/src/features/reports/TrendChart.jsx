import { startTransition, useState } from 'react';
import { shiftMonth } from '#common/calendar.js';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { Afterwards } from './Afterwards';
import { MonthBreakdown } from './Breakdowns';
import { Chart } from './Chart';
import { useStyles } from './reports.styles';

/** A phone's columns are narrower than a thumb, so these move the chart too, and mend a tap that missed. */
function MonthSteps({ from, to, onChoose }) {
  const styles = useStyles();
  const { t, month } = useText();
  const { cramped } = useLayout();
  const range = (
    <Row wrap gap="xs" style={[styles.shrink, styles.centred]}>
      {[t('reports.rangeFrom', { month: month(from) }), month(to)].map((end, index) => (
        <Text key={index} size="small" color="secondary">
          {end}
        </Text>
      ))}
    </Row>
  );
  return (
    <>
      {cramped && range}
      <Row spread gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('app.previousMonth')}
          onPress={() => onChoose(shiftMonth(to, -1))}
          testID="chart-previous"
        />
        {!cramped && range}
        <IconButton
          icon="chevron-right"
          label={t('app.nextMonth')}
          onPress={() => onChoose(shiftMonth(to, 1))}
          testID="chart-next"
        />
      </Row>
    </>
  );
}

/** Twelve months, ending at the chosen one. `subject` is as for `Afterwards`. */
export function TrendChart({ series, subject, onMonth }) {
  const styles = useStyles();
  const { t } = useText();
  const [listed, setListed] = useState(false);
  // A transition draws the page in one go, so the chart does not blink under the finger.
  const onChoose = (month) => startTransition(() => onMonth(month));
  return (
    <Section title={t('reports.chart')}>
      <Card style={styles.snug}>
        <MonthSteps from={series[0].month} to={series.at(-1).month} onChoose={onChoose} />
        <Afterwards subject={subject} gap="sm">
          <Chart series={series} onChoose={onChoose} />
          <Text size="caption" color="secondary" align="center">
            {t('reports.chartHint')}
          </Text>
          <Button
            variant="plain"
            icon={listed ? 'chevron-up' : 'chevron-down'}
            label={t(listed ? 'reports.hideFigures' : 'reports.showFigures')}
            aria-expanded={listed}
            onPress={() => setListed(!listed)}
            testID="chart-figures"
          />
        </Afterwards>
      </Card>
      {listed && (
        <Afterwards subject={subject}>
          <MonthBreakdown months={[...series].reverse()} onChoose={onChoose} />
        </Afterwards>
      )}
    </Section>
  );
}
