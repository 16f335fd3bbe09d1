import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const PERIODS = ['week', 'month', 'year', 'all'];

const DAY_COUNTS = { week: 7, month: 30, year: 365 };
const MIN_SPAN_MS = 10 * 60 * 1000;

// Every `history` here is one person's records, oldest first.

/** A period is whole calendar days in local time, today included. */
export const getPeriodStart = (period, now) =>
  period === 'all'
    ? -Infinity
    : startOfDay(subDays(now, DAY_COUNTS[period] - 1)).getTime();

export const filterByPeriod = (history, period, now) => {
  const start = getPeriodStart(period, now);
  return history.filter(({ measuredAt }) => measuredAt >= start);
};

/** Returns the shortest period, from Month up, in which someone has a line. */
export const pickInitialPeriod = (histories, now) =>
  ['month', 'year', 'all'].find(period =>
    histories.some(
      history => history.at(-2)?.measuredAt >= getPeriodStart(period, now),
    ),
  ) ?? 'month';

/** @param histories Non-empty, and already filtered by `period`. */
export const getTimeDomain = (histories, period, now) => {
  const first = Math.min(...histories.map(history => history[0].measuredAt));
  const last = Math.max(...histories.map(history => history.at(-1).measuredAt));
  if (period !== 'all') {
    return [
      getPeriodStart(period, now),
      Math.max(last, endOfDay(now).getTime()),
    ];
  }
  const padding = Math.max(0, MIN_SPAN_MS - (last - first)) / 2;
  return [first - padding, last + padding];
};
