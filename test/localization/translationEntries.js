import { LANGUAGES } from '../../src/localization/languages';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

const flattenEntries = (group, prefix) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: `${prefix}${name}`, text: value }]
      : flattenEntries(value, `${prefix}${name}.`),
  );

/** @returns {Array<{key: string, text: string}>} Each `key` is a dotted path. */
export const listEntries = language =>
  flattenEntries(LANGUAGES[language].translation, '');

export const listKeys = language => listEntries(language).map(({ key }) => key);

/** Returns the keys of the entries of `language` that satisfy `predicate`. */
export const findKeys = (language, predicate) =>
  listEntries(language)
    .filter(predicate)
    .map(({ key }) => key);

export const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '');
