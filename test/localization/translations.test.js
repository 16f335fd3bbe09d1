import {
  findKeys,
  LANGUAGE_CODES,
  listEntries,
  listKeys,
  removePluralSuffix,
} from './translationEntries';

const PLACEHOLDER = /{{.*?}}/g;
const REFERENCE = /\$t\((.*?)\)/g;

const TRANSLATED_CODES = LANGUAGE_CODES.filter(code => code !== 'en');

const ENGLISH_TEXTS = new Map(
  listEntries('en').map(({ key, text }) => [key, text]),
);

const replaceCategory = (key, category) =>
  key.replace(/_[a-z]+$/, `_${category}`);

/** Returns the English keys, with the plural categories of `language`. */
const listExpectedKeys = language => {
  const keys = listKeys('en').flatMap(key => {
    const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
    const { pluralCategories } = new Intl.PluralRules(language, {
      type,
    }).resolvedOptions();
    // i18next looks up `_zero` in every language, whatever its plural rules.
    return key === removePluralSuffix(key) || key.endsWith('_zero')
      ? [key]
      : pluralCategories.map(category => replaceCategory(key, category));
  });
  return [...new Set(keys)];
};

/** A plural form that English lacks corresponds to its `_other` form. */
const getEnglishText = key =>
  ENGLISH_TEXTS.get(key) ??
  ENGLISH_TEXTS.get(replaceCategory(key, 'other')) ??
  '';

const serializeMatches = (text, pattern) =>
  (text.match(pattern) ?? []).sort().join();

/** Returns the keys whose matches of `pattern` differ from the English ones. */
const findMismatchedKeys = (language, pattern) =>
  findKeys(
    language,
    ({ key, text }) =>
      serializeMatches(text, pattern) !==
      serializeMatches(getEnglishText(key), pattern),
  );

describe.each(LANGUAGE_CODES)('%s.json', language => {
  const actualKeys = listKeys(language);
  const expectedKeys = listExpectedKeys(language);

  it('has every English key, in each of its own plural forms', () => {
    expect(expectedKeys.filter(key => !actualKeys.includes(key))).toEqual([]);
  });

  it('has no additional key or plural form', () => {
    expect(actualKeys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(findKeys(language, ({ text }) => text.trim() === '')).toEqual([]);
  });
});

describe.each(TRANSLATED_CODES)('the interpolation in %s.json', language => {
  it('has the same placeholders as English', () => {
    expect(findMismatchedKeys(language, PLACEHOLDER)).toEqual([]);
  });

  it('has the same $t() references as English', () => {
    expect(findMismatchedKeys(language, REFERENCE)).toEqual([]);
  });
});

test('every $t() reference names an existing key', () => {
  const hasBrokenReference = ({ text }) =>
    [...text.matchAll(REFERENCE)].some(([, key]) => !ENGLISH_TEXTS.has(key));

  expect(findKeys('en', hasBrokenReference)).toEqual([]);
});

// U+00A0 is required because Reddit Sans has no glyph for the narrow U+202F.
test('French has a no-break space before ? ! : ; and %', () => {
  const lacksNoBreakSpace = ({ key, text }) =>
    !key.startsWith('format.') && /[^\u00a0][?!:;%]/.test(text);

  expect(findKeys('fr', lacksNoBreakSpace)).toEqual([]);
});

test('Korean attaches no particle that depends on the last syllable of a name', () => {
  const hasDependentParticle = ({ text }) =>
    /{{name}}[이가은는을를과와으로아야랑예]/.test(text);

  expect(findKeys('ko', hasDependentParticle)).toEqual([]);
});
