import { LINK_FAILURE, SCAN_TIMEOUT_MS } from '../../src/constants/deviceLink';
import { DeviceLinkError } from '../../src/services/deviceLink/DeviceLink';

const SCAN_FAILURES = [
  LINK_FAILURE.BLUETOOTH_OFF,
  LINK_FAILURE.PERMISSION_DENIED,
  LINK_FAILURE.UNSUPPORTED,
  LINK_FAILURE.LOCATION_OFF,
  LINK_FAILURE.SCAN_FAILED,
];

/** Device discovery of the fake DeviceLink. */
export const createFakeScanner = ({
  latencyMs,
  getFailure,
  getReachableDevices,
}) => {
  let activeScan = null;

  const stopScan = () => {
    activeScan?.timers.forEach(timer => clearTimeout(timer));
    activeScan?.resolve();
    activeScan = null;
  };

  /** Applies the current failure and device list to the scan in progress. */
  const refreshScan = () => {
    const failure = getFailure();
    if (SCAN_FAILURES.includes(failure)) {
      activeScan?.reject(new DeviceLinkError(failure));
      stopScan();
      return;
    }
    for (const { id, name = null, rssi = null } of getReachableDevices()) {
      activeScan?.onDevice({ id, name, rssi });
    }
  };

  const scan = onDevice =>
    new Promise((resolve, reject) => {
      stopScan();
      const timers = [setTimeout(stopScan, SCAN_TIMEOUT_MS)];
      activeScan = { onDevice, resolve, reject, timers };
      if (latencyMs > 0) {
        timers.push(setTimeout(refreshScan, latencyMs));
      } else {
        Promise.resolve().then(refreshScan);
      }
    });

  return { scan, stopScan, refreshScan, isScanning: () => activeScan !== null };
};
