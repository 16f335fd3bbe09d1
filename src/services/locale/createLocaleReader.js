import { getWeekStartByRegion } from 'weekstart';

/**
 * @typedef {object} SystemLocale
 * @property {string[]} languageCodes In order of preference.
 * @property {boolean} uses24HourClock
 * @property {number} firstWeekday 0 is Sunday.
 */

/**
 * @param localize react-native-localize
 * @returns {() => SystemLocale}
 */
export const createLocaleReader = localize => () => ({
  languageCodes: localize.getLocales().map(locale => locale.languageCode),
  uses24HourClock: localize.uses24HourClock(),
  firstWeekday: getWeekStartByRegion(localize.getCountry()),
});
