const ANDROID_12_API_LEVEL = 31;

/**
 * Android's runtime permissions for an `operation`, 'scan' or 'connect'. iOS
 * has none to request: it prompts when the BleManager is constructed and
 * reports a refusal as the adapter state.
 */
export const createBlePermissions = ({ permissionsAndroid, platform }) => {
  let pendingRequest = null;

  const listPermissions = operation => {
    if (platform.OS !== 'android') {
      return [];
    }
    const { PERMISSIONS } = permissionsAndroid;
    if (platform.Version >= ANDROID_12_API_LEVEL) {
      return [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT];
    }
    // Connecting needs no location, so it outlives an "Only this time" grant.
    return operation === 'scan' ? [PERMISSIONS.ACCESS_FINE_LOCATION] : [];
  };

  const checkPermissions = async operation => {
    const results = await Promise.all(
      listPermissions(operation).map(name => permissionsAndroid.check(name)),
    );
    return results.every(isGranted => isGranted);
  };

  const requestPermissions = async operation => {
    const names = listPermissions(operation);
    // Android shows one permission dialog at a time, so callers share it.
    pendingRequest ??= permissionsAndroid.requestMultiple(names).finally(() => {
      pendingRequest = null;
    });
    const results = await pendingRequest;
    return names.every(
      name => results[name] === permissionsAndroid.RESULTS.GRANTED,
    );
  };

  return { checkPermissions, requestPermissions };
};
