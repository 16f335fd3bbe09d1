import {
  computeHeightCm,
  getDistanceRangeMm,
  isInRange,
  isLargeChange,
} from '../../src/rules/height';

describe('computeHeightCm', () => {
  it.each([
    [220, 1283, 91.7],
    [150.2, 1202, 30],
    [220, 1002, 119.8],
  ])(
    'gives mount %d cm minus %d mm as %d cm',
    (mountCm, distanceMm, expected) => {
      expect(computeHeightCm(mountCm, distanceMm)).toBe(expected);
    },
  );
});

describe('getDistanceRangeMm', () => {
  it('includes the distance that gives exactly 30 cm', () => {
    expect(isInRange(1202, getDistanceRangeMm(150.2))).toBe(true);
  });

  it('excludes the distance that gives 29.9 cm', () => {
    expect(isInRange(1203, getDistanceRangeMm(150.2))).toBe(false);
  });
});

describe('isLargeChange', () => {
  it.each([
    [123.3, 128.3, true, false],
    [123.3, 128.4, true, true],
    [128.3, 126.3, true, false],
    [128.3, 126.2, true, true],
    [128.3, 126.2, false, false],
    [128.3, 123.2, false, true],
  ])(
    'from %d to %d cm with isChild %s is %s',
    (previousCm, heightCm, isChild, expected) => {
      expect(isLargeChange({ previousCm, heightCm, isChild })).toBe(expected);
    },
  );
});
