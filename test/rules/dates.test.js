import {
  getAge,
  getIsoDate,
  getLocalTimestamp,
  getManualEntryTimestamp,
  isFutureDate,
} from '../../src/rules/dates';

describe('at 23:50 on 10 June in UTC-3', () => {
  const now = Date.parse('2026-06-10T23:50:00-03:00');
  beforeEach(() => setTimeZone('America/Sao_Paulo'));

  it.each(['2026-06-10', '2026-06-09'])('%s is saved on that day', date => {
    expect(getIsoDate(getManualEntryTimestamp(date, now))).toBe(date);
  });

  it('11 June is in the future', () => {
    expect(isFutureDate('2026-06-11', now)).toBe(true);
  });
});

describe('a birth date', () => {
  it('entered in Seoul is the same day in Chicago', () => {
    setTimeZone('Asia/Seoul');
    const birthDate = getIsoDate(Date.parse('2019-03-01T00:00:00+09:00'));
    setTimeZone('America/Chicago');
    expect(new Date(getLocalTimestamp(birthDate)).toDateString()).toBe(
      'Fri Mar 01 2019',
    );
  });

  it.each([
    ['2021-02-27', { years: 0, months: 11 }],
    ['2021-02-28', { years: 1, months: 0 }],
    ['2024-02-28', { years: 3, months: 11 }],
    ['2024-02-29', { years: 4, months: 0 }],
  ])('of 29 February 2020 gives one consistent age on %s', (date, expected) => {
    expect(getAge('2020-02-29', getLocalTimestamp(date, '00:01'))).toEqual(
      expected,
    );
  });
});
