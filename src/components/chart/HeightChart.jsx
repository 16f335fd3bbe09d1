import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { useFormatter } from '../../context/FormatterContext';
import { useColors } from '../../context/ThemeContext';
import { getHeightDomain, getHeightTicks } from '../../rules/chart/heightAxis';
import ChartCursor, { CursorArea } from './ChartCursor';
import ChartText, { estimateTextWidth } from './ChartText';
import PercentileBands from './PercentileBands';
import SeriesLabels, { getLabelWidth } from './SeriesLabels';
import SeriesLine from './SeriesLine';

const PAGE_GUTTERS = 36;
const CURVE_LABEL_WIDTH = 14;
const MIN_TICK_SPACING = 32;
// An empty theme saves Victory merging its default styles into every tick.
const THEME = {};

const Hidden = () => null;

const GridLine = ({ x1, x2, y1, y2 }) => (
  <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={useColors().border} />
);

const HeightLabel = ({ y, text, rightEdge }) => (
  <ChartText x={rightEdge} y={y + 4} textAnchor="end" text={text} />
);

const BottomLabel = ({ x, text, baseline, chartWidth }) =>
  x + estimateTextWidth(text) / 2 > chartWidth ? null : (
    <ChartText x={x} y={baseline} textAnchor="middle" text={text} />
  );

const getAxisProps = ticks => ({
  tickValues: ticks.map(({ value }) => value),
  tickFormat: value => ticks.find(tick => tick.value === value)?.label ?? '',
  crossAxis: false,
  axisComponent: <Hidden />,
  tickComponent: <Hidden />,
});

/**
 * Every graph in the app.
 * @param {Array<{id, color, name?, points}>} series Each has at least one point
 *   { x, heightCm, measuredAt }, sorted by x. A `name` labels the line's end.
 * @param {{domain: number[], getTicks: (plotWidth) => Array<{value, label}>}} xAxis
 * @param {Array<{label, points}>} [curves] Percentile curves behind the series.
 * @param {string} summary What a screen reader says in place of the graph.
 */
const HeightChart = ({ series, xAxis, curves = [], height, summary }) => {
  const { formatHeightTick, unit } = useFormatter();
  const windowWidth = useWindowDimensions().width;
  // Exact on a phone, so the first frame need not wait for onLayout.
  const [width, setWidth] = useState(windowWidth - PAGE_GUTTERS);

  const hasLabels = series.some(({ name }) => name !== undefined);
  const hasCurves = curves.length > 0;
  const isFilled = !hasLabels && !hasCurves;
  const padding = {
    top: 20,
    right: hasLabels
      ? 12 + Math.max(...series.map(({ name }) => getLabelWidth(name)))
      : 20 + (hasCurves ? CURVE_LABEL_WIDTH : 0),
    bottom: 36,
    left: unit === 'cm' ? 42 : 58,
  };
  const plotHeight = height - padding.top - padding.bottom;
  const yDomain = getHeightDomain(
    [...series, ...curves].map(({ points }) => points),
  );
  const yTicks = getHeightTicks(
    yDomain,
    unit,
    plotHeight / MIN_TICK_SPACING,
  ).map(({ value, length }) => ({ value, label: formatHeightTick(length) }));
  const xTicks = xAxis.getTicks(width - padding.left - padding.right);

  // A covered screen can be laid out with no width.
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setWidth(layout.width || width);

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      <CursorArea series={series}>
        <Svg width={width} height={height}>
          <VictoryChart
            standalone={false}
            theme={THEME}
            width={width}
            height={height}
            padding={padding}
            domain={{ x: xAxis.domain, y: yDomain }}
          >
            <VictoryAxis
              {...getAxisProps(yTicks)}
              dependentAxis
              gridComponent={<GridLine />}
              tickLabelComponent={<HeightLabel rightEdge={padding.left - 8} />}
            />
            <VictoryAxis
              {...getAxisProps(xTicks)}
              gridComponent={<Hidden />}
              tickLabelComponent={
                <BottomLabel baseline={height - 14} chartWidth={width} />
              }
            />
            {hasCurves ? <PercentileBands curves={curves} /> : null}
            {series.map(line => (
              <SeriesLine key={line.id} line={line} isFilled={isFilled} />
            ))}
            {hasLabels ? <SeriesLabels series={series} /> : null}
            <ChartCursor series={series} />
          </VictoryChart>
        </Svg>
      </CursorArea>
    </View>
  );
};

export default memo(HeightChart);
