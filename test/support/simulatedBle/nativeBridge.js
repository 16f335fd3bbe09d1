/** The values of react-native-ble-plx's BleErrorCode that the tests use. */
export const ERROR_CODE = {
  CANCELLED: 2,
  TIMED_OUT: 3,
  UNSUPPORTED: 100,
  UNAUTHORIZED: 101,
  POWERED_OFF: 102,
  UNKNOWN_STATE: 103,
  RESETTING: 104,
  CONNECTION_FAILED: 200,
  DISCONNECTED: 201,
  ALREADY_CONNECTED: 203,
  DEVICE_NOT_FOUND: 204,
  NOT_CONNECTED: 205,
  SERVICE_NOT_FOUND: 302,
  WRITE_FAILED: 401,
  READ_FAILED: 402,
  NOTIFY_CHANGE_FAILED: 403,
  CHARACTERISTIC_NOT_FOUND: 404,
  SCAN_START_FAILED: 600,
  LOCATION_DISABLED: 601,
};

/** Like the library's errors, it has a `reason` and quotes the device id. */
export const createBleError = (errorCode, deviceId = '?') =>
  Object.assign(new Error(`Error ${errorCode} for device ${deviceId}`), {
    name: 'BleError',
    errorCode,
    reason: null,
  });

/** Native events are asynchronous. Jest's fake timers do not hold promises. */
export const queueEvent = callback => {
  Promise.resolve().then(callback);
};
