import { LINK_FAILURE } from '../../constants/deviceLink';
import { toLinkError } from './bleErrors';
import {
  createCancellationToken,
  ignoreError,
  withTimeout,
} from './cancellation';
import { DeviceLinkError } from './DeviceLink';
import { readDeviceInfo, verifyCharacteristics } from './gattQueries';
import { CHARACTERISTIC } from './protocol';

// Without a `timeout` option, iOS waits for an absent device indefinitely.
export const CONNECT_TIMEOUT_MS = 6000;

// Also covers discovery and reads, which have no native timeout on iOS.
export const OPEN_TIMEOUT_MS = 12000;

export const WRITE_TIMEOUT_MS = 5000;
export const CLOSE_TIMEOUT_MS = 2000;

/**
 * One native connection, opened at most once. `onLoss` can fire several times
 * after `open` resolves. The owner must call `close`, also when `open` rejects.
 */
export const createBleConnection = ({
  manager,
  deviceId,
  onPacket,
  onLoss,
}) => {
  const token = createCancellationToken();
  let isOpen = false;
  let pendingConnect = null;
  let pendingClose = null;
  let writeQueue = Promise.resolve();

  const handleFailure = () => {
    if (isOpen) {
      onLoss();
    } else {
      token.cancel(LINK_FAILURE.UNREACHABLE);
    }
  };

  const handleNotification = (error, characteristic) => {
    // After remove(), the library still delivers queued packets, then error 2.
    if (token.isCancelled()) {
      return;
    }
    if (error) {
      handleFailure();
    } else {
      onPacket(characteristic.value);
    }
  };

  // One monitor serves every run. The library signals neither the start nor the
  // end of monitoring, so a monitor per run would race the previous one.
  const subscribeToDevice = () => {
    const subscriptions = [
      manager.onDeviceDisconnected(deviceId, handleFailure),
      manager.monitorCharacteristicForDevice(
        deviceId,
        CHARACTERISTIC.READING.serviceUuid,
        CHARACTERISTIC.READING.uuid,
        handleNotification,
      ),
    ];
    token.onCancel(() => {
      subscriptions.forEach(subscription => subscription.remove());
    });
  };

  const connectDevice = async () => {
    pendingConnect = manager.connectToDevice(deviceId, {
      timeout: CONNECT_TIMEOUT_MS,
    });
    await pendingConnect;
    pendingConnect = null;
  };

  const setUpDevice = async () => {
    // On Android, connecting to a connected device disconnects it first.
    if (!(await token.run(() => manager.isDeviceConnected(deviceId)))) {
      await token.run(connectDevice);
    }
    await token.run(() =>
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
    );
    await token.run(() => verifyCharacteristics(manager, deviceId));
    await token.run(subscribeToDevice);
    return token.run(() => readDeviceInfo(manager, deviceId));
  };

  const open = async () => {
    try {
      const deviceInfo = await withTimeout(
        setUpDevice(),
        OPEN_TIMEOUT_MS,
        LINK_FAILURE.UNREACHABLE,
      );
      token.throwIfCancelled();
      isOpen = true;
      return deviceInfo;
    } catch (error) {
      throw toLinkError(error, LINK_FAILURE.UNREACHABLE);
    }
  };

  const writeCommand = async value => {
    const response = token.run(() =>
      manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        CHARACTERISTIC.COMMAND.serviceUuid,
        CHARACTERISTIC.COMMAND.uuid,
        value,
      ),
    );
    try {
      await withTimeout(response, WRITE_TIMEOUT_MS, LINK_FAILURE.DISCONNECTED);
    } catch {
      // The device's state is now unknown, and only reconnecting resets it.
      handleFailure();
      throw new DeviceLinkError(LINK_FAILURE.DISCONNECTED);
    }
  };

  // Queued, so that one run's stop cannot arrive after the next run's start.
  const sendCommand = value => {
    const result = writeQueue.then(() => writeCommand(value));
    writeQueue = result.catch(ignoreError);
    return result;
  };

  // The library rejects when there is no established connection to cancel.
  const cancelConnection = () =>
    manager.cancelDeviceConnection(deviceId).catch(ignoreError);

  const releaseDevice = async () => {
    // On Android, connectToDevice awaits a query before it connects. A cancel
    // in that interval has no effect, so cancel again if it then succeeds.
    const lateCancellation = pendingConnect?.then(
      cancelConnection,
      ignoreError,
    );
    await Promise.all([cancelConnection(), lateCancellation]);
  };

  /** Idempotent. Never rejects. */
  const close = () => {
    isOpen = false;
    token.cancel(LINK_FAILURE.DISCONNECTED);
    pendingClose ??= withTimeout(
      releaseDevice(),
      CLOSE_TIMEOUT_MS,
      LINK_FAILURE.DISCONNECTED,
    ).catch(ignoreError);
    return pendingClose;
  };

  return { open, sendCommand, close };
};
