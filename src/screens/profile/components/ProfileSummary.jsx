import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import ChangeBadge from '../../../components/ChangeBadge';
import HeightText from '../../../components/HeightText';
import { useFormatter } from '../../../context/FormatterContext';
import { joinDetails } from '../../../utils/joinDetails';

const ProfileSummary = ({ profile, history }) => {
  const { t } = useTranslation();
  const { formatAge, formatRelativeDate } = useFormatter();
  const latest = history.at(-1);
  const previous = history.at(-2);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar profile={profile} size={60} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {latest ? (
            <HeightText heightCm={latest.heightCm} variant="display" />
          ) : (
            <AppText variant="figure">{t('profile.noMeasurements')}</AppText>
          )}
          {previous ? (
            <ChangeBadge fromCm={previous.heightCm} toCm={latest.heightCm} />
          ) : null}
        </View>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            formatAge(profile),
            latest && formatRelativeDate(latest.measuredAt),
          )}
        </AppText>
      </View>
    </View>
  );
};

export default ProfileSummary;
