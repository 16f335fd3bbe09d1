export const scanForDevices =
  onDevice =>
  (_dispatch, _getState, { deviceLink }) =>
    deviceLink.scan(onDevice);

export const stopScan =
  () =>
  (_dispatch, _getState, { deviceLink }) =>
    deviceLink.stopScan();

export const subscribeToBluetoothEnabled =
  listener =>
  (_dispatch, _getState, { deviceLink }) =>
    deviceLink.onBluetoothEnabled(listener);
