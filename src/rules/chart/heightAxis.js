import { CM_PER_INCH, convertCmToMm, convertMmToCm } from '../units';
import { getRoundTicks } from './roundTicks';

const PADDING_MM = 20;
const CM_STEPS = [1, 2, 5, 10, 20, 50, 100];
const INCH_STEPS = [0.5, 1, 2, 3, 6, 12, 24, 48];

/** Spans the lowest height minus 2 cm to the highest plus 2 cm. */
export const getHeightDomain = pointLists => {
  let lowestCm = Infinity;
  let highestCm = -Infinity;
  pointLists.forEach(points =>
    points.forEach(({ heightCm }) => {
      lowestCm = Math.min(lowestCm, heightCm);
      highestCm = Math.max(highestCm, heightCm);
    }),
  );
  return [
    convertMmToCm(convertCmToMm(lowestCm) - PADDING_MM),
    convertMmToCm(convertCmToMm(highestCm) + PADDING_MM),
  ];
};

/** Returns ticks that are round in `unit`: `value` in cm, `length` in the unit. */
export const getHeightTicks = (domainCm, unit, maxCount) => {
  const cmPerUnit = unit === 'cm' ? 1 : CM_PER_INCH;
  return getRoundTicks(
    domainCm.map(heightCm => heightCm / cmPerUnit),
    unit === 'cm' ? CM_STEPS : INCH_STEPS,
    maxCount,
  ).map(length => ({ value: length * cmPerUnit, length }));
};
