import { addDays } from 'date-fns/addDays';
import { MAX_NOTIFICATION_COUNT } from '../constants/limits';
import { getIsoDate, getLocalTimestamp } from './dates';

// Weekdays run from 0 (Sunday) to 6.

export const listWeekdays = firstWeekday =>
  Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);

/** Returns the first timestamp after `now`. Calendar days keep it DST-safe. */
export const getNextOccurrence = ({ weekday, time }, now) => {
  const getOccurrence = dayOffset =>
    getLocalTimestamp(getIsoDate(addDays(now, dayOffset)), time);
  const dayOffset = (weekday - new Date(now).getDay() + 7) % 7;
  const occurrence = getOccurrence(dayOffset);
  return occurrence > now ? occurrence : getOccurrence(dayOffset + 7);
};

export const getNextFireTime = ({ weekdays, time }, now) =>
  Math.min(
    ...weekdays.map(weekday => getNextOccurrence({ weekday, time }, now)),
  );

export const findNextReminder = (reminders, now) =>
  reminders
    .filter(({ enabled }) => enabled)
    .sort((a, b) => getNextFireTime(a, now) - getNextFireTime(b, now))[0] ??
  null;

/** Checks `reminders` with `candidate` added, or replacing the one with its id. */
export const exceedsNotificationLimit = (reminders, candidate) =>
  [...reminders.filter(({ id }) => id !== candidate.id), candidate]
    .filter(({ enabled }) => enabled)
    .flatMap(({ weekdays }) => weekdays).length > MAX_NOTIFICATION_COUNT;
