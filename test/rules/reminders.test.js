import fc from 'fast-check';
import { getTimeOfDay } from '../../src/rules/dates';
import { getNextOccurrence } from '../../src/rules/reminders';
import { PROPERTY_SEED } from '../support/fixtures';

describe('getNextOccurrence', () => {
  it.each([
    [0, '2027-01-07T12:00Z', '2027-01-10T19:00Z'],
    [4, '2027-01-07T18:59Z', '2027-01-07T19:00Z'],
    [4, '2027-01-07T19:00Z', '2027-01-14T19:00Z'],
  ])(
    'for weekday %d at 19:00, from Thursday %s, is %s',
    (weekday, now, expected) => {
      expect(
        getNextOccurrence({ weekday, time: '19:00' }, Date.parse(now)),
      ).toBe(Date.parse(expected));
    },
  );

  it.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
    'falls on the local weekday and time within a week in %s',
    timeZone => {
      setTimeZone(timeZone);
      const nowArbitrary = fc.integer({
        min: Date.parse('2027-01-01'),
        max: Date.parse('2028-01-01'),
      });
      fc.assert(
        fc.property(nowArbitrary, fc.nat(6), (now, weekday) => {
          const next = getNextOccurrence({ weekday, time: '19:00' }, now);
          expect([new Date(next).getDay(), getTimeOfDay(next)]).toEqual([
            weekday,
            '19:00',
          ]);
          expect(next).toBeGreaterThan(now);
          expect(next - now).toBeLessThanOrEqual(169 * 3600000);
        }),
        { seed: PROPERTY_SEED, numRuns: 500 },
      );
    },
  );
});
