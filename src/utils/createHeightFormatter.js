import {
  CM_PER_INCH,
  convertCmToMm,
  convertMmToCm,
  convertMmToFeetAndInches,
  getDisplayedChange,
} from '../rules/units';

const MINUS_SIGN = '−';

/** @param {'cm' | 'ftin'} unit */
export const createHeightFormatter = (t, unit) => {
  const isMetric = unit === 'cm';
  const decimalMark = t('format.decimalMark');
  const symbols = { cm: t('unit.cm'), ft: t('unit.ft'), in: t('unit.in') };

  const formatDecimal = value => value.toFixed(1).replace('.', decimalMark);

  /** Returns the text of a height field; empty for a null height. */
  const getHeightInput = heightCm => {
    if (heightCm === null) {
      return isMetric ? { cm: '' } : { feet: '', inches: '' };
    }
    if (isMetric) {
      return { cm: formatDecimal(heightCm) };
    }
    const { feet, inches } = convertMmToFeetAndInches(convertCmToMm(heightCm));
    return { feet: String(feet), inches: formatDecimal(inches) };
  };

  const getHeightParts = heightCm => {
    const { cm, feet, inches } = getHeightInput(heightCm);
    return isMetric
      ? [{ value: cm, symbol: symbols.cm }]
      : [
          { value: feet, symbol: symbols.ft },
          { value: inches, symbol: symbols.in },
        ];
  };

  const formatHeight = heightCm =>
    getHeightParts(heightCm)
      .map(({ value, symbol }) => `${value} ${symbol}`)
      .join(' ');

  /** @param {number} length In the display unit: cm or inches. */
  const formatLength = length => {
    const sign = length < 0 ? MINUS_SIGN : '';
    const symbol = isMetric ? symbols.cm : symbols.in;
    return `${sign}${formatDecimal(Math.abs(length))} ${symbol}`;
  };

  const formatGrowth = growthCm =>
    formatLength(
      Math.round((growthCm / (isMetric ? 1 : CM_PER_INCH)) * 10) / 10,
    );

  const formatChange = (fromCm, toCm) => {
    const change = getDisplayedChange(fromCm, toCm, unit);
    return `${change > 0 ? '+' : ''}${formatLength(change)}`;
  };

  /** @param {number} length In the display unit: cm or inches. */
  const formatHeightTick = length =>
    isMetric
      ? String(length)
      : `${Math.floor(length / 12)}′ ${length % 12}″`.replace('.', decimalMark);

  const formatCompactHeight = heightCm => {
    const { cm, feet, inches } = getHeightInput(heightCm);
    return isMetric ? cm : `${feet}′ ${inches}″`;
  };

  const formatLimit = limitMm =>
    isMetric
      ? `${convertMmToCm(limitMm)} ${symbols.cm}`
      : formatHeight(convertMmToCm(limitMm));

  const formatRange = ({ min, max }) => ({
    min: formatLimit(min),
    max: formatLimit(max),
  });

  return {
    unit,
    formatChange,
    formatCompactHeight,
    formatGrowth,
    formatHeight,
    formatHeightTick,
    formatRange,
    getHeightInput,
    getHeightParts,
  };
};
