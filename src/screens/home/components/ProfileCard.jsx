import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ChangeBadge from '../../../components/ChangeBadge';
import HeightText from '../../../components/HeightText';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../context/FormatterContext';
import { useRecentMeasurements } from '../../../store/hooks';
import { joinDetails } from '../../../utils/joinDetails';
import Sparkline from './Sparkline';

const ProfileCard = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatRelativeDate } = useFormatter();
  const records = useRecentMeasurements(profile.id);
  const [latest, previous] = records;

  const openProfile = () =>
    navigation.navigate(ROUTES.PROFILE_DETAIL, { profileId: profile.id });

  return (
    <Card onPress={openProfile} className="flex-row items-center gap-3 p-4">
      <Avatar profile={profile} />
      {/* On a narrow card, the sparkline wraps under the text. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1">
        <View className="w-[104px] max-w-full grow">
          <AppText variant="heading" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              formatAge(profile),
              latest
                ? formatRelativeDate(latest.measuredAt)
                : t('profile.noMeasurements'),
            )}
          </AppText>
        </View>
        {previous ? (
          <Sparkline records={records} color={profile.color} />
        ) : null}
      </View>
      {latest ? (
        <View className="items-end gap-1">
          <HeightText heightCm={latest.heightCm} />
          {previous ? (
            <ChangeBadge fromCm={previous.heightCm} toCm={latest.heightCm} />
          ) : null}
        </View>
      ) : null}
    </Card>
  );
};

export default memo(ProfileCard);
