// Usage: npm run who:check -- FILE, with columns sex,age_days,height_cm,expected_z
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { computeZScore } from '../../src/rules/growth/heightForAge';

const TOLERANCE = 0.01;

const { data: cases } = Papa.parse(readFileSync(process.argv[2], 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});

const differences = cases.map(row => {
  const zScore = computeZScore(row.sex, row.age_days, row.height_cm);
  return zScore === null ? Infinity : Math.abs(zScore - row.expected_z);
});
const agreeingCount = differences.filter(value => value <= TOLERANCE).length;

console.log(
  `${agreeingCount} of ${cases.length} cases agree within ${TOLERANCE} z; the largest difference is ${Math.max(...differences).toFixed(4)}`,
);
process.exitCode = agreeingCount > 0 && agreeingCount === cases.length ? 0 : 1;
