const COUNT_CASES = [
  ['en', 0, '0 measurements'],
  ['en', 1, '1 measurement'],
  ['de', 1, '1 Messung'],
  ['de', 2, '2 Messungen'],
  ['es', 1, '1 medición'],
  ['es', 2, '2 mediciones'],
  ['fr', 0, '0 mesure'],
  ['fr', 2, '2 mesures'],
  ['fr', 1001, '1001 mesures'],
  ['ko', 1, '측정 기록 1개'],
  ['ko', 2, '측정 기록 2개'],
];

/** Reloads createI18n, whose polyfill inspects Intl only at module load. */
const loadI18n = language => {
  jest.resetModules();
  const { createI18n } = require('../../src/localization/createI18n');
  return createI18n([language]);
};

describe('with native Intl.PluralRules', () => {
  it.each(COUNT_CASES)('%s counts %d as "%s"', (language, count, expected) => {
    const { t } = loadI18n(language);

    expect(t('count.measurements', { count })).toBe(expected);
  });

  // Native only: intl-pluralrules selects `other` for multiples of 1,000,000.
  it.each([
    ['es', '1000000 de mediciones'],
    ['fr', '1000000 de mesures'],
  ])('%s selects the _many form for a million', (language, expected) => {
    const { t } = loadI18n(language);

    expect(t('count.measurements', { count: 1000000 })).toBe(expected);
  });

  it('prefers the _zero form in a language without a zero category', () => {
    const { t } = loadI18n('fr');

    expect(t('profileForm.delete.message', { count: 0 })).toBe(
      t('profileForm.delete.message_zero'),
    );
  });
});

describe('without native Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;

  beforeEach(() => {
    delete Intl.PluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it.each(COUNT_CASES)('%s counts %d as "%s"', (language, count, expected) => {
    const { t } = loadI18n(language);

    expect(t('count.measurements', { count })).toBe(expected);
  });
});
