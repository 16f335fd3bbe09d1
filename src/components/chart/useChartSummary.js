import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';

/** Describes each { profile, records } line for a screen reader. */
export const useChartSummary = lines => {
  const { t } = useTranslation();
  const { formatDate, formatHeight } = useFormatter();

  return lines
    .map(({ profile, records }) =>
      t('chart.summary', {
        name: profile.name,
        count: records.length,
        firstHeight: formatHeight(records[0].heightCm),
        firstDate: formatDate(records[0].measuredAt, 'long'),
        lastHeight: formatHeight(records.at(-1).heightCm),
        lastDate: formatDate(records.at(-1).measuredAt, 'long'),
      }),
    )
    .join(' ');
};
