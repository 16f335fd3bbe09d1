import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/QueryFallback';
import ScrollPage from '../../components/ScrollPage';
import { useFocusedQuery } from '../../components/useFocusedQuery';
import { useGetHistoryQuery } from '../../store/api';
import { useProfile } from '../../store/hooks';
import GrowthReport from './components/GrowthReport';

const Growth = ({ route }) => {
  const { t } = useTranslation();
  const profile = useProfile(route.params.profileId);
  const historyQuery = useFocusedQuery(useGetHistoryQuery, profile.id);

  return (
    <ScrollPage title={t('growth.title', { name: profile.name })}>
      {historyQuery.data ? (
        <GrowthReport profile={profile} history={historyQuery.data} />
      ) : (
        <QueryFallback query={historyQuery} />
      )}
    </ScrollPage>
  );
};

export default Growth;
