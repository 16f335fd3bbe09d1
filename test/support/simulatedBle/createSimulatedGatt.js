import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import {
  createSimulatedFirmware,
  SERVICE_UUID,
} from './createSimulatedFirmware';
import { createBleError, queueEvent, ERROR_CODE } from './nativeBridge';

/** The BleManager's discovery and characteristic methods. */
export const createSimulatedGatt = ({ environment, connections }) => {
  const discoveredIds = new Set();
  const monitors = new Set();

  const emitPacket = value =>
    monitors.forEach(({ listener }) =>
      queueEvent(() => listener(null, { value })),
    );

  const firmware = createSimulatedFirmware(emitPacket);

  const endMonitor = (monitor, errorCode) => {
    const { deviceId, listener } = monitor;
    monitors.delete(monitor);
    queueEvent(() => {
      listener(createBleError(errorCode, deviceId), null);
      // iOS follows a monitor's error with a cancellation.
      if (!environment.isAndroid && errorCode !== ERROR_CODE.CANCELLED) {
        listener(createBleError(ERROR_CODE.CANCELLED, deviceId), null);
      }
    });
  };

  // remove() only requests cancellation: a queued packet still follows it.
  const removeMonitor = monitor => {
    if (!monitors.has(monitor)) {
      return;
    }
    const value = firmware.getLastPacket();
    if (value !== null) {
      queueEvent(() => monitor.listener(null, { value }));
    }
    endMonitor(monitor, ERROR_CODE.CANCELLED);
  };

  const failMonitors = errorCode =>
    monitors.forEach(monitor => endMonitor(monitor, errorCode));

  const assertConnected = deviceId => {
    if (!connections.getConnectedIds().includes(deviceId)) {
      throw createBleError(ERROR_CODE.NOT_CONNECTED, deviceId);
    }
  };

  const listCharacteristics = (deviceId, serviceUuid) => {
    assertConnected(deviceId);
    const isServiceMissing =
      environment.failure === LINK_FAILURE.INCOMPATIBLE &&
      serviceUuid === SERVICE_UUID;
    if (!discoveredIds.has(deviceId) || isServiceMissing) {
      throw createBleError(ERROR_CODE.SERVICE_NOT_FOUND, deviceId);
    }
    return firmware.characteristics.filter(
      characteristic => characteristic.serviceUuid === serviceUuid,
    );
  };

  const findCharacteristic = (deviceId, serviceUuid, uuid) => {
    const match = listCharacteristics(deviceId, serviceUuid).find(
      characteristic => characteristic.uuid === uuid,
    );
    if (!match) {
      throw createBleError(ERROR_CODE.CHARACTERISTIC_NOT_FOUND, deviceId);
    }
    return match;
  };

  const methods = {
    discoverAllServicesAndCharacteristicsForDevice: async deviceId => {
      assertConnected(deviceId);
      discoveredIds.add(deviceId);
      return { id: deviceId };
    },

    characteristicsForDevice: async (deviceId, serviceUuid) =>
      listCharacteristics(deviceId, serviceUuid).map(({ uuid }) => ({ uuid })),

    readCharacteristicForDevice: async (deviceId, serviceUuid, uuid) => ({
      value: findCharacteristic(deviceId, serviceUuid, uuid).read(),
    }),

    writeCharacteristicWithResponseForDevice: async (
      deviceId,
      serviceUuid,
      uuid,
      value,
    ) => {
      findCharacteristic(deviceId, serviceUuid, uuid).write(value);
      return { value };
    },

    monitorCharacteristicForDevice: (deviceId, serviceUuid, uuid, listener) => {
      const monitor = { deviceId, listener };
      monitors.add(monitor);
      try {
        if (!findCharacteristic(deviceId, serviceUuid, uuid).isNotifiable) {
          endMonitor(monitor, ERROR_CODE.NOTIFY_CHANGE_FAILED);
        }
      } catch (error) {
        endMonitor(monitor, error.errorCode);
      }
      return { remove: () => removeMonitor(monitor) };
    },
  };

  connections.onClose(deviceId => {
    discoveredIds.delete(deviceId);
    firmware.stopRun();
    failMonitors(ERROR_CODE.DISCONNECTED);
  });

  return { methods, sensor: firmware.sensor, emitPacket, failMonitors };
};
