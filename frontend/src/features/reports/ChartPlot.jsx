import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { formatTick } from '#common/chartAxis.js';
import { groupBy } from '#common/collections.js';
import { isPartial } from '#common/reportCoverage.js';
import { FIGURES } from '#common/reportTotals.js';
import { useTheme } from '../../contexts/PreferencesContext';
import { useText } from '../../hooks/useText';

const PADDING = 12;
const MIN_BAR = 2;
const BARS_SHARE = 0.74;
const PARTIAL_OPACITY = 0.7;

/**
 * The axis and bars. `axisWidth` is kept for the labels, and the rest is shared among the months. Bars of one colour
 * are thick strokes of one path, since every shape is a view to draw again at each switch.
 */
export function ChartPlot({ series, ticks, width, height, axisWidth, labelSize }) {
  const { colors, font } = useTheme();
  const { language } = useText();
  const slot = (width - axisWidth) / series.length;
  const barWidth = Math.min(14, (slot * BARS_SHARE) / FIGURES.length);
  const yOf = (amount) =>
    PADDING + ((ticks.at(-1) - amount) / (ticks.at(-1) - ticks[0])) * (height - 2 * PADDING);
  const rule = (tick) => `M${axisWidth} ${yOf(tick)}H${width}`;

  function bar(point, figure) {
    const amount = point.totals[figure];
    const x = axisWidth + (series.indexOf(point) + 0.5) * slot + (FIGURES.indexOf(figure) - 1) * barWidth;
    return `M${x} ${yOf(0)}v${-Math.sign(amount) * Math.max(MIN_BAR, Math.abs(yOf(amount) - yOf(0)))}`;
  }

  const byOpacity = groupBy(
    series.filter(({ totals }) => totals),
    (point) => (isPartial(point) ? PARTIAL_OPACITY : 1),
  );

  return (
    <Svg width={width} height={height} fill="none">
      <Path d={ticks.map(rule).join('')} stroke={colors.border} />
      <Path d={rule(0)} stroke={colors.muted} />
      {ticks.map((tick, index) => (
        <SvgText
          key={index}
          x={axisWidth - 4}
          y={yOf(tick) + labelSize / 3}
          textAnchor="end"
          fontSize={labelSize}
          fontFamily={font.regular.fontFamily ?? 'sans-serif'}
          fill={colors.secondary}
        >
          {formatTick(tick, language)}
        </SvgText>
      ))}
      {[...byOpacity].flatMap(([opacity, points]) =>
        FIGURES.map((figure) => (
          <Path
            key={`${figure} ${opacity}`}
            d={points.map((point) => bar(point, figure)).join('')}
            stroke={colors[figure]}
            strokeWidth={barWidth - 0.5}
            opacity={opacity}
          />
        )),
      )}
    </Svg>
  );
}
