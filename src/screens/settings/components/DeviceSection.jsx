import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import BatteryLevel from '../../../components/BatteryLevel';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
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

  const handleForget = () => {
    setIsConfirming(false);
    dispatchWrite(forgetDevice());
  };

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
          onPress={openSetup}
        />
        <SettingRow
          icon={faCrosshairs}
          title={t('settings.recalibrate')}
          value={
            calibratedAt === null ? null : formatRelativeDate(calibratedAt)
          }
          onPress={openSetup}
        />
        <SettingRow
          icon={faLinkSlash}
          title={t('settings.forget.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <Dialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={faLinkSlash}
        tone="caution"
        title={t('settings.forget.title', { name })}
        message={t('settings.forget.message')}
      >
        <Button
          label={t('settings.forget.confirm')}
          variant="danger"
          onPress={handleForget}
        />
      </Dialog>
    </Section>
  );
};

export default DeviceSection;
