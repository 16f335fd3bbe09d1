import { millisecondsInDay } from 'date-fns/constants';
import { DAYS_PER_MONTH, getLocalTimestamp } from '../dates';
import { getRoundTicks } from './roundTicks';

const MIN_MARGIN_DAYS = 92;
const MARGIN_FRACTION = 0.08;
const MONTH_STEPS = [1, 2, 3, 6];
const YEAR_STEPS = [12, 24, 36, 60, 120, 240];
// "6 y 6 m" and "12 y", in the widest language.
const MONTH_LABEL_WIDTH = 72;
const YEAR_LABEL_WIDTH = 38;

const getBirthTimestamp = birthDate => getLocalTimestamp(birthDate, '00:00');

export const filterSinceBirth = (records, birthDate) => {
  const bornAt = getBirthTimestamp(birthDate);
  return records.filter(({ measuredAt }) => measuredAt >= bornAt);
};

/** Returns chart points whose x is the age in days. */
export const buildAgePoints = (records, birthDate) => {
  const bornAt = getBirthTimestamp(birthDate);
  return records.map(({ heightCm, measuredAt }) => ({
    x: (measuredAt - bornAt) / millisecondsInDay,
    heightCm,
    measuredAt,
  }));
};

export const getAgeDomain = pointLists => {
  const first = Math.min(...pointLists.map(points => points[0].x));
  const last = Math.max(...pointLists.map(points => points.at(-1).x));
  const margin = Math.max(MIN_MARGIN_DAYS, (last - first) * MARGIN_FRACTION);
  return [Math.max(0, first - margin), last + margin];
};

/** Returns ticks as { value, years, months }, with `value` in days. */
export const getAgeTicks = (domainDays, plotWidth) => {
  const [start, end] = domainDays.map(days => days / DAYS_PER_MONTH);
  const fitsMonths =
    (end - start) / MONTH_STEPS.at(-1) <= plotWidth / MONTH_LABEL_WIDTH;
  const ticks = fitsMonths
    ? getRoundTicks([start, end], MONTH_STEPS, plotWidth / MONTH_LABEL_WIDTH)
    : getRoundTicks([start, end], YEAR_STEPS, plotWidth / YEAR_LABEL_WIDTH);
  return ticks.map(monthCount => ({
    value: monthCount * DAYS_PER_MONTH,
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
  }));
};
