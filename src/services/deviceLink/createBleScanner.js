import { LINK_FAILURE, SCAN_TIMEOUT_MS } from '../../constants/deviceLink';
import { toLinkError } from './bleErrors';
import { createCancellationToken, ignoreError } from './cancellation';
import { DeviceLinkError } from './DeviceLink';
import { ADVERTISED_SERVICE_UUIDS } from './protocol';

// ScanMode.LowLatency. Android's default mode can miss a slow advertiser.
const SCAN_OPTIONS = { scanMode: 2 };

// `localName` is advertised now; `name` can come from the system's cache.
const toDiscoveredDevice = ({ id, localName, name, rssi }) => ({
  id,
  name: localName || name || null,
  rssi: rssi ?? null,
});

/** Device discovery, one scan at a time. */
export const createBleScanner = ({ adapter, permissions }) => {
  let activeToken = null;

  const ensurePermission = async token => {
    const isGranted =
      (await token.run(() => permissions.checkPermissions('scan'))) ||
      (await token.run(() => permissions.requestPermissions('scan')));
    if (!isGranted) {
      throw new DeviceLinkError(LINK_FAILURE.PERMISSION_DENIED);
    }
  };

  // The library has no scan timeout and reports most errors to the listener.
  const scanUntilTimeout = (onDevice, token) =>
    new Promise((resolve, reject) => {
      const manager = adapter.getManager();
      const timer = setTimeout(resolve, SCAN_TIMEOUT_MS);
      token.onCancel(() => {
        clearTimeout(timer);
        manager.stopDeviceScan().catch(ignoreError);
      });

      const handleResult = (error, device) => {
        if (error) {
          reject(error);
        } else {
          onDevice(toDiscoveredDevice(device));
        }
      };
      manager
        .startDeviceScan(ADVERTISED_SERVICE_UUIDS, SCAN_OPTIONS, handleResult)
        .catch(reject);
    });

  const stopScan = () => {
    activeToken?.cancel(LINK_FAILURE.SCAN_FAILED);
  };

  const scan = async onDevice => {
    // Starting a native scan without stopping the previous leaks its listener.
    stopScan();
    const token = createCancellationToken();
    activeToken = token;

    try {
      await ensurePermission(token);
      await adapter.waitUntilEnabled({ token, canPrompt: true });
      await token.run(() => scanUntilTimeout(onDevice, token));
    } catch (error) {
      // A stopped scan resolves.
      if (!token.isCancelled()) {
        throw toLinkError(error, LINK_FAILURE.SCAN_FAILED);
      }
    } finally {
      if (token === activeToken) {
        stopScan();
      }
    }
  };

  return { scan, stopScan };
};
