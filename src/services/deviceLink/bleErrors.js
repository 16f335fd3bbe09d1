import { LINK_FAILURE } from '../../constants/deviceLink';
import { DeviceLinkError } from './DeviceLink';

// Values of react-native-ble-plx's BleErrorCode, which src/ cannot import.
const BLE_ERROR_CODE = {
  BLUETOOTH_UNSUPPORTED: 100,
  BLUETOOTH_UNAUTHORIZED: 101,
  BLUETOOTH_POWERED_OFF: 102,
  DEVICE_DISCONNECTED: 201,
  DEVICE_NOT_CONNECTED: 205,
  SERVICE_NOT_FOUND: 302,
  CHARACTERISTIC_NOT_FOUND: 404,
  LOCATION_SERVICES_DISABLED: 601,
};

const REASON_BY_ERROR_CODE = {
  [BLE_ERROR_CODE.BLUETOOTH_UNSUPPORTED]: LINK_FAILURE.UNSUPPORTED,
  [BLE_ERROR_CODE.BLUETOOTH_UNAUTHORIZED]: LINK_FAILURE.PERMISSION_DENIED,
  [BLE_ERROR_CODE.BLUETOOTH_POWERED_OFF]: LINK_FAILURE.BLUETOOTH_OFF,
  [BLE_ERROR_CODE.SERVICE_NOT_FOUND]: LINK_FAILURE.INCOMPATIBLE,
  [BLE_ERROR_CODE.CHARACTERISTIC_NOT_FOUND]: LINK_FAILURE.INCOMPATIBLE,
  [BLE_ERROR_CODE.LOCATION_SERVICES_DISABLED]: LINK_FAILURE.LOCATION_OFF,
};

/** `defaultReason` applies when `error` has no more specific reason. */
export const toLinkError = (error, defaultReason) => {
  if (error instanceof DeviceLinkError) {
    return error;
  }
  const reason = REASON_BY_ERROR_CODE[error?.errorCode] ?? defaultReason;
  return new DeviceLinkError(reason);
};

export const isDisconnectionError = error =>
  error.errorCode === BLE_ERROR_CODE.DEVICE_DISCONNECTED ||
  error.errorCode === BLE_ERROR_CODE.DEVICE_NOT_CONNECTED;
