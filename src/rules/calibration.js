import { CALIBRATION_TOLERANCE_MM, MOUNT_RANGE_MM } from '../constants/limits';
import { convertCmToMm } from './units';

// Any stable distance ends the run, so a wrong one is explained immediately.
export const CALIBRATION_DISTANCE_RANGE_MM = { min: 1, max: Infinity };

/**
 * @param {number | null} expectedCm The mount height entered or stored.
 * @returns {'accepted' | 'tooLow' | 'tooHigh' | 'mismatch'}
 */
export const evaluateCalibration = (distanceMm, expectedCm) => {
  if (distanceMm < MOUNT_RANGE_MM.min) {
    return 'tooLow';
  }
  if (distanceMm > MOUNT_RANGE_MM.max) {
    return 'tooHigh';
  }
  const isMismatch =
    expectedCm !== null &&
    Math.abs(distanceMm - convertCmToMm(expectedCm)) > CALIBRATION_TOLERANCE_MM;
  return isMismatch ? 'mismatch' : 'accepted';
};
