export const CM_PER_INCH = 2.54;

const TENTHS_PER_FOOT = 120;

export const convertCmToMm = centimetres => Math.round(centimetres * 10);

export const convertMmToCm = millimetres => millimetres / 10;

const convertMmToTenthInches = millimetres =>
  Math.round((millimetres * 100) / 254);

// Integer factors keep 52.5 in at exactly 1333.5 mm; 25.4 does not.
export const convertInchesToMm = inches =>
  Math.round((Math.round(inches * 1000) * 254) / 10000);

export const convertMmToFeetAndInches = millimetres => {
  const tenths = convertMmToTenthInches(millimetres);
  return {
    feet: Math.floor(tenths / TENTHS_PER_FOOT),
    inches: (tenths % TENTHS_PER_FOOT) / 10,
  };
};

/** Returns the difference of the two heights as displayed, in cm or inches. */
export const getDisplayedChange = (fromCm, toCm, unit) => {
  const fromMm = convertCmToMm(fromCm);
  const toMm = convertCmToMm(toCm);
  return unit === 'cm'
    ? convertMmToCm(toMm - fromMm)
    : (convertMmToTenthInches(toMm) - convertMmToTenthInches(fromMm)) / 10;
};
