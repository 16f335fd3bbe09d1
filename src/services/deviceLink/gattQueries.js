import { LINK_FAILURE } from '../../constants/deviceLink';
import { isDisconnectionError } from './bleErrors';
import { DeviceLinkError } from './DeviceLink';
import { CHARACTERISTIC, decodeBattery, decodeFirmware } from './protocol';

const REQUIRED_CHARACTERISTICS = [
  CHARACTERISTIC.COMMAND,
  CHARACTERISTIC.READING,
];

/** Rejects when the device lacks a service or characteristic that a run needs. */
export const verifyCharacteristics = async (manager, deviceId) => {
  for (const { serviceUuid, uuid } of REQUIRED_CHARACTERISTICS) {
    const characteristics = await manager.characteristicsForDevice(
      deviceId,
      serviceUuid,
    );
    const isPresent = characteristics.some(
      characteristic =>
        characteristic.uuid.toLowerCase() === uuid.toLowerCase(),
    );
    if (!isPresent) {
      throw new DeviceLinkError(LINK_FAILURE.INCOMPATIBLE);
    }
  }
};

/** A field is null when its optional characteristic is absent or unreadable. */
export const readDeviceInfo = async (manager, deviceId) => {
  const readOptionalValue = async ({ serviceUuid, uuid }) => {
    try {
      const { value } = await manager.readCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
      );
      return value;
    } catch (error) {
      if (isDisconnectionError(error)) {
        throw error;
      }
      return null;
    }
  };

  return {
    firmware: decodeFirmware(await readOptionalValue(CHARACTERISTIC.FIRMWARE)),
    battery: decodeBattery(await readOptionalValue(CHARACTERISTIC.BATTERY)),
  };
};
