import { addDays } from 'date-fns/addDays';
import { filterSinceBirth } from '../chart/ageAxis';
import { getAge, getAgeInDays, getLocalTimestamp } from '../dates';
import {
  computeHeightAtZScore,
  computeZScore,
  LAST_AGE_DAYS,
} from './heightForAge';

const FIRST_STANDING_TABLE_DAY = 731;
const FIRST_STANDING_AGE_MONTHS = 9;
const LYING_MINUS_STANDING_CM = 0.7;

const CURVE_Z_SCORES = {
  3: -1.8808,
  15: -1.0364,
  50: 0,
  85: 1.0364,
  97: 1.8808,
};
const CURVE_SEGMENT_COUNT = 60;

// Abramowitz and Stegun, formula 26.2.17; its error is below 1e-7.
const CDF_COEFFICIENTS = [
  1.330274429, -1.821255978, 1.781477937, -0.356563782, 0.31938153,
];

const computeNormalCdf = zScore => {
  const t = 1 / (1 + 0.2316419 * Math.abs(zScore));
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  const tail =
    density *
    CDF_COEFFICIENTS.reduce((sum, coefficient) => (sum + coefficient) * t, 0);
  return zScore >= 0 ? 1 - tail : tail;
};

/** Returns the percentile at the age on the record's date, or null off the tables. */
export const computePercentile = (
  { birthDate, sex },
  { heightCm, measuredAt, source },
) => {
  const ageDays = getAgeInDays(birthDate, measuredAt);
  const { years, months } = getAge(birthDate, measuredAt);
  // The device measures standing; the table is for lying length at this age.
  const needsLyingLength =
    source === 'device' &&
    ageDays < FIRST_STANDING_TABLE_DAY &&
    years * 12 + months >= FIRST_STANDING_AGE_MONTHS;

  const zScore = computeZScore(
    sex,
    ageDays,
    heightCm + (needsLyingLength ? LYING_MINUS_STANDING_CM : 0),
  );
  return zScore === null ? null : 100 * computeNormalCdf(zScore);
};

/** Keeps the records taken at an age that WHO's tables cover. */
export const filterOnTables = (records, birthDate) => {
  const end = addDays(
    getLocalTimestamp(birthDate, '00:00'),
    LAST_AGE_DAYS + 1,
  ).getTime();
  return filterSinceBirth(records, birthDate).filter(
    ({ measuredAt }) => measuredAt < end,
  );
};

/** @returns {{position: 'below' | 'within' | 'above', rank: number}} */
export const roundPercentile = percentile => {
  if (percentile < 1) {
    return { position: 'below', rank: 1 };
  }
  return percentile > 99
    ? { position: 'above', rank: 99 }
    : { position: 'within', rank: Math.round(percentile) };
};

/** Returns five { label, points } curves, lowest first, with x in days of age. */
export const buildPercentileCurves = (sex, [startDays, endDays]) => {
  const spanDays = Math.min(endDays, LAST_AGE_DAYS) - startDays;
  const ages = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    Math.round(startDays + (spanDays * index) / CURVE_SEGMENT_COUNT),
  );
  return Object.entries(CURVE_Z_SCORES).map(([label, zScore]) => ({
    label,
    points: ages.map(x => ({
      x,
      heightCm: computeHeightAtZScore(sex, x, zScore),
    })),
  }));
};
