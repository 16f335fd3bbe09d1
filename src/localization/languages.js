import { enUS } from 'date-fns/locale/en-US';
import en from './en.json';

export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = {
  en: { name: 'English', translation: en, dateLocale: enUS },
};

/** Returns the first supported code in `preferredCodes`, or the default. */
export const resolveLanguage = preferredCodes =>
  preferredCodes.find(code => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
