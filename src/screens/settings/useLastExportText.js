import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../context/FormatterContext';
import { selectSettings } from '../../store/settings/settingsSlice';

export const useLastExportText = () => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { lastExportAt } = useSelector(selectSettings);
  return lastExportAt === null
    ? t('settings.neverExported')
    : t('settings.lastExport', { date: formatRelativeDate(lastExportAt) });
};
