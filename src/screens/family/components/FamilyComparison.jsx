import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import PeriodChart from '../../../components/chart/PeriodChart';
import ChartPlaceholder from '../../../components/ChartPlaceholder';
import PeriodSwitch from '../../../components/PeriodSwitch';
import { usePeriodLines } from '../../../components/usePeriodLines';
import { toggleItem } from '../../../utils/toggleItem';
import LegendToggle from './LegendToggle';

const CHART_HEIGHT = 360;

const FamilyComparison = ({ allLines }) => {
  const { t } = useTranslation();
  const [hiddenIds, setHiddenIds] = useState([]);
  const { lines, period, setPeriod } = usePeriodLines(allLines);

  const plottedLines = useMemo(
    () =>
      lines.filter(
        ({ profile, records }) =>
          records.length > 0 && !hiddenIds.includes(profile.id),
      ),
    [hiddenIds, lines],
  );
  const emptyReason = lines.some(({ records }) => records.length > 0)
    ? 'hidden'
    : 'emptyPeriod';

  return (
    <>
      <PeriodSwitch value={period} onChange={setPeriod} />
      <Card className="">
        {plottedLines.length === 0 ? (
          <ChartPlaceholder
            title={t(`family.placeholder.${emptyReason}.title`)}
            message={t(`family.placeholder.${emptyReason}.message`)}
            height={CHART_HEIGHT}
          />
        ) : (
          <PeriodChart
            lines={plottedLines}
            period={period}
            height={CHART_HEIGHT}
            hasNames
          />
        )}
      </Card>
      <View className="flex-row flex-wrap gap-2">
        {lines.map(({ profile, records }) => (
          <LegendToggle
            key={profile.id}
            profile={profile}
            records={records}
            isShown={!hiddenIds.includes(profile.id)}
            onPress={() => setHiddenIds(toggleItem(hiddenIds, profile.id))}
          />
        ))}
      </View>
    </>
  );
};

export default FamilyComparison;
