import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import AgeChart from '../../../components/chart/AgeChart';
import StatTile from '../../../components/StatTile';
import { useFormatter } from '../../../context/FormatterContext';
import {
  computePercentile,
  filterOnTables,
  roundPercentile,
} from '../../../rules/growth/percentile';
import { formatPercentile } from '../formatPercentile';
import GrowthRateTile from './GrowthRateTile';

const CHART_HEIGHT = 380;

const GrowthReport = ({ profile, history }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const lines = useMemo(
    () => [{ profile, records: filterOnTables(history, profile.birthDate) }],
    [history, profile],
  );
  const isOnTables = lines[0].records.length > 0;
  const latest = history.at(-1);
  const percentile = computePercentile(profile, latest);

  const describePercentile = () => {
    const { position, rank } = roundPercentile(percentile);
    return t(`growth.sentence.${profile.sex}.${position}`, {
      name: profile.name,
      count: rank,
    });
  };

  return (
    <>
      {isOnTables ? (
        <Card className="">
          <AgeChart
            lines={lines}
            height={CHART_HEIGHT}
            referenceSex={profile.sex}
          />
        </Card>
      ) : null}
      <View className="flex-row gap-3">
        {percentile === null ? null : (
          <StatTile
            value={formatPercentile(t, percentile)}
            caption={t('growth.percentileOn', {
              date: formatShortDate(latest.measuredAt),
            })}
          />
        )}
        <GrowthRateTile history={history} />
      </View>
      <Card className="gap-2 p-4">
        <AppText variant="medium">
          {percentile === null
            ? t('growth.noPercentile')
            : describePercentile()}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('growth.reference')}
        </AppText>
      </Card>
    </>
  );
};

export default GrowthReport;
