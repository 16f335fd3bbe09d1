import { readCsv } from '../../src/rules/csv/readCsv';
import { getIsoDate, getTimeOfDay } from '../../src/rules/dates';
import { TEST_NOW } from './timers';

export const readLines = (lines, answers) =>
  readCsv(lines.join('\n'), { now: Date.parse(TEST_NOW), answers });

/** Reads a file into strings such as "Ada 112.4 2025-03-14 12:00". */
export const readRecords = (lines, answers) => {
  const result = readLines(lines, answers);
  expect(result).toHaveProperty('people');
  return result.people.flatMap(({ name, records }) =>
    records.map(
      ({ heightCm, measuredAt }) =>
        `${name} ${heightCm} ${getIsoDate(measuredAt)} ${getTimeOfDay(measuredAt)}`,
    ),
  );
};
