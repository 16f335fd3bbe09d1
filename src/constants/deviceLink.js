export const LINK_FAILURE = {
  BLUETOOTH_OFF: 'bluetoothOff',
  PERMISSION_DENIED: 'permissionDenied',
  LOCATION_OFF: 'locationOff',
  UNSUPPORTED: 'unsupported',
  SCAN_FAILED: 'scanFailed',
  UNREACHABLE: 'unreachable',
  INCOMPATIBLE: 'incompatible',
  DISCONNECTED: 'disconnected',
};

export const SCAN_TIMEOUT_MS = 15000;
