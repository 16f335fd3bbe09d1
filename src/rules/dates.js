import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_MONTH = 30.4375;
export const DAYS_PER_YEAR = 365.25;

// An "ISO date" is YYYY-MM-DD and a "time of day" is HH:MM. Neither has a time
// zone. A "timestamp" is milliseconds since the Unix epoch.

export const getUtcOffsetMinutes = timestamp =>
  -Math.round(new Date(timestamp).getTimezoneOffset());

/** Returns the local time as YYYY-MM-DDTHH:MM:SS. */
export const getLocalIsoString = timestamp =>
  addMinutes(timestamp, getUtcOffsetMinutes(timestamp))
    .toISOString()
    .slice(0, 19);

export const getIsoDate = timestamp =>
  getLocalIsoString(timestamp).slice(0, 10);

export const getTimeOfDay = timestamp =>
  getLocalIsoString(timestamp).slice(11, 16);

export const getLocalTimestamp = (isoDate, timeOfDay = '12:00') =>
  parseISO(`${isoDate}T${timeOfDay}`).getTime();

/** Counts whole months; a month from 31 January ends on February's last day. */
const countWholeMonths = (fromTimestamp, toTimestamp) => {
  const monthCount = differenceInCalendarMonths(toTimestamp, fromTimestamp);
  const anniversary = addMonths(fromTimestamp, monthCount);
  return differenceInCalendarDays(toTimestamp, anniversary) < 0
    ? monthCount - 1
    : monthCount;
};

export const getAge = (birthDate, now) => {
  const monthCount = Math.max(
    0,
    countWholeMonths(getLocalTimestamp(birthDate), now),
  );
  return { years: Math.floor(monthCount / 12), months: monthCount % 12 };
};

export const getAgeInDays = (birthDate, timestamp) =>
  differenceInCalendarDays(timestamp, getLocalTimestamp(birthDate));

/** Rounds the time between two records to its most readable unit. */
export const getApproximateSpan = (fromTimestamp, toTimestamp) => {
  const dayCount = differenceInCalendarDays(toTimestamp, fromTimestamp);
  if (dayCount < 60) {
    return { unit: 'days', count: dayCount };
  }
  return dayCount < 2 * DAYS_PER_YEAR
    ? { unit: 'months', count: Math.round(dayCount / DAYS_PER_MONTH) }
    : { unit: 'years', count: Math.round(dayCount / DAYS_PER_YEAR) };
};

export const isBeforeBirth = (isoDate, { birthDate }) =>
  birthDate !== null && isoDate < birthDate;

export const isFutureDate = (isoDate, now) => isoDate > getIsoDate(now);

/** A manual entry is dated `now` for today and local noon for an earlier day. */
export const getManualEntryTimestamp = (isoDate, now) =>
  isoDate === getIsoDate(now) ? now : getLocalTimestamp(isoDate);

export const splitTimeOfDay = timeOfDay => {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return { hours, minutes };
};

export const joinTimeOfDay = ({ hours, minutes }) =>
  [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
