import { convertCmToMm, convertInchesToMm } from '../units';
import { foldText } from './foldText';
import { UNIT_WORDS } from './vocabulary';

const MAX_CELL_LENGTH = 40;

// A number, an optional fraction, and an optional unit.
const TERM = String.raw`(\d+(?:\.\d*)?(?:e[+-]?\d+)?)(?: +(\d+)/(\d+))? *([^\d\s.-]*)`;
const HEIGHT_PATTERN = new RegExp(`^${TERM}(?:[ .-]*${TERM})?\\.?$`);

const MM_CONVERTERS = {
  mm: Math.round,
  cm: convertCmToMm,
  m: metres => Math.round(metres * 1000),
  in: convertInchesToMm,
  ft: feet => convertInchesToMm(feet * 12),
};

// "4 ft 7" continues in inches, and "1 m 12" in centimetres.
const SUBUNITS = {
  ft: { unit: 'in', perUnit: 12 },
  m: { unit: 'cm', perUnit: 100 },
};

export const convertToMm = (amount, unit) => MM_CONVERTERS[unit](amount);

const normalizeHeightText = cell =>
  // The space keeps "6½" from folding into "61/2".
  foldText(cell.replace(/[¼-¾⅛-⅞]/, ' $&'))
    .replace('⁄', '/')
    .replaceAll(',', '.')
    .replace(/[’‘′]/g, "'")
    .replace(/[”“]|''/g, '"');

/** `unit` is null when none is written, and undefined when it is unknown. */
const readTerm = ([number, numerator = 0, denominator = 1, unitWord]) => ({
  amount: Number(number) + numerator / denominator,
  unit: unitWord === '' ? null : UNIT_WORDS.get(unitWord),
});

/** @returns {{amount: number, unit: string | null} | null} */
export const parseHeightCell = cell => {
  const match =
    cell.length <= MAX_CELL_LENGTH &&
    normalizeHeightText(cell).match(HEIGHT_PATTERN);
  if (!match) {
    return null;
  }
  const major = readTerm(match.slice(1, 5));
  if (match[5] === undefined) {
    return major.unit === undefined ? null : major;
  }

  const minor = readTerm(match.slice(5));
  const subunit = SUBUNITS[major.unit];
  const isCompound =
    subunit !== undefined &&
    [null, subunit.unit].includes(minor.unit) &&
    Number.isInteger(major.amount) &&
    minor.amount < subunit.perUnit;
  return isCompound
    ? {
        amount: major.amount * subunit.perUnit + minor.amount,
        unit: subunit.unit,
      }
    : null;
};
