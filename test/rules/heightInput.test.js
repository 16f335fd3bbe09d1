import fc from 'fast-check';
import { HEIGHT_RANGE_MM } from '../../src/constants/limits';
import {
  parseHeightInput,
  resolveEditedHeightCm,
} from '../../src/rules/heightInput';
import { convertMmToFeetAndInches } from '../../src/rules/units';
import { PROPERTY_SEED } from '../support/fixtures';

const parseInput = input => parseHeightInput(input, HEIGHT_RANGE_MM);

describe('parseHeightInput in centimetres', () => {
  it.each(['119.8', '119,8', ' 119.8 ', '119.80', '119.8 cm', '１１９．８'])(
    'reads "%s" as 119.8',
    cm => {
      expect(parseInput({ cm })).toEqual({ heightCm: 119.8 });
    },
  );

  it.each([
    ['', 'required'],
    ['abc', 'notANumber'],
    ['1e2', 'notANumber'],
    ['-120', 'notANumber'],
    ['1,119.8', 'notANumber'],
    ['119.85', 'tooManyDecimals'],
    ['29.9', 'outOfRange'],
    ['250.1', 'outOfRange'],
    ['1.19', 'outOfRange'],
  ])('rejects "%s" as %s', (cm, error) => {
    expect(parseInput({ cm })).toEqual({ error });
  });

  it('returns an in-range height or an error for any text', () => {
    const numericText = fc.stringMatching(/^[0-9., e-]{0,6}$/);
    fc.assert(
      fc.property(fc.oneof(fc.string(), numericText), cm => {
        const { heightCm, error } = parseInput({ cm });
        expect(heightCm >= 30 && heightCm <= 250).toBe(error === undefined);
      }),
      { seed: PROPERTY_SEED, numRuns: 2000 },
    );
  });
});

describe('parseHeightInput in feet and inches', () => {
  it.each([
    ['4', '4.5', 133.4],
    ['5', '7', 170.2],
    ['4', '', 121.9],
    ['', '52,5', 133.4],
    ["4'", '4.25"', 132.7],
  ])('reads "%s" ft "%s" in as %d cm', (feet, inches, heightCm) => {
    expect(parseInput({ feet, inches })).toEqual({ heightCm });
  });

  it.each([
    ['', '', 'required'],
    ['4', 'x', 'notANumber'],
    ['4.5', '', 'fractionalFeet'],
    ['4', '12', 'tooManyInches'],
    ['8', '3', 'outOfRange'],
  ])('rejects "%s" ft "%s" in as %s', (feet, inches, error) => {
    expect(parseInput({ feet, inches })).toEqual({ error });
  });

  it('stores a height that displays as it was typed', () => {
    fc.assert(
      fc.property(fc.integer(HEIGHT_RANGE_MM), heightMm => {
        const typed = convertMmToFeetAndInches(heightMm);
        const { heightCm } = parseInput({
          feet: String(typed.feet),
          inches: String(typed.inches),
        });
        expect(convertMmToFeetAndInches(heightCm * 10)).toEqual(typed);
      }),
      { seed: PROPERTY_SEED, numRuns: 2000 },
    );
  });
});

describe('resolveEditedHeightCm', () => {
  const resolveInches = inches =>
    resolveEditedHeightCm({
      input: { feet: '3', inches },
      storedInput: { feet: '3', inches: '11.2' },
      storedCm: 119.8,
      rangeMm: HEIGHT_RANGE_MM,
    });

  it('keeps the stored height when the field is untouched', () => {
    expect(resolveInches('11.2')).toBe(119.8);
  });

  it('converts an edited height', () => {
    expect(resolveInches('11.5')).toBe(120.7);
  });

  it('returns null for invalid text', () => {
    expect(resolveInches('x')).toBeNull();
  });
});
