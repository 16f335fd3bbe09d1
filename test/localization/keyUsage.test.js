import fs from 'node:fs';
import path from 'node:path';
import { LINK_FAILURE } from '../../src/constants/deviceLink';
import { PROFILE_COLORS } from '../../src/constants/palette';
import { PERIODS } from '../../src/rules/periods';
import { listKeys, removePluralSuffix } from './translationEntries';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

// Matches a dotted string or template literal that is the first argument of
// t(), or the value of a property named `key` or ending in `Key`.
const KEY_USAGE = /(?:\bt\(|\bkey:|Key:)\s*['`](\w+\.[^'`]+)['`]/g;
const TEMPLATE_VARIABLE = /\$\{.*?\}/g;
const WILDCARD = '*';

const readSourceCode = () =>
  fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(filePath => /\.jsx?$/.test(filePath))
    .map(filePath =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'),
    )
    .join('\n');

/** Each variable of a template key becomes a wildcard: "chart.period.*". */
const extractKeyPatterns = code => {
  const matches = code.replace(TEMPLATE_VARIABLE, WILDCARD).matchAll(KEY_USAGE);
  return [...new Set([...matches].map(([, pattern]) => pattern))];
};

const sourceCode = readSourceCode();
const sourceWords = new Set(sourceCode.match(/\w+/g));
const usedPatterns = extractKeyPatterns(sourceCode);
const definedKeys = [...new Set(listKeys('en').map(removePluralSuffix))];

/** A wildcard matches one segment of `key` that occurs as a word in src/. */
const matchesPattern = (key, pattern) => {
  const keySegments = key.split('.');
  const patternSegments = pattern.split('.');
  return (
    keySegments.length === patternSegments.length &&
    keySegments.every((segment, index) =>
      patternSegments[index] === WILDCARD
        ? sourceWords.has(segment)
        : patternSegments[index] === segment,
    )
  );
};

const findUndefinedKeys = keys =>
  keys.filter(key => !definedKeys.includes(key));

describe('en.json', () => {
  it('defines every literal key that src/ uses', () => {
    const literalKeys = usedPatterns.filter(
      pattern => !pattern.includes(WILDCARD),
    );

    expect(findUndefinedKeys(literalKeys)).toEqual([]);
  });

  it('defines a match for every template key that src/ uses', () => {
    const unmatchedPatterns = usedPatterns
      .filter(pattern => pattern.includes(WILDCARD))
      .filter(
        pattern => !definedKeys.some(key => matchesPattern(key, pattern)),
      );

    expect(unmatchedPatterns).toEqual([]);
  });

  it('defines no key that src/ does not use', () => {
    const unusedKeys = definedKeys.filter(
      key => !usedPatterns.some(pattern => matchesPattern(key, pattern)),
    );

    expect(unusedKeys).toEqual([]);
  });

  it.each([
    ['chart.period.*', PERIODS],
    ['color.*', Object.keys(PROFILE_COLORS)],
    ['linkFailure.*.title', Object.values(LINK_FAILURE)],
    ['linkFailure.*.message', Object.values(LINK_FAILURE)],
  ])('defines %s for every value of its constant', (pattern, values) => {
    const keys = values.map(value => pattern.replace(WILDCARD, value));

    expect(findUndefinedKeys(keys)).toEqual([]);
  });
});
