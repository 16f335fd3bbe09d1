import { getIsoDate } from '../../src/rules/dates';
import { computeGrowthRate } from '../../src/rules/growth/growthRate';
import {
  buildPercentileCurves,
  computePercentile,
} from '../../src/rules/growth/percentile';

const BIRTH_DATE = '2007-01-15';

const getPercentile = (sex, ageDays, heightCm, source = 'manual') =>
  computePercentile(
    { sex, birthDate: BIRTH_DATE },
    {
      heightCm,
      source,
      measuredAt: new Date(2007, 0, 15 + ageDays, 0, 5).getTime(),
    },
  );

describe('computePercentile', () => {
  it.each([
    ['male', 274, 71.1, 'manual', 34.9],
    ['male', 730, 87.8, 'manual', 50.0],
    ['male', 731, 87.1, 'device', 49.6],
    ['female', 2433, 119.8, 'device', 56.8],
  ])(
    'puts a %s on day %d at %d cm (%s) at %d',
    (sex, day, heightCm, source, expected) => {
      setTimeZone('America/New_York');
      expect(getPercentile(sex, day, heightCm, source)).toBeCloseTo(
        expected,
        1,
      );
    },
  );

  it.each([
    ['the last day of the 2006 standard', 'male', 1856, 110.4969],
    ['the first day of the 2007 reference', 'female', 1857, 109.607],
    ['the last valid day', 'female', 6939, 163.1546],
  ])("puts WHO's median at 50 on %s", (_description, sex, day, medianCm) => {
    expect(getPercentile(sex, day, medianCm)).toBeCloseTo(50, 2);
  });

  it.each([-1, 6940])('gives no number on day %d', day => {
    expect(getPercentile('female', day, 100)).toBeNull();
  });

  it.each([
    [272, 0],
    [273, 0.7],
    [730, 0.7],
    [731, 0],
  ])('on day %d adds %d cm to a device record', (day, adjustmentCm) => {
    expect(getPercentile('male', day, 78, 'device')).toBe(
      getPercentile('male', day, 78 + adjustmentCm),
    );
  });
});

describe('buildPercentileCurves', () => {
  it('draws each curve at the percentile on its label', () => {
    const percentiles = buildPercentileCurves('male', [0, 8000]).map(
      ({ points }) => {
        const { x, heightCm } = points.at(-1);
        return getPercentile('male', x, heightCm).toFixed(1);
      },
    );
    expect(percentiles).toEqual(['3.0', '15.0', '50.0', '85.0', '97.0']);
  });
});

describe('computeGrowthRate', () => {
  const computeRate = heightsByDate =>
    computeGrowthRate(
      Object.entries(heightsByDate).map(([date, heightCm]) => ({
        heightCm,
        measuredAt: Date.parse(date),
      })),
      Date.parse('2027-01-07'),
    );

  it('uses the record nearest twelve months before the latest', () => {
    const rate = computeRate({
      '2025-09-01': 100,
      '2026-01-01': 114,
      '2026-04-01': 118,
      '2027-01-01': 120,
    });
    expect(rate.cmPerYear).toBeCloseTo(6, 1);
  });

  it('scales an 18-month span to a year', () => {
    expect(
      computeRate({ '2025-07-01': 111, '2027-01-01': 120 }).cmPerYear,
    ).toBeCloseTo(6, 1);
  });

  it.each([
    ['2026-04-01', '2027-01-01', 'known'],
    ['2026-04-02', '2027-01-01', 'nextMeasurement'],
    ['2025-06-30', '2027-01-01', 'later'],
    ['2020-01-01', '2020-02-01', 'twoMeasurements'],
  ])('for records on %s and %s has status %s', (first, last, status) => {
    expect(computeRate({ [first]: 110, [last]: 120 }).status).toBe(status);
  });

  it('says when it will show', () => {
    const { from } = computeRate({ '2026-11-10': 119, '2027-01-01': 120 });
    expect(getIsoDate(from)).toBe('2027-08-10');
  });
});
