import { createI18n } from '../../src/localization/createI18n';
import { createDateFormatter } from '../../src/utils/createDateFormatter';

const createFormatter = ({ language = 'en', uses24HourClock = true } = {}) =>
  createDateFormatter(createI18n([language]).t, language, { uses24HourClock });

describe('createDateFormatter', () => {
  it('lists 7 January 19:30 in New York under 7 January', () => {
    setTimeZone('America/New_York');
    const timestamp = Date.parse('2026-01-07T19:30-05:00');
    expect(createFormatter().formatRelativeLongDate(timestamp)).toBe(
      '7 January 2026',
    );
  });

  it.each([
    [true, '19:00'],
    [false, '7:00 PM'],
  ])('with uses24HourClock %s shows %s', (uses24HourClock, expected) => {
    expect(createFormatter({ uses24HourClock }).formatTimeOfDay('19:00')).toBe(
      expected,
    );
  });
});
