import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import TabPage from '../../components/TabPage';
import { useFocusedQuery } from '../../components/useFocusedQuery';
import { faChartLine } from '../../constants/icons';
import { ROUTES } from '../../constants/routes';
import { useGetFamilyHeightsQuery } from '../../store/api';
import { useProfiles } from '../../store/hooks';
import FamilyComparison from './components/FamilyComparison';

const FamilyGraph = ({ navigation }) => {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const heightsQuery = useFocusedQuery(useGetFamilyHeightsQuery);

  const allLines = useMemo(
    () =>
      profiles.map(profile => ({
        profile,
        records: heightsQuery.data?.[profile.id] ?? [],
      })),
    [heightsQuery.data, profiles],
  );

  const renderContent = () => {
    if (heightsQuery.data === null) {
      return <QueryFallback query={heightsQuery} />;
    }
    if (allLines.some(({ records }) => records.length > 0)) {
      return <FamilyComparison allLines={allLines} />;
    }
    const [label, route] =
      profiles.length === 0
        ? [t('action.addProfile'), ROUTES.PROFILE_EDIT]
        : [t('family.empty.measure'), ROUTES.MEASURE];
    return (
      <EmptyState
        icon={faChartLine}
        title={t('family.empty.title')}
        message={t('family.empty.message')}
        action={{ label, onPress: () => navigation.navigate(route) }}
      />
    );
  };

  return <TabPage title={t('family.title')}>{renderContent()}</TabPage>;
};

export default FamilyGraph;
