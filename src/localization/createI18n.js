// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, resolveLanguage } from './languages';

export const createI18n = preferredCodes => {
  const i18n = createInstance();
  i18n.init({
    lng: resolveLanguage(preferredCodes),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, { translation }]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // Native text is not HTML; escaping would show "O'Neil" as "O&#39;Neil".
    interpolation: { escapeValue: false },
  });
  return i18n;
};
