import { createBleAdapter } from './createBleAdapter';
import { createBleConnector } from './createBleConnector';
import { createBlePermissions } from './createBlePermissions';
import { createBleScanner } from './createBleScanner';
import { createReadingStream } from './createReadingStream';

/**
 * The phone's DeviceLink, over react-native-ble-plx.
 *
 * @param {object} dependencies
 * @param {() => object} dependencies.createManager Returns a BleManager. Called
 * once, by the first scan or connect that passes the permission check.
 * @param {object} dependencies.permissionsAndroid React Native's PermissionsAndroid.
 * @param {object} dependencies.platform React Native's Platform.
 * @returns {import('./DeviceLink').DeviceLink}
 */
export const createBleDeviceLink = ({
  createManager,
  permissionsAndroid,
  platform,
}) => {
  const permissions = createBlePermissions({ permissionsAndroid, platform });
  const adapter = createBleAdapter({ createManager, platform });
  const scanner = createBleScanner({ adapter, permissions });
  const connector = createBleConnector({ adapter, permissions });
  const readingStream = createReadingStream(connector);

  return {
    scan: scanner.scan,
    stopScan: scanner.stopScan,
    connect: connector.connect,
    disconnect: connector.disconnect,
    start: readingStream.start,
    stop: readingStream.stop,
    onReading: readingStream.onReading,
    onDisconnect: connector.onDisconnect,
    onBluetoothEnabled: adapter.onEnabled,
  };
};
