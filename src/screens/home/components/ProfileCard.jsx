import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ChangeBadge from '../../../components/ChangeBadge';
import HeightText from '../../../components/HeightText';
import { useFormatter } from '../../../context/FormatterContext';
import { useRecentMeasurements } from '../../../store/hooks';
import { joinDetails } from '../../../utils/joinDetails';

const ProfileCard = ({ profile, onPress }) => {
  const { t } = useTranslation();
  const { formatAge, formatRelativeDate } = useFormatter();
  const [latest, previous] = useRecentMeasurements(profile.id);

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-4">
      <Avatar profile={profile} />
      <View className="flex-1">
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

export default ProfileCard;
