import {
  HEIGHT_RANGE_MM,
  LARGE_CHANGE_MM,
  LARGE_CHILD_DECREASE_MM,
} from '../constants/limits';
import { convertCmToMm, convertMmToCm } from './units';

export const isInRange = (value, { min, max }) => value >= min && value <= max;

export const computeHeightCm = (mountHeightCm, distanceMm) =>
  convertMmToCm(convertCmToMm(mountHeightCm) - distanceMm);

/** Returns the sensor distances that give a height within HEIGHT_RANGE_MM. */
export const getDistanceRangeMm = mountHeightCm => ({
  min: convertCmToMm(mountHeightCm) - HEIGHT_RANGE_MM.max,
  max: convertCmToMm(mountHeightCm) - HEIGHT_RANGE_MM.min,
});

export const isLargeChange = ({ previousCm, heightCm, isChild }) => {
  const changeMm = convertCmToMm(heightCm) - convertCmToMm(previousCm);
  return (
    Math.abs(changeMm) > LARGE_CHANGE_MM ||
    (isChild && changeMm < -LARGE_CHILD_DECREASE_MM)
  );
};
