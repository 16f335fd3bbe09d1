import { set as setDateParts } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { getIsoDate, getLocalTimestamp, getTimeOfDay } from './dates';

/**
 * Turns records, oldest first, into list rows, newest first. Changes are derived
 * from `previous` on each read, so an edit can never leave one stale.
 */
export const buildHistoryRows = history => {
  const rows = [];
  let dayStart = Infinity;
  let headingCount = 0;
  for (let index = history.length - 1; index >= 0; index -= 1) {
    const record = history[index];
    const hasHeading = record.measuredAt < dayStart;
    rows.push({
      record,
      previous: history[index - 1] ?? null,
      hasHeading,
      precedingHeadingCount: headingCount,
    });
    if (hasHeading) {
      dayStart = startOfDay(record.measuredAt).getTime();
      headingCount += 1;
    }
  }
  return rows;
};

/** Applies a form's date and time; an untouched time keeps its seconds. */
export const resolveEditedTimestamp = (storedTimestamp, { date, time }) => {
  if (time !== getTimeOfDay(storedTimestamp)) {
    return getLocalTimestamp(date, time);
  }
  if (date === getIsoDate(storedTimestamp)) {
    return storedTimestamp;
  }
  const stored = new Date(storedTimestamp);
  return setDateParts(getLocalTimestamp(date, time), {
    seconds: stored.getSeconds(),
    milliseconds: stored.getMilliseconds(),
  }).getTime();
};
