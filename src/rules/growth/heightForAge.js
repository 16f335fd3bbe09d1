import { DAYS_PER_MONTH } from '../dates';

const LAST_DAILY_AGE_DAYS = 1856;
const LAST_AGE_MONTHS = 228;

export const LAST_AGE_DAYS = Math.floor(LAST_AGE_MONTHS * DAYS_PER_MONTH);

const interpolate = (values, position) => {
  const index = Math.floor(position);
  return (
    values[index] +
    (values[Math.ceil(position)] - values[index]) * (position - index)
  );
};

/** Returns WHO's median M and coefficient of variation S, or null off the tables. */
const getReference = (sex, ageDays) => {
  if (ageDays < 0 || ageDays > LAST_AGE_DAYS) {
    return null;
  }
  // Required here so that the tables load on first use.
  const { byDay, byMonth } = require('./whoTables.json')[sex];
  const [table, age] =
    ageDays <= LAST_DAILY_AGE_DAYS
      ? [byDay, ageDays]
      : [byMonth, ageDays / DAYS_PER_MONTH];
  return {
    M: interpolate(table.M, age - table.firstAge),
    S: interpolate(table.S, age - table.firstAge),
  };
};

// Both are the LMS formula with L = 1, as it is throughout these tables.

export const computeZScore = (sex, ageDays, heightCm) => {
  const reference = getReference(sex, ageDays);
  return reference && (heightCm / reference.M - 1) / reference.S;
};

export const computeHeightAtZScore = (sex, ageDays, zScore) => {
  const { M, S } = getReference(sex, ageDays);
  return M * (1 + S * zScore);
};
