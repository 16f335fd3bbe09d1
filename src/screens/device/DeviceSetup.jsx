import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormPage from '../../components/form/FormPage';
import { useFormPage } from '../../components/form/useFormPage';
import { MOUNT_RANGE_MM } from '../../constants/limits';
import { useFormatter } from '../../context/FormatterContext';
import { resolveEditedHeightCm } from '../../rules/heightInput';
import { selectPairedDevice } from '../../store/device/deviceSlice';
import {
  connectDevice,
  endPairing,
  reconnectPairedDevice,
  savePairedDevice,
} from '../../store/device/deviceThunks';
import { useWriteDispatch } from '../../store/hooks';
import { cancelRun } from '../../store/run/runThunks';
import CalibrationCard from './components/CalibrationCard';
import DevicePicker from './components/DevicePicker';
import LowMountWarning from './components/LowMountWarning';
import MountHeightCard from './components/MountHeightCard';

const DeviceSetup = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dispatchWrite = useWriteDispatch();
  const { getHeightInput } = useFormatter();
  const paired = useSelector(selectPairedDevice);
  // The device that Save stores, with its last stored or calibrated height.
  const [device, setDevice] = useState(paired);
  const knownHeightCm = device?.mountHeightCm ?? null;

  const form = useFormPage({ mountHeight: getHeightInput(knownHeightCm) });
  const mountHeightCm = resolveEditedHeightCm({
    input: form.watch('mountHeight'),
    storedInput: getHeightInput(knownHeightCm),
    storedCm: knownHeightCm,
    rangeMm: MOUNT_RANGE_MM,
  });

  useFocusEffect(
    useCallback(() => {
      dispatch(reconnectPairedDevice({ canPrompt: true }));
      return () => {
        dispatch(cancelRun());
        dispatch(endPairing());
      };
    }, [dispatch]),
  );

  const showDevice = nextDevice => {
    setDevice(nextDevice);
    form.setValue('mountHeight', getHeightInput(nextDevice.mountHeightCm), {
      shouldDirty: true,
    });
    form.clearErrors();
  };

  const handleSelect = async ({ id, name }) => {
    const isConnected = await dispatch(connectDevice(id));
    if (isConnected && id !== device?.id) {
      // Another device hangs at another height, so its field starts empty.
      const newDevice = { id, name, mountHeightCm: null, calibratedAt: null };
      showDevice(id === paired?.id ? paired : newDevice);
    }
  };

  const handleCalibrated = calibratedCm =>
    showDevice({
      ...device,
      mountHeightCm: calibratedCm,
      calibratedAt: Date.now(),
    });

  const handleSave = () => {
    const calibratedAt =
      mountHeightCm === knownHeightCm ? device.calibratedAt : null;
    return dispatchWrite(
      savePairedDevice({ ...device, mountHeightCm, calibratedAt }),
    );
  };

  return (
    <FormPage
      title={t('device.title')}
      form={form}
      onSave={handleSave}
      isSaveVisible={device !== null}
    >
      {route.params?.isMountOnly ? null : (
        <DevicePicker selectedDevice={device} onSelect={handleSelect} />
      )}
      {device === null ? null : (
        <>
          <MountHeightCard />
          <LowMountWarning mountHeightCm={mountHeightCm} />
          <CalibrationCard
            deviceId={device.id}
            expectedCm={mountHeightCm}
            onCalibrated={handleCalibrated}
          />
        </>
      )}
    </FormPage>
  );
};

export default DeviceSetup;
