import { de as deDateLocale } from 'date-fns/locale/de';
import { enUS as enDateLocale } from 'date-fns/locale/en-US';
import { es as esDateLocale } from 'date-fns/locale/es';
import { fr as frDateLocale } from 'date-fns/locale/fr';
import { ko as koDateLocale } from 'date-fns/locale/ko';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ko from './ko.json';

export const DEFAULT_LANGUAGE = 'en';

// Every language other than English is model-translated from en.json.
export const LANGUAGES = {
  en: { name: 'English', translation: en, dateLocale: enDateLocale },
  de: { name: 'Deutsch', translation: de, dateLocale: deDateLocale },
  es: { name: 'Español', translation: es, dateLocale: esDateLocale },
  fr: { name: 'Français', translation: fr, dateLocale: frDateLocale },
  ko: { name: '한국어', translation: ko, dateLocale: koDateLocale },
};

/** Returns the first supported code in `preferredCodes`, or the default. */
export const resolveLanguage = preferredCodes =>
  preferredCodes.find(code => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
