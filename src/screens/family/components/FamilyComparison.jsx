import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Card from '../../../components/Card';
import AgeChart from '../../../components/chart/AgeChart';
import PeriodChart from '../../../components/chart/PeriodChart';
import ChartPlaceholder from '../../../components/ChartPlaceholder';
import ListRow from '../../../components/ListRow';
import PeriodSwitch from '../../../components/PeriodSwitch';
import RowGroup from '../../../components/RowGroup';
import Toggle from '../../../components/Toggle';
import { usePeriodLines } from '../../../components/usePeriodLines';
import { filterSinceBirth } from '../../../rules/chart/ageAxis';
import { toggleItem } from '../../../utils/toggleItem';
import LegendToggle from './LegendToggle';

const MAX_CHART_HEIGHT = 360;

const hasRecords = ({ records }) => records.length > 0;

const filterChildLines = allLines =>
  allLines
    .filter(({ profile }) => profile.isChild && profile.birthDate !== null)
    .map(({ profile, records }) => ({
      profile,
      records: filterSinceBirth(records, profile.birthDate),
    }));

const FamilyComparison = ({ allLines }) => {
  const { t } = useTranslation();
  const chartHeight = Math.min(
    MAX_CHART_HEIGHT,
    useWindowDimensions().height / 2,
  );
  const [hiddenIds, setHiddenIds] = useState([]);
  const [isByAge, setIsByAge] = useState(false);
  const { lines: periodLines, period, setPeriod } = usePeriodLines(allLines);

  const lines = useMemo(
    () => (isByAge ? filterChildLines(allLines) : periodLines),
    [allLines, isByAge, periodLines],
  );
  const plottedLines = useMemo(
    () =>
      lines.filter(
        line => hasRecords(line) && !hiddenIds.includes(line.profile.id),
      ),
    [hiddenIds, lines],
  );

  const handlePeriodChange = nextPeriod => {
    setIsByAge(false);
    setPeriod(nextPeriod);
  };

  const renderChart = () => {
    if (plottedLines.length === 0) {
      const emptyReason = isByAge ? 'noChildren' : 'emptyPeriod';
      const reason = lines.some(hasRecords) ? 'hidden' : emptyReason;
      return (
        <ChartPlaceholder
          title={t(`family.placeholder.${reason}.title`)}
          message={t(`family.placeholder.${reason}.message`)}
          height={chartHeight}
        />
      );
    }
    return isByAge ? (
      <AgeChart lines={plottedLines} height={chartHeight} />
    ) : (
      <PeriodChart
        lines={plottedLines}
        period={period}
        height={chartHeight}
        hasNames
      />
    );
  };

  return (
    <>
      <PeriodSwitch
        value={isByAge ? 'all' : period}
        onChange={handlePeriodChange}
      />
      <Card className="">{renderChart()}</Card>
      <RowGroup>
        <ListRow
          title={t('family.byAge')}
          subtitle={t('family.byAgeHint')}
          trailing={
            <Toggle
              label={t('family.byAge')}
              isOn={isByAge}
              onPress={() => setIsByAge(!isByAge)}
            />
          }
        />
      </RowGroup>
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
