/** Lowercases and strips accents and width variants, for matching keywords. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss');
