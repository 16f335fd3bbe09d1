import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { faMagnifyingGlass } from '../../../constants/icons';
import { useColors } from '../../../context/ThemeContext';
import { selectConnection } from '../../../store/device/deviceSlice';
import { useDeviceScan } from '../useDeviceScan';
import DeviceRow from './DeviceRow';
import LinkFailureBanner from './LinkFailureBanner';
import NoDeviceFound from './NoDeviceFound';

const DevicePicker = ({ selectedDevice, onSelect }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const connection = useSelector(selectConnection);
  const scan = useDeviceScan({ startsOnMount: selectedDevice === null });

  const devices = scan.devices.map(device => ({
    ...device,
    name: device.name ?? t('device.unnamed'),
  }));
  // A connected device stops advertising, so a scan may not list it.
  if (selectedDevice && !devices.some(({ id }) => id === selectedDevice.id)) {
    devices.unshift({ ...selectedDevice, signal: null });
  }
  const failedDevice = connection.failureReason
    ? devices.find(({ id }) => id === connection.deviceId)
    : undefined;

  const handleSelect = device => {
    scan.cancelScan();
    onSelect(device);
  };

  const scanFailureBanner =
    scan.status === 'failed' ? (
      <LinkFailureBanner reason={scan.failureReason} onRetry={scan.startScan} />
    ) : null;
  const connectionFailureBanner = failedDevice ? (
    <LinkFailureBanner
      reason={connection.failureReason}
      onRetry={() => handleSelect(failedDevice)}
    />
  ) : null;

  if (devices.length === 0 && scan.status !== 'scanning') {
    return scanFailureBanner ?? <NoDeviceFound onRetry={scan.startScan} />;
  }

  return (
    <>
      {scanFailureBanner ?? connectionFailureBanner}
      <Section title={t('device.nearby')}>
        <RowGroup>
          {devices.map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              status={
                connection.deviceId === device.id ? connection.status : null
              }
              isSelected={device.id === selectedDevice?.id}
              onPress={() => handleSelect(device)}
            />
          ))}
          {scan.status === 'scanning' ? (
            <ListRow
              title={t('device.scanning')}
              subtitle={t('device.scanningHint')}
              leading={
                <ActivityIndicator aria-hidden color={colors.primaryText} />
              }
            />
          ) : (
            <ListRow
              title={t('device.scanAgain')}
              subtitle={
                scan.status === 'finished' && scan.devices.length === 0
                  ? t('device.noOtherDevice')
                  : null
              }
              leading={
                <Icon icon={faMagnifyingGlass} tone="primaryText" size={20} />
              }
              onPress={scan.startScan}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
};

export default DevicePicker;
