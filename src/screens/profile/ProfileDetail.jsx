import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import QueryFallback from '../../components/QueryFallback';
import ScreenHeader from '../../components/ScreenHeader';
import UndoBar from '../../components/UndoBar';
import { useFocusedQuery } from '../../components/useFocusedQuery';
import { faPen, faRulerVertical } from '../../constants/icons';
import { ROUTES } from '../../constants/routes';
import { useGetHistoryQuery } from '../../store/api';
import { useProfile } from '../../store/hooks';
import HistoryList from './components/HistoryList';

const ProfileDetail = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const isFocused = useIsFocused();
  const profile = useProfile(profileId);
  const historyQuery = useFocusedQuery(useGetHistoryQuery, profileId);

  // The profile was deleted on the screen above, which is about to close both.
  if (profile === null) {
    return null;
  }

  return (
    <Page>
      <ScreenHeader
        title={profile.name}
        accessory={
          <IconButton
            label={t('profileForm.editTitle')}
            icon={faPen}
            onPress={() =>
              navigation.navigate(ROUTES.PROFILE_EDIT, { profileId })
            }
          />
        }
      />
      {historyQuery.data ? (
        <HistoryList profile={profile} history={historyQuery.data} />
      ) : (
        <View className="flex-1 px-gutter">
          <QueryFallback query={historyQuery} />
        </View>
      )}
      <View className="gap-2 px-gutter pb-3 pt-2">
        {isFocused ? <UndoBar /> : null}
        <Button
          label={t('action.measure')}
          icon={faRulerVertical}
          onPress={() => navigation.navigate(ROUTES.MEASURE, { profileId })}
        />
      </View>
    </Page>
  );
};

export default ProfileDetail;
