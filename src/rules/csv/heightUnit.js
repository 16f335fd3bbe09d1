import { HEIGHT_RANGE_MM } from '../../constants/limits';
import { isInRange } from '../height';
import { convertToMm } from './parseHeightCell';

// A child's heights in cm cross the limit for inches in small steps. A much
// larger step is as likely to be a typo in a file of inches.
const MAX_STEP_RATIO = 1.5;

const fitsUnit = (amount, unit) =>
  isInRange(convertToMm(amount, unit), HEIGHT_RANGE_MM);

/**
 * Settles the unit of the numbers that have none in their cell or header.
 * @returns {{unit: string} | {question: object}}
 */
export const settleHeightUnit = (amounts, answer) => {
  const sorted = [...amounts].sort((a, b) => a - b);
  if (
    sorted.filter(amount => fitsUnit(amount, 'm')).length >
    sorted.length / 2
  ) {
    return { unit: 'm' };
  }

  const possibleInches = sorted.filter(amount => fitsUnit(amount, 'in'));
  const onlyCm = sorted.filter(
    amount => fitsUnit(amount, 'cm') && !fitsUnit(amount, 'in'),
  );
  const ambiguous = possibleInches.filter(amount => fitsUnit(amount, 'cm'));
  if (
    possibleInches.length === 0 ||
    (ambiguous.length === 0 && onlyCm.length > possibleInches.length) ||
    onlyCm[0] <= possibleInches.at(-1) * MAX_STEP_RATIO
  ) {
    return { unit: 'cm' };
  }

  const onlyInches = possibleInches.filter(amount => !fitsUnit(amount, 'cm'));
  if (
    onlyCm.length === 0 &&
    (ambiguous.length === 0 ||
      ambiguous[0] <= onlyInches.at(-1) * MAX_STEP_RATIO)
  ) {
    return { unit: 'in' };
  }

  const question = {
    type: 'unit',
    example: String(ambiguous[0] ?? onlyInches[0]),
    options: [{ value: 'cm' }, { value: 'in' }],
  };
  return answer === undefined ? { question } : { unit: answer };
};
