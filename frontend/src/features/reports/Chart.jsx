import { useState } from 'react';
import { Text as NativeText, View } from 'react-native';
import { axisTicks, formatTick } from '#common/chartAxis.js';
import { isPartial } from '#common/reportCoverage.js';
import { FIGURES } from '#common/reportTotals.js';
import { describePartial } from '#common/reportWording.js';
import { formatYen } from '#common/yen.js';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';
import { widthOfText } from '../../styles/textWidth';
import { space } from '../../styles/theme';
import { LABEL_SIZE, PLOT_HEIGHT, useStyles } from './Chart.styles';
import { ChartPlot } from './ChartPlot';

const NAMED_MONTH_WIDTH = 36;

const MARKS = {
  partial: <Icon name="circle-half-full" tone="amber" size={14} />,
  none: <Icon name="close" color="muted" size={14} />,
};

function MonthColumn({ point, chosen, named, onPress }) {
  const styles = useStyles();
  const { t, month, shortMonth } = useText();
  const { totals } = point;
  const number = Number(point.month.slice(5));
  const figures = totals
    ? t('reports.chartMonth', {
        month: month(point.month),
        ...Object.fromEntries(FIGURES.map((figure) => [figure, formatYen(totals[figure])])),
      })
    : `${month(point.month)}: ${t('terms.noReport')}`;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={isPartial(point) ? `${figures} (${describePartial(t, point)})` : figures}
      onPress={onPress}
      style={[styles.month, number % 2 === 1 && styles.banded, chosen && styles.chosen]}
      testID={`chart-${point.month}`}
    >
      <NativeText allowFontScaling={false} style={[styles.label, chosen && styles.chosenLabel]}>
        {named ? shortMonth(point.month) : number}
      </NativeText>
      <View style={styles.mark}>{totals ? isPartial(point) && MARKS.partial : MARKS.none}</View>
    </Touchable>
  );
}

function Legend({ series }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const entries = [
    ...FIGURES.map((figure) => [
      t(`terms.${figure}`),
      <View key={figure} style={[styles.swatch, { backgroundColor: colors[figure] }]} />,
    ]),
    series.some(isPartial) && [t('reports.partial'), MARKS.partial],
    series.some(({ totals }) => !totals) && [t('terms.noReport'), MARKS.none],
  ];
  return (
    <Row wrap gap="xs" style={styles.legend}>
      {entries.filter(Boolean).map(([label, mark]) => (
        <Row key={label} gap="xs">
          {mark}
          <Text size="small" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A column to tap for each month, under the bars, and the legend. The last month is the chosen one. */
export function Chart({ series, onChoose }) {
  const styles = useStyles();
  const { t, language } = useText();
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(series.flatMap(({ totals }) => (totals ? Object.values(totals) : [])));
  const axisWidth =
    space.xs + Math.max(...ticks.map((tick) => widthOfText(formatTick(tick, language), LABEL_SIZE)));

  return (
    <Column gap="sm">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} testID="report-chart">
        <View
          role="radiogroup"
          aria-label={t('reports.chart')}
          style={[styles.months, { marginLeft: axisWidth }]}
        >
          {series.map((point) => (
            <MonthColumn
              key={point.month}
              point={point}
              chosen={point === series.at(-1)}
              named={(width - axisWidth) / series.length >= NAMED_MONTH_WIDTH}
              onPress={() => onChoose(point.month)}
            />
          ))}
        </View>
        {width > 0 && (
          <View aria-hidden style={styles.plot}>
            <ChartPlot {...{ series, ticks, width, axisWidth }} height={PLOT_HEIGHT} labelSize={LABEL_SIZE} />
          </View>
        )}
      </View>
      <Legend series={series} />
    </Column>
  );
}
