const PERMISSIONS = {
  ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  BLUETOOTH_CONNECT: 'android.permission.BLUETOOTH_CONNECT',
  BLUETOOTH_SCAN: 'android.permission.BLUETOOTH_SCAN',
};

const RESULTS = {
  GRANTED: 'granted',
  DENIED: 'denied',
  NEVER_ASK_AGAIN: 'never_ask_again',
};

/** PermissionsAndroid. A request is granted unless `isDenied()` is true. */
export const createSimulatedPermissions = ({ hasPermission, isDenied }) => {
  const grantedNames = new Set(hasPermission ? Object.values(PERMISSIONS) : []);

  const requestPermission = name => {
    if (isDenied()) {
      return RESULTS.DENIED;
    }
    grantedNames.add(name);
    return RESULTS.GRANTED;
  };

  return {
    PERMISSIONS,
    RESULTS,
    check: async name => !isDenied() && grantedNames.has(name),
    requestMultiple: async names =>
      Object.fromEntries(names.map(name => [name, requestPermission(name)])),
  };
};
