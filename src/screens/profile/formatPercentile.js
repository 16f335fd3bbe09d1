import { roundPercentile } from '../../rules/growth/percentile';

/** "57th", "below the 1st" or "above the 99th". */
export const formatPercentile = (t, percentile) => {
  const { position, rank } = roundPercentile(percentile);
  return position === 'within'
    ? t('growth.rank', { count: rank, ordinal: true })
    : t(`growth.extreme.${position}`);
};
