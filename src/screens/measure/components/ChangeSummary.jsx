import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useFormatter } from '../../../context/FormatterContext';
import { getApproximateSpan } from '../../../rules/dates';
import { isLargeChange } from '../../../rules/height';
import Caption from './Caption';

const ChangeSummary = ({ measurement, previous, isChild }) => {
  const { t } = useTranslation();
  const { formatChange, formatDate, formatShortDate, formatTime } =
    useFormatter();

  if (previous === null && !isToday(measurement.measuredAt)) {
    return (
      <Caption
        title={formatDate(measurement.measuredAt, 'long')}
        message={t('measure.earliest')}
      />
    );
  }
  if (previous === null) {
    return (
      <Caption
        tone="primaryText"
        title={t('measure.first.title')}
        message={t('measure.first.message')}
      />
    );
  }

  const { heightCm, measuredAt } = measurement;
  const change = formatChange(previous.heightCm, heightCm);
  const { unit, count } = getApproximateSpan(previous.measuredAt, measuredAt);
  const isSameDay = count === 0;

  if (isLargeChange({ previousCm: previous.heightCm, heightCm, isChild })) {
    const changeInSpan = isSameDay
      ? t('measure.span.sameDay', { change })
      : t(`measure.span.${unit}`, { change, count });
    return (
      <Banner
        title={t('measure.largeChange.title')}
        message={t('measure.largeChange.message', { changeInSpan })}
      />
    );
  }

  return (
    <Caption
      tone={heightCm > previous.heightCm ? 'primaryText' : 'ink'}
      title={change}
      message={
        isSameDay
          ? t('measure.sinceTime', { time: formatTime(previous.measuredAt) })
          : t('measure.sinceDate', {
              date: formatShortDate(previous.measuredAt),
            })
      }
    />
  );
};

export default ChangeSummary;
