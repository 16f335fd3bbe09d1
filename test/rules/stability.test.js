import { getDistanceRangeMm } from '../../src/rules/height';
import {
  applyReading,
  getTimeoutReason,
  INITIAL_STABILITY_STATE,
} from '../../src/rules/stability';
import { createReadings, repeatValue } from '../support/fixtures';

const applyReadings = (values, seqs) =>
  createReadings(values, seqs).reduce(
    (state, reading) => applyReading(state, reading, getDistanceRangeMm(220)),
    INITIAL_STABILITY_STATE,
  );

const applySeqs = seqs => applyReadings(repeatValue(1000, seqs.length), seqs);

describe('applyReading', () => {
  it('is stable at a spread of exactly 5 mm', () => {
    const state = applyReadings([1278, 1283, 1280, 1281, 1279]);
    expect(state.stableDistanceMm).toBe(1280);
  });

  it('is not stable at a spread of 6 mm', () => {
    const state = applyReadings([1277, 1283, 1280, 1281, 1279]);
    expect(state.stableDistanceMm).toBeNull();
  });

  it('sorts numerically for the median', () => {
    const state = applyReadings([998, 999, 1000, 1001, 1002]);
    expect(state.stableDistanceMm).toBe(1000);
  });

  it('slides the window rather than restarting it', () => {
    const state = applyReadings([1008, 1004, 1003, 1002, 1001, 1000]);
    expect(state.stableDistanceMm).toBe(1002);
  });

  it('counts a repeated seq once', () => {
    expect(applySeqs([1, 2, 2, 3, 4]).window).toHaveLength(4);
  });

  it.each([
    ['gap', [1, 2, 3, 4, 9]],
    ['restart', [5, 6, 7, 8, 1]],
  ])('restarts the window at a seq %s', (_name, seqs) => {
    expect(applySeqs(seqs).window).toHaveLength(1);
  });

  it('treats a 16-bit wrap as consecutive', () => {
    expect(applySeqs([65534, 65535, 0, 1, 2]).stableDistanceMm).toBe(1000);
  });

  it.each([
    ['no_target', 'noTarget'],
    ['unstable', 'unstable'],
    ['error', 'deviceFault'],
    [0, 'invalid'],
    [null, 'invalid'],
    [2200, 'outOfRange'],
  ])('empties the window at %p and reports %s', (value, lastKind) => {
    const state = applyReadings([1000, 1000, 1000, 1000, value]);
    expect(state).toMatchObject({ window: [], lastKind });
  });
});

describe('getTimeoutReason', () => {
  it.each([
    ['silence', [], 'unsteady'],
    ['no target', repeatValue('no_target', 40), 'unsteady'],
    ['only the floor', repeatValue(2200, 40), 'outOfRange'],
    ['only errors', repeatValue('error', 40), 'deviceFault'],
    ['the floor, then a person', [...repeatValue(2200, 38), 1000], 'unsteady'],
    ['one final error', [...repeatValue('unstable', 39), 'error'], 'unsteady'],
  ])('explains %s', (_name, values, expected) => {
    expect(getTimeoutReason(applyReadings(values))).toBe(expected);
  });
});
