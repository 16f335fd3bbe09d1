import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { LANGUAGES } from '../localization/languages';
import { getAge, getLocalTimestamp } from '../rules/dates';

// No time zone changed its offset in the week that starts on this day.
const REFERENCE_SUNDAY = '2023-01-08';

export const createDateFormatter = (t, language, { uses24HourClock }) => {
  const options = { locale: LANGUAGES[language].dateLocale };

  /** @param {string} style A key under `format.date` in the translations. */
  const formatDate = (timestamp, style) =>
    format(timestamp, t(`format.date.${style}`), options);

  const formatTime = timestamp =>
    formatDate(timestamp, uses24HourClock ? 'time24' : 'time12');

  const formatTimeOfDay = timeOfDay =>
    formatTime(getLocalTimestamp(REFERENCE_SUNDAY, timeOfDay));

  const formatWeekday = (weekday, style) =>
    formatDate(addDays(getLocalTimestamp(REFERENCE_SUNDAY), weekday), style);

  /** Omits the year when it is the current one. */
  const formatShortDate = timestamp =>
    formatDate(
      timestamp,
      isSameYear(timestamp, Date.now()) ? 'dayMonth' : 'dayMonthYear',
    );

  const getRelativeDayName = timestamp => {
    const dayCount = differenceInCalendarDays(Date.now(), timestamp);
    return [t('date.today'), t('date.yesterday')][dayCount];
  };

  const formatRelativeDate = timestamp =>
    getRelativeDayName(timestamp) ?? formatShortDate(timestamp);

  const formatRelativeLongDate = timestamp =>
    getRelativeDayName(timestamp) ?? formatDate(timestamp, 'long');

  const formatUpcomingDay = timestamp => {
    const dayCount = differenceInCalendarDays(timestamp, Date.now());
    return (
      [t('date.today'), t('date.tomorrow')][dayCount] ??
      formatDate(timestamp, dayCount < 7 ? 'weekday' : 'dayMonth')
    );
  };

  const formatYearsAndMonths = ({ years, months }) => {
    if (years === 0) {
      return t('age.months', { months });
    }
    return months === 0
      ? t('age.years', { years })
      : t('age.yearsAndMonths', { years, months });
  };

  /** Returns null for a profile without a birth date. */
  const formatAge = ({ birthDate, isChild }) => {
    if (birthDate === null) {
      return null;
    }
    const { years, months } = getAge(birthDate, Date.now());
    return formatYearsAndMonths({
      years,
      months: isChild || years === 0 ? months : 0,
    });
  };

  return {
    formatAge,
    formatDate,
    formatRelativeDate,
    formatRelativeLongDate,
    formatShortDate,
    formatTime,
    formatTimeOfDay,
    formatUpcomingDay,
    formatWeekday,
    formatYearsAndMonths,
  };
};
