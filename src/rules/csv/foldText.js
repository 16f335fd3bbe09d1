const NON_ASCII_PATTERN = /[^ -~]/;

const stripVariants = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .replace(/[ßẞ]/g, 'ss');

/** Lowercases and strips accents and width variants, for matching keywords. */
export const foldText = text =>
  // Most cells are ASCII, which normalising would not change.
  (NON_ASCII_PATTERN.test(text) ? stripVariants(text) : text).toLowerCase();
