import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PeriodChart from '../../../components/chart/PeriodChart';
import ChartPlaceholder from '../../../components/ChartPlaceholder';
import PeriodSwitch from '../../../components/PeriodSwitch';
import StatTile from '../../../components/StatTile';
import { usePeriodLines } from '../../../components/usePeriodLines';
import { useFormatter } from '../../../context/FormatterContext';
import PercentileTile from './PercentileTile';

const CHART_HEIGHT = 230;

const ProfileTrend = ({ profile, history }) => {
  const { t } = useTranslation();
  const { formatChange } = useFormatter();
  const allLines = useMemo(
    () => [{ profile, records: history }],
    [history, profile],
  );
  const { lines, period, setPeriod } = usePeriodLines(allLines);
  const [{ records }] = lines;

  return (
    <>
      <PeriodSwitch value={period} onChange={setPeriod} />
      <Card className="">
        {records.length === 0 ? (
          <ChartPlaceholder
            title={t('chart.measureAgain')}
            message={t('chart.emptyPeriod')}
            height={CHART_HEIGHT}
          />
        ) : (
          <PeriodChart lines={lines} period={period} height={CHART_HEIGHT} />
        )}
        {records.length === 1 ? (
          <AppText variant="strong" className="px-4 pb-4 text-center">
            {t('chart.measureAgain')}
          </AppText>
        ) : null}
      </Card>
      <View className="flex-row gap-3">
        {records.length > 1 ? (
          <StatTile
            value={formatChange(records[0].heightCm, records.at(-1).heightCm)}
            caption={t('profile.periodGrowth')}
          />
        ) : null}
        {profile.isChild && history.length > 0 ? (
          <PercentileTile profile={profile} latest={history.at(-1)} />
        ) : null}
      </View>
    </>
  );
};

export default ProfileTrend;
