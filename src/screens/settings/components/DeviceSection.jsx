import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import BatteryLevel from '../../../components/BatteryLevel';
import ConfirmDialog from '../../../components/ConfirmDialog';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {
  faArrowsUpDown,
  faCrosshairs,
  faLinkSlash,
  faWifi,
} from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../context/FormatterContext';
import {
  selectPairedDevice,
  selectPairedStatus,
} from '../../../store/device/deviceSlice';
import { forgetDevice } from '../../../store/device/deviceThunks';
import { useWriteDispatch } from '../../../store/hooks';
import { joinDetails } from '../../../utils/joinDetails';
import SettingRow from './SettingRow';

const DeviceSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchWrite = useWriteDispatch();
  const { formatHeight, formatRelativeDate } = useFormatter();
  const device = useSelector(selectPairedDevice);
  const status = useSelector(selectPairedStatus);
  const [isConfirming, setIsConfirming] = useState(false);

  const openSetup = () => navigation.navigate(ROUTES.DEVICE_SETUP);

  const openMountSetup = () =>
    navigation.navigate(ROUTES.DEVICE_SETUP, { isMountOnly: true });

  if (device === null) {
    return (
      <Section title={t('settings.device')}>
        <RowGroup>
          <SettingRow
            icon={faWifi}
            title={t('action.pairDevice')}
            onPress={openSetup}
          />
        </RowGroup>
      </Section>
    );
  }

  const { name, firmware, mountHeightCm, calibratedAt } = device;
  return (
    <Section title={t('settings.device')}>
      <RowGroup>
        <SettingRow
          icon={faWifi}
          title={name}
          subtitle={joinDetails(
            t(`device.status.${status}`),
            firmware && t('settings.firmware', { firmware }),
          )}
          control={<BatteryLevel />}
          onPress={openSetup}
        />
        <SettingRow
          icon={faArrowsUpDown}
          title={t('device.mountHeight')}
          value={formatHeight(mountHeightCm)}
          onPress={openMountSetup}
        />
        <SettingRow
          icon={faCrosshairs}
          title={t('settings.recalibrate')}
          value={
            calibratedAt === null ? null : formatRelativeDate(calibratedAt)
          }
          onPress={openMountSetup}
        />
        <SettingRow
          icon={faLinkSlash}
          title={t('settings.forget.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={faLinkSlash}
        tone="caution"
        title={t('settings.forget.title', { name })}
        message={t('settings.forget.message')}
        confirmLabel={t('settings.forget.confirm')}
        onConfirm={() => dispatchWrite(forgetDevice())}
      />
    </Section>
  );
};

export default DeviceSection;
