import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { LINK_FAILURE } from '../../constants/deviceLink';
import { mergeScanResult } from '../../rules/signal';
import {
  scanForDevices,
  stopScan,
  subscribeToBluetoothEnabled,
} from '../../store/device/scanThunks';

/** `status` is 'idle', 'scanning', 'finished' or 'failed'. */
export const useDeviceScan = ({ startsOnMount }) => {
  const dispatch = useDispatch();
  const [status, setStatus] = useState(startsOnMount ? 'scanning' : 'idle');
  const [devices, setDevices] = useState([]);
  const [failureReason, setFailureReason] = useState(null);

  const startScan = useCallback(() => {
    setDevices([]);
    setFailureReason(null);
    setStatus('scanning');
  }, []);

  useEffect(() => {
    if (status !== 'scanning') {
      return undefined;
    }
    let isCurrent = true;
    const handleDevice = result =>
      setDevices(current => mergeScanResult(current, result));
    const handleEnd = error => {
      if (isCurrent) {
        setFailureReason(error?.reason ?? null);
        setStatus(error ? 'failed' : 'finished');
      }
    };

    dispatch(scanForDevices(handleDevice)).then(() => handleEnd(), handleEnd);
    return () => {
      isCurrent = false;
      dispatch(stopScan());
    };
  }, [dispatch, status]);

  useEffect(
    () =>
      failureReason === LINK_FAILURE.BLUETOOTH_OFF
        ? dispatch(subscribeToBluetoothEnabled(startScan))
        : undefined,
    [dispatch, failureReason, startScan],
  );

  const cancelScan = () => {
    setFailureReason(null);
    setStatus('idle');
  };

  return { status, devices, failureReason, startScan, cancelScan };
};
