import { isInRange } from './height';
import { convertCmToMm, convertInchesToMm, convertMmToCm } from './units';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const CM_SUFFIX = /\s*cm$/i;
const FEET_SUFFIX = /\s*(ft|['’′])$/i;
const INCHES_SUFFIX = /\s*(in|["”])$/i;

const normalizeNumberText = (text, unitSuffix) =>
  text.normalize('NFKC').trim().replace(unitSuffix, '').replace(',', '.');

const parseCentimetres = input => {
  const text = normalizeNumberText(input.cm, CM_SUFFIX);
  if (text === '') {
    return { error: 'required' };
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return { error: 'notANumber' };
  }
  const heightMm = convertCmToMm(Number(text));
  return { heightMm, isRounded: convertMmToCm(heightMm) !== Number(text) };
};

const parseFeetAndInches = input => {
  const feetText = normalizeNumberText(input.feet, FEET_SUFFIX);
  const inchesText = normalizeNumberText(input.inches, INCHES_SUFFIX);
  const typedTexts = [feetText, inchesText].filter(text => text !== '');
  if (typedTexts.length === 0) {
    return { error: 'required' };
  }
  if (!typedTexts.every(text => DECIMAL_PATTERN.test(text))) {
    return { error: 'notANumber' };
  }
  const feet = Number(feetText);
  const inches = Number(inchesText);
  if (!Number.isInteger(feet)) {
    return { error: 'fractionalFeet' };
  }
  if (feet > 0 && inches >= 12) {
    return { error: 'tooManyInches' };
  }
  return { heightMm: convertInchesToMm(feet * 12 + inches) };
};

/**
 * @param {{cm: string} | {feet: string, inches: string}} input Typed text.
 * @returns {{heightCm: number} | {error: string}}
 */
export const parseHeightInput = (input, rangeMm) => {
  const { error, heightMm, isRounded } =
    'cm' in input ? parseCentimetres(input) : parseFeetAndInches(input);
  if (error) {
    return { error };
  }
  if (!isInRange(heightMm, rangeMm)) {
    return { error: 'outOfRange' };
  }
  if (isRounded) {
    return { error: 'tooManyDecimals' };
  }
  return { heightCm: convertMmToCm(heightMm) };
};

/**
 * Returns `storedCm` while `input` has the value of `storedInput`, because a
 * round trip through feet and inches can move a height by 1 mm.
 */
export const resolveEditedHeightCm = ({
  input,
  storedInput,
  storedCm,
  rangeMm,
}) => {
  const { heightCm } = parseHeightInput(input, rangeMm);
  const isUnchanged =
    heightCm === parseHeightInput(storedInput, rangeMm).heightCm;
  return (isUnchanged ? storedCm : heightCm) ?? null;
};
