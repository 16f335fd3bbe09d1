import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DAYS_PER_YEAR } from '../dates';

// A child is up to 1 cm shorter by evening, which swamps a shorter span's growth.
const MIN_SPAN_MONTHS = 9;
const MAX_SPAN_MONTHS = 18;

const countDaysPast = (record, monthCount, timestamp) =>
  differenceInCalendarDays(timestamp, addMonths(record.measuredAt, monthCount));

/** Returns the record nearest a year before `timestamp`, if the span allows it. */
const findBaseline = (history, timestamp) => {
  const target = addMonths(timestamp, -12).getTime();
  const nearest = history.reduce((best, record) =>
    Math.abs(record.measuredAt - target) < Math.abs(best.measuredAt - target)
      ? record
      : best,
  );
  return countDaysPast(nearest, MIN_SPAN_MONTHS, timestamp) >= 0 &&
    countDaysPast(nearest, MAX_SPAN_MONTHS, timestamp) <= 0
    ? nearest
    : null;
};

/**
 * @param history At least one record, oldest first.
 * @returns {{status: 'known', cmPerYear, since} | {status: 'later', from} |
 *   {status: 'nextMeasurement' | 'twoMeasurements'}} The rate, or what it needs.
 */
export const computeGrowthRate = (history, now) => {
  const latest = history.at(-1);
  const baseline = findBaseline(history, latest.measuredAt);
  if (baseline !== null) {
    const dayCount = differenceInCalendarDays(
      latest.measuredAt,
      baseline.measuredAt,
    );
    return {
      status: 'known',
      cmPerYear:
        ((latest.heightCm - baseline.heightCm) * DAYS_PER_YEAR) / dayCount,
      since: baseline.measuredAt,
    };
  }

  if (findBaseline(history, now) !== null) {
    return { status: 'nextMeasurement' };
  }
  const futureBaseline = history.find(
    record => countDaysPast(record, MIN_SPAN_MONTHS, now) < 0,
  );
  return futureBaseline
    ? {
        status: 'later',
        from: addMonths(futureBaseline.measuredAt, MIN_SPAN_MONTHS).getTime(),
      }
    : { status: 'twoMeasurements' };
};
