import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectLanguage,
  selectSystemLocale,
  selectUnit,
} from '../store/settings/settingsSlice';
import { createDateFormatter } from '../utils/createDateFormatter';
import { createHeightFormatter } from '../utils/createHeightFormatter';

const FormatterContext = createContext(null);

export const FormatterProvider = ({ children }) => {
  const { i18n } = useTranslation();
  const unit = useSelector(selectUnit);
  const language = useSelector(selectLanguage);
  // Replaced on each return to the foreground, which also refreshes "Today".
  const systemLocale = useSelector(selectSystemLocale);

  const formatter = useMemo(() => {
    const t = i18n.getFixedT(language);
    return {
      ...createHeightFormatter(t, unit),
      ...createDateFormatter(t, language, systemLocale),
    };
  }, [i18n, language, systemLocale, unit]);

  return (
    <FormatterContext.Provider value={formatter}>
      {children}
    </FormatterContext.Provider>
  );
};

export const useFormatter = () => useContext(FormatterContext);
