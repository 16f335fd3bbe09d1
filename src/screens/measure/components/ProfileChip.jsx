import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { faChevronDown } from '../../../constants/icons';
import { useProfile } from '../../../store/hooks';
import {
  selectHasPendingResult,
  selectMeasureProfileId,
} from '../../../store/measure/measureSlice';

const ProfileChip = ({ onPress }) => {
  const { t } = useTranslation();
  const profile = useProfile(useSelector(selectMeasureProfileId));
  const hasPendingResult = useSelector(selectHasPendingResult);
  if (profile === null) {
    return <View className="h-12" />;
  }

  return (
    <Touchable
      label={t('measure.changePerson', { name: profile.name })}
      disabled={hasPendingResult}
      onPress={onPress}
      containerClassName="max-w-full self-center"
      className="min-h-12 flex-row items-center gap-2.5 rounded-full bg-card pl-1.5 pr-4"
    >
      <Avatar profile={profile} size={36} />
      <AppText variant="heading" numberOfLines={1} className="shrink">
        {profile.name}
      </AppText>
      <View>
        <Icon icon={faChevronDown} size={14} />
      </View>
    </Touchable>
  );
};

export default ProfileChip;
