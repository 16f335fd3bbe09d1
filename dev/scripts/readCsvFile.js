// Usage: npm run -s read-csv -- FILE [ANSWERS_JSON]
import { readFileSync } from 'node:fs';
import { readCsv } from '../../src/rules/csv/readCsv';

const [path, answersJson = '{}'] = process.argv.slice(2);
const result = readCsv(readFileSync(path, 'utf8'), {
  now: Date.now(),
  answers: JSON.parse(answersJson),
});

const formatTimestamps = (key, value) =>
  key.endsWith('At') && value !== null ? new Date(value).toISOString() : value;

console.log(JSON.stringify(result, formatTimestamps, 2));
process.exitCode = result.refusal ? 1 : 0;
