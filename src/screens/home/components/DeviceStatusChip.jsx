import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import BatteryLevel from '../../../components/BatteryLevel';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { faChevronRight, faCircle } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { selectPairedStatus } from '../../../store/device/deviceSlice';

const STYLES_BY_STATUS = {
  connected: { surface: 'bg-primaryTint', tone: 'primaryText' },
  connecting: { surface: 'bg-track', tone: 'muted' },
  disconnected: { surface: 'bg-cautionTint', tone: 'caution' },
  unpaired: { surface: 'bg-track', tone: 'muted' },
};

const DeviceStatusChip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectPairedStatus);
  const { surface, tone } = STYLES_BY_STATUS[status];
  const statusText = t(`device.status.${status}`);

  return (
    <Touchable
      label={t('home.deviceStatus', { status: statusText })}
      onPress={() => navigation.navigate(ROUTES.DEVICE_SETUP)}
      containerClassName="-my-1 min-h-11 self-start py-1.5"
      className={`min-h-8 flex-row items-center gap-2 rounded-full px-3 ${surface}`}
    >
      <Icon icon={faCircle} tone={tone} size={9} />
      <AppText variant="captionStrong" tone={tone}>
        {statusText}
      </AppText>
      <View>
        {status === 'connected' ? (
          <BatteryLevel tone={tone} />
        ) : (
          <Icon icon={faChevronRight} tone={tone} size={12} />
        )}
      </View>
    </Touchable>
  );
};

export default DeviceStatusChip;
