import { useTranslation } from 'react-i18next';
import StatTile from '../../../components/StatTile';
import { useFormatter } from '../../../context/FormatterContext';
import { computeGrowthRate } from '../../../rules/growth/growthRate';

const GrowthRateTile = ({ history }) => {
  const { t } = useTranslation();
  const { formatGrowth, formatShortDate } = useFormatter();
  const { status, cmPerYear, since, from } = computeGrowthRate(
    history,
    Date.now(),
  );

  return status === 'known' ? (
    <StatTile
      value={t('growth.rate', { length: formatGrowth(cmPerYear) })}
      caption={t('measure.sinceDate', { date: formatShortDate(since) })}
    />
  ) : (
    <StatTile
      value={t('growth.rateTitle')}
      caption={t(`growth.ratePending.${status}`, {
        date: from && formatShortDate(from),
      })}
    />
  );
};

export default GrowthRateTile;
