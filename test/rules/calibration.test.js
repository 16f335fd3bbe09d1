import { evaluateCalibration } from '../../src/rules/calibration';

describe('evaluateCalibration', () => {
  it.each([
    [1500, null, 'accepted'],
    [2500, null, 'accepted'],
    [1499, null, 'tooLow'],
    [2501, null, 'tooHigh'],
    [2150, 220, 'accepted'],
    [2149, 220, 'mismatch'],
    [2251, 220, 'mismatch'],
  ])('rates %d mm against %p cm as %s', (distanceMm, expectedCm, verdict) => {
    expect(evaluateCalibration(distanceMm, expectedCm)).toBe(verdict);
  });
});
