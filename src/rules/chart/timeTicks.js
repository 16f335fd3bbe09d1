import { add } from 'date-fns/add';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfYear } from 'date-fns/startOfYear';

// `ms` is each unit's shortest length, so labels are never closer than planned.
const UNITS = {
  minutes: {
    ms: millisecondsInMinute,
    steps: [2, 5, 10, 15, 30],
    getOrigin: startOfHour,
  },
  hours: {
    ms: millisecondsInHour,
    steps: [1, 2, 3, 6, 12],
    getOrigin: startOfDay,
  },
  days: {
    ms: millisecondsInDay,
    steps: [1, 2, 3, 5, 7, 10, 14],
    getOrigin: startOfDay,
  },
  months: {
    ms: 28 * millisecondsInDay,
    steps: [1, 2, 3, 6],
    getOrigin: startOfYear,
  },
  years: {
    ms: 365 * millisecondsInDay,
    steps: [1, 2, 3, 5, 10, 20, 50],
    getOrigin: startOfYear,
  },
};

/** The width that a label needs in the widest language, by date style. */
export const LABEL_WIDTHS = {
  time: 66,
  weekdayShort: 36,
  dayMonth: 62,
  month: 42,
  monthYear: 78,
  year: 50,
};

const getLabelStyle = (unit, spanMs) => {
  switch (unit) {
    case 'days':
      return spanMs <= 8 * millisecondsInDay ? 'weekdayShort' : 'dayMonth';
    case 'months':
      return spanMs <= 366 * millisecondsInDay ? 'month' : 'monthYear';
    case 'years':
      return 'year';
    default:
      return 'time';
  }
};

/**
 * Returns the finest calendar ticks whose labels fit side by side.
 * @returns {{timestamps: number[], style: string}}
 */
export const getTimeTicks = ([start, end], plotWidth, now) => {
  const intervals = Object.entries(UNITS).flatMap(([unit, { ms, steps }]) =>
    steps.map(step => ({
      unit,
      step,
      // "Mon" or "Mar" alone is clear only for the week or year just past.
      style: getLabelStyle(unit, Math.max(end, now) - start),
      spacing: (plotWidth * step * ms) / (end - start),
    })),
  );
  const { unit, step, style } =
    intervals.find(
      interval => interval.spacing >= LABEL_WIDTHS[interval.style],
    ) ?? intervals.at(-1);

  const timestamps = [];
  let tick = UNITS[unit].getOrigin(start).getTime();
  while (tick <= end) {
    if (tick >= start) {
      timestamps.push(tick);
    }
    tick = add(tick, { [unit]: step }).getTime();
  }
  // A short axis can fall between two ticks.
  return timestamps.length > 0
    ? { timestamps, style }
    : { timestamps: [(start + end) / 2], style };
};
