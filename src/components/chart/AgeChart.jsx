import { useMemo } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import {
  buildAgePoints,
  getAgeDomain,
  getAgeTicks,
} from '../../rules/chart/ageAxis';
import { buildPercentileCurves } from '../../rules/growth/percentile';
import HeightChart from './HeightChart';
import { useChartSummary } from './useChartSummary';

/**
 * Heights by age: over WHO's curves for `referenceSex`, or else named.
 * @param {Array<{profile, records}>} lines Each has records, none before birth.
 */
const AgeChart = ({ lines, height, referenceSex }) => {
  const { formatYearsAndMonths } = useFormatter();
  const summary = useChartSummary(lines);

  const chartProps = useMemo(() => {
    const series = lines.map(({ profile, records }) => ({
      id: profile.id,
      color: profile.color,
      name: referenceSex ? undefined : profile.name,
      points: buildAgePoints(records, profile.birthDate),
    }));
    const domain = getAgeDomain(series.map(({ points }) => points));
    const getTicks = plotWidth =>
      getAgeTicks(domain, plotWidth).map(tick => ({
        value: tick.value,
        label: formatYearsAndMonths(tick),
      }));
    return {
      series,
      xAxis: { domain, getTicks },
      curves: referenceSex ? buildPercentileCurves(referenceSex, domain) : [],
    };
  }, [formatYearsAndMonths, lines, referenceSex]);

  return <HeightChart {...chartProps} height={height} summary={summary} />;
};

export default AgeChart;
