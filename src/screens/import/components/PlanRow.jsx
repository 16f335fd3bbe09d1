import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { faCircleCheck, faCircleMinus } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import { getIsoDate, isBeforeBirth } from '../../../rules/dates';

/** One person in the review: what the file adds for them, and whether to take it. */
const PlanRow = ({ entry, isIncluded, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatHeight } = useFormatter();
  const { profile, isNew, measurements, duplicateCount } = entry;
  const startsBeforeBirth =
    measurements.length > 0 &&
    isBeforeBirth(getIsoDate(measurements[0].measuredAt), profile);

  const formatSpan = formatRecord =>
    [...new Set([measurements[0], measurements.at(-1)].map(formatRecord))].join(
      ' – ',
    );

  const details = [];
  if (measurements.length > 0) {
    details.push(
      formatSpan(({ measuredAt }) => formatDate(measuredAt, 'dayMonthYear')),
      formatSpan(({ heightCm }) => formatHeight(heightCm)),
    );
  }
  if (duplicateCount > 0) {
    details.push(t('import.duplicates', { count: duplicateCount }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={onPress}
      className="flex-row items-start gap-3 p-4"
    >
      <Avatar profile={profile} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="heading" className="max-w-full">
            {profile.name}
          </AppText>
          <Badge
            text={isNew ? t('import.newPerson') : t('import.knownPerson')}
            isHighlighted={isNew}
          />
        </View>
        <AppText variant="medium">
          {t('count.measurements', { count: measurements.length })}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption" tone="muted">
            {detail}
          </AppText>
        ))}
        {startsBeforeBirth ? (
          <AppText variant="captionStrong" tone="caution">
            {t('import.beforeBirth')}
          </AppText>
        ) : null}
      </View>
      <Icon
        icon={isIncluded ? faCircleCheck : faCircleMinus}
        tone={isIncluded ? 'primaryText' : 'outline'}
        size={24}
      />
    </Touchable>
  );
};

export default PlanRow;
