import { createI18n } from '../../src/localization/createI18n';
import en from '../../src/localization/en.json';
import { createDateFormatter } from '../../src/utils/createDateFormatter';
import { createHeightFormatter } from '../../src/utils/createHeightFormatter';
import { LANGUAGE_CODES } from './translationEntries';

const MARCH_1 = new Date(2026, 2, 1, 12).getTime();
const MARCH_9 = new Date(2026, 2, 9, 12).getTime();

const createFormatter = (language, { uses24HourClock = true } = {}) => {
  const { t } = createI18n([language]);
  return {
    ...createHeightFormatter(t, 'cm'),
    ...createDateFormatter(t, language, { uses24HourClock }),
  };
};

describe.each(LANGUAGE_CODES)('the date patterns of %s.json', language => {
  const { formatDate } = createFormatter(language);

  it.each(Object.keys(en.format.date))(
    'format.date.%s formats without throwing',
    style => {
      expect(() => formatDate(MARCH_9, style)).not.toThrow();
    },
  );
});

test.each([
  ['en', '9 March 2026'],
  ['de', '9. März 2026'],
  ['es', '9 de marzo de 2026'],
  ['fr', '9 mars 2026'],
  ['ko', '2026년 3월 9일'],
])('a long date in %s is %s', (language, expected) => {
  expect(createFormatter(language).formatDate(MARCH_9, 'long')).toBe(expected);
});

test.each([
  ['en', 'Monday, 9 March'],
  ['de', 'Montag, 9. März'],
  ['es', 'lunes, 9 de marzo'],
  ['fr', 'lundi 9 mars'],
  ['ko', '3월 9일 월요일'],
])('a date with its weekday in %s is %s', (language, expected) => {
  const { formatDate } = createFormatter(language);

  expect(formatDate(MARCH_9, 'weekdayDayMonth')).toBe(expected);
});

test('French writes the first day of a month as an ordinal', () => {
  const { formatDate } = createFormatter('fr');

  expect(formatDate(MARCH_1, 'long')).toBe('1er mars 2026');
});

test.each([
  ['en', '7:30 PM'],
  ['de', '7:30 nm.'],
  ['es', '7:30 p.m.'],
  ['fr', '7:30 PM'],
  ['ko', '오후 7:30'],
])('a 12-hour time in %s is %s', (language, expected) => {
  const formatter = createFormatter(language, { uses24HourClock: false });

  expect(formatter.formatTimeOfDay('19:30')).toBe(expected);
});

test.each([
  ['en', '119.8 cm'],
  ['de', '119,8 cm'],
  ['es', '119,8 cm'],
  ['fr', '119,8 cm'],
  ['ko', '119.8 cm'],
])('the decimal mark of %s gives %s', (language, expected) => {
  expect(createFormatter(language).formatHeight(119.8)).toBe(expected);
});
