import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  faBatteryEmpty,
  faBatteryFull,
  faBatteryHalf,
  faBatteryQuarter,
  faBatteryThreeQuarters,
} from '../constants/icons';
import { selectBattery, selectIsBatteryLow } from '../store/device/deviceSlice';
import AppText from './AppText';
import Icon from './Icon';

const ICONS_BY_QUARTER = [
  faBatteryEmpty,
  faBatteryQuarter,
  faBatteryHalf,
  faBatteryThreeQuarters,
  faBatteryFull,
];

/** The connected device's charge. Renders nothing while it is unknown. */
const BatteryLevel = ({ tone = 'muted' }) => {
  const { t } = useTranslation();
  const percent = useSelector(selectBattery);
  const isLow = useSelector(selectIsBatteryLow);
  if (percent === null) {
    return null;
  }

  const levelTone = isLow ? 'caution' : tone;
  return (
    <View
      accessible
      role="img"
      aria-label={t('battery.level', { percent })}
      className="flex-row items-center gap-1"
    >
      <Icon
        icon={ICONS_BY_QUARTER[Math.round(percent / 25)]}
        tone={levelTone}
      />
      <AppText variant="captionStrong" tone={levelTone}>
        {t('battery.percent', { percent })}
      </AppText>
    </View>
  );
};

export default BatteryLevel;
