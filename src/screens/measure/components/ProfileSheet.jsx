import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { faCircleCheck } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import { useProfiles, useRecentMeasurements } from '../../../store/hooks';
import { selectMeasureProfileId } from '../../../store/measure/measureSlice';
import { switchProfile } from '../../../store/measure/measureThunks';
import { joinDetails } from '../../../utils/joinDetails';

const ProfileOption = ({ profile, onPress }) => {
  const { t } = useTranslation();
  const { formatHeight, formatRelativeDate } = useFormatter();
  const [latest] = useRecentMeasurements(profile.id);
  const isSelected = useSelector(selectMeasureProfileId) === profile.id;

  return (
    <ListRow
      label={profile.name}
      title={profile.name}
      subtitle={
        latest
          ? joinDetails(
              formatHeight(latest.heightCm),
              formatRelativeDate(latest.measuredAt),
            )
          : t('profile.noMeasurements')
      }
      leading={<Avatar profile={profile} size={44} />}
      trailing={
        isSelected ? (
          <Icon icon={faCircleCheck} tone="primaryText" size={24} />
        ) : null
      }
      isHighlighted={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
    />
  );
};

const ProfileSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profiles = useProfiles();

  const handleSelect = profileId => {
    dispatch(switchProfile(profileId));
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('measure.pickerTitle')}>
      {profiles.map(profile => (
        <ProfileOption
          key={profile.id}
          profile={profile}
          onPress={() => handleSelect(profile.id)}
        />
      ))}
    </Sheet>
  );
};

export default ProfileSheet;
