import {
  filterByPeriod,
  getPeriodStart,
  getTimeDomain,
  pickInitialPeriod,
} from '../../src/rules/periods';

const NOW = Date.parse('2027-01-07T15:00:00Z');

const createHistory = (...dates) =>
  dates.map(date => ({ measuredAt: Date.parse(date) }));

describe('getPeriodStart in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it.each([
    ['week', '2027-01-07T19:30-05:00', '2027-01-01T00:00-05:00'],
    ['month', '2027-03-30T00:30-04:00', '2027-03-01T00:00-05:00'],
    ['year', '2026-11-01T23:30-05:00', '2025-11-02T00:00-04:00'],
  ])('starts the %s that holds %s at %s', (period, now, expected) => {
    expect(getPeriodStart(period, Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('filterByPeriod', () => {
  it('includes the first instant of the period and nothing before', () => {
    const history = createHistory('2026-12-31T23:59:59Z', '2027-01-01');
    expect(filterByPeriod(history, 'week', NOW)).toEqual([history[1]]);
  });
});

describe('pickInitialPeriod', () => {
  it.each([
    [[], 'month'],
    [['2020-01-01'], 'month'],
    [['2027-01-05', '2027-01-06'], 'month'],
    [['2026-06-01', '2027-01-06'], 'year'],
    [['2020-01-01', '2027-01-06'], 'all'],
  ])('opens %j on %s', (dates, expected) => {
    expect(pickInitialPeriod([createHistory(...dates)], NOW)).toBe(expected);
  });
});

describe('getTimeDomain', () => {
  it('has a width when every record shares one instant', () => {
    const history = createHistory('2026-06-01', '2026-06-01');
    const [start, end] = getTimeDomain([history], 'all', NOW);
    expect(end).toBeGreaterThan(start);
  });
});
