import { Fragment } from 'react';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { formatTick } from '#common/chartAxis.js';
import { isPartial } from '#common/reportCoverage.js';
import { FIGURES } from '#common/reportTotals.js';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';

const PADDING = 12;
const MIN_BAR = 2;
const BARS_SHARE = 0.74;
const PARTIAL_OPACITY = 0.7;

/** The axis and bars. `axisWidth` is kept for the labels, and the rest is shared among the months. */
export function ChartPlot({ series, ticks, width, height, axisWidth, labelSize }) {
  const { colors, font } = useTheme();
  const { language } = useText();
  const slot = (width - axisWidth) / series.length;
  const barWidth = Math.min(14, (slot * BARS_SHARE) / FIGURES.length);
  const inset = (slot - barWidth * FIGURES.length) / 2;
  const yOf = (amount) =>
    PADDING + ((ticks.at(-1) - amount) / (ticks.at(-1) - ticks[0])) * (height - 2 * PADDING);

  const bars = (point, x) =>
    FIGURES.map((figure, position) => {
      const amount = point.totals[figure];
      const length = amount && Math.max(MIN_BAR, Math.abs(yOf(amount) - yOf(0)));
      return (
        <Rect
          key={figure}
          x={x + position * barWidth}
          y={amount > 0 ? yOf(0) - length : yOf(0)}
          width={barWidth - 0.5}
          height={length}
          rx={1.5}
          fill={colors[figure]}
          opacity={isPartial(point) ? PARTIAL_OPACITY : 1}
        />
      );
    });

  return (
    <Svg width={width} height={height}>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={axisWidth}
            x2={width}
            y1={yOf(tick)}
            y2={yOf(tick)}
            stroke={tick ? colors.border : colors.muted}
          />
          <SvgText
            x={axisWidth - 4}
            y={yOf(tick) + labelSize / 3}
            textAnchor="end"
            fontSize={labelSize}
            fontFamily={font.regular.fontFamily ?? 'sans-serif'}
            fill={colors.secondary}
          >
            {formatTick(tick, language)}
          </SvgText>
        </Fragment>
      ))}
      {series.map(
        (point, index) =>
          point.totals && (
            <Fragment key={point.month}>{bars(point, axisWidth + index * slot + inset)}</Fragment>
          ),
      )}
    </Svg>
  );
}
