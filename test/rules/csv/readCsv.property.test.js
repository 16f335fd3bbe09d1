import fc from 'fast-check';
import { PROPERTY_SEED } from '../../support/fixtures';
import { readLines } from '../../support/readLines';
import { TEST_NOW } from '../../support/timers';

const ANSWERS = {
  owner: { id: null, name: 'Ada' },
  dateOrder: 'dmy',
  unit: 'cm',
};

const cellArbitrary = fc.oneof(
  fc.constantFrom(
    'name',
    'date',
    'time',
    'cm',
    'ft',
    'in',
    'dob',
    'constructor',
    '',
  ),
  fc.constantFrom(
    '2025-03-14',
    '03/04/25',
    '45730',
    '112,4',
    '4 ft 1/0',
    '8:30',
    '1e999',
  ),
  fc.stringMatching(/^[0-9/.:' -]{1,10}$/),
  fc.string({ unit: 'binary', maxLength: 6 }),
);

const tableArbitrary = fc
  .array(fc.array(cellArbitrary, { maxLength: 4 }), { maxLength: 6 })
  .map(rows => rows.map(cells => cells.join(';')));

describe('readCsv', () => {
  it('returns a result, a question or a refusal for any text', () => {
    const linesArbitrary = fc.oneof(
      tableArbitrary,
      fc.array(fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(
        linesArbitrary,
        fc.constantFrom({}, ANSWERS),
        (lines, answers) => {
          const { people, question, refusal } = readLines(lines, answers);
          expect([people, question, refusal].filter(Boolean)).toHaveLength(1);
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 3000 },
    );
  });

  it('turns each row into either a storable record or a problem', () => {
    // Without quotes, delimiters or a second header, which refuse the whole file.
    const textArbitrary = cellArbitrary.filter(
      cell => cell !== 'date' && /^[ !#-:<-~]*$/.test(cell),
    );
    const rowsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary), {
      minLength: 1,
    });
    fc.assert(
      fc.property(rowsArbitrary, rows => {
        const { people, problems } = readLines(
          ['name;date;height', ...rows.map(cells => `Ada;${cells.join(';')}`)],
          ANSWERS,
        );
        const storable = (people[0]?.records ?? []).filter(
          ({ heightCm, measuredAt }) =>
            heightCm >= 30 &&
            heightCm <= 250 &&
            measuredAt <= Date.parse(TEST_NOW),
        );
        expect(storable.length + problems.length).toBe(rows.length);
      }),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    );
  });
});
