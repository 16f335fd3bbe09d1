import { useMemo } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { getTimeTicks } from '../../rules/chart/timeTicks';
import { getTimeDomain } from '../../rules/periods';
import HeightChart from './HeightChart';
import { useChartSummary } from './useChartSummary';

/**
 * Heights over time.
 * @param {Array<{profile, records}>} lines Each has a record within `period`.
 */
const PeriodChart = ({ lines, period, height, hasNames = false }) => {
  const { formatDate, formatTime } = useFormatter();
  const summary = useChartSummary(lines);

  const series = useMemo(
    () =>
      lines.map(({ profile, records }) => ({
        id: profile.id,
        color: profile.color,
        name: hasNames ? profile.name : undefined,
        points: records.map(({ heightCm, measuredAt }) => ({
          x: measuredAt,
          heightCm,
          measuredAt,
        })),
      })),
    [hasNames, lines],
  );

  const xAxis = useMemo(() => {
    const histories = lines.map(({ records }) => records);
    const domain = getTimeDomain(histories, period, Date.now());
    const getTicks = plotWidth => {
      const { timestamps, style } = getTimeTicks(domain, plotWidth, Date.now());
      return timestamps.map(value => ({
        value,
        label: style === 'time' ? formatTime(value) : formatDate(value, style),
      }));
    };
    return { domain, getTicks };
  }, [formatDate, formatTime, lines, period]);

  return (
    <HeightChart
      series={series}
      xAxis={xAxis}
      height={height}
      summary={summary}
    />
  );
};

export default PeriodChart;
