import fc from 'fast-check';
import { projectPoints, spreadLabels } from '../../src/rules/chart/geometry';
import {
  getHeightDomain,
  getHeightTicks,
} from '../../src/rules/chart/heightAxis';
import { getTimeTicks, LABEL_WIDTHS } from '../../src/rules/chart/timeTicks';
import { PROPERTY_SEED } from '../support/fixtures';

const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 1000 };
const IDENTITY_SCALE = { x: value => value, y: value => value };

const getGaps = values =>
  values.slice(1).map((value, index) => value - values[index]);

describe('the height axis', () => {
  it('spans the minimum minus 2 cm to the maximum plus 2 cm', () => {
    const pointLists = [[{ heightCm: 119.8 }], [{ heightCm: 128.3 }]];
    expect(getHeightDomain(pointLists)).toEqual([117.8, 130.3]);
  });

  it.each([
    ['cm', [118, 119, 120, 121]],
    ['ftin', [46.5, 47, 47.5]],
  ])('has round ticks in %s for identical values', (unit, expected) => {
    const ticks = getHeightTicks([117.8, 121.8], unit, 5);
    expect(ticks.map(({ length }) => length)).toEqual(expected);
  });
});

describe('getTimeTicks', () => {
  const end = Date.parse('2027-01-07T15:00:00Z');
  const axisArbitrary = fc.record({
    // From ten minutes to about forty years.
    spanMs: fc.integer({ min: 0, max: 2100 }).map(n => 600000 * 2 ** (n / 100)),
    width: fc.integer({ min: 140, max: 560 }),
  });

  it('leaves room for every label', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ spanMs, width }) => {
        const { timestamps, style } = getTimeTicks(
          [end - spanMs, end],
          width,
          end,
        );
        const smallestGap = (Math.min(...getGaps(timestamps)) / spanMs) * width;
        expect(smallestGap).toBeGreaterThan(LABEL_WIDTHS[style] - 0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('labels every axis', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ spanMs, width }) => {
        const { timestamps } = getTimeTicks([end - spanMs, end], width, end);
        expect(timestamps.length).toBeGreaterThan(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('names the year for months that are long past', () => {
    const domain = [Date.parse('2021-01-15'), Date.parse('2021-09-15')];
    expect(getTimeTicks(domain, 290, end).style).toBe('monthYear');
  });
});

describe('projectPoints', () => {
  it('draws on every pixel that holds a point', () => {
    const pointsArbitrary = fc
      .array(fc.record({ x: fc.nat(5), heightCm: fc.nat(5) }), {
        maxLength: 60,
      })
      .map(points => points.sort((a, b) => a.x - b.x));
    fc.assert(
      fc.property(pointsArbitrary, points => {
        const positions = projectPoints(points, IDENTITY_SCALE);
        expect(new Set(positions.map(({ x, y }) => `${x},${y}`))).toEqual(
          new Set(points.map(({ x, heightCm }) => `${x},${heightCm}`)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('spreadLabels', () => {
  it('separates twelve labels at the bottom without leaving the plot', () => {
    const labels = spreadLabels(Array(12).fill({ y: 298 }), {
      gap: 15,
      maxY: 300,
    });
    const positions = labels.map(({ y }) => y);
    expect(getGaps(positions)).toEqual(Array(11).fill(15));
    expect(positions.at(-1)).toBe(300);
  });
});
