import { DEFAULT_NEARBY_DEVICES } from '../../dev/standIns/createFakeDeviceLink';
import { LINK_FAILURE } from '../../src/constants/deviceLink';
import { createSimulatedAdapter } from './simulatedBle/createSimulatedAdapter';
import { createSimulatedConnections } from './simulatedBle/createSimulatedConnections';
import { createSimulatedGatt } from './simulatedBle/createSimulatedGatt';
import { createSimulatedPermissions } from './simulatedBle/createSimulatedPermissions';
import { queueEvent } from './simulatedBle/nativeBridge';

export const ANDROID_11 = { OS: 'android', Version: 30 };
export const ANDROID_12 = { OS: 'android', Version: 31 };
export const IOS = { OS: 'ios', Version: '18.0' };

const getSettledState = ({ failure, isAndroid }) => {
  switch (failure) {
    case LINK_FAILURE.BLUETOOTH_OFF:
      return 'PoweredOff';
    case LINK_FAILURE.UNSUPPORTED:
      return 'Unsupported';
    case LINK_FAILURE.PERMISSION_DENIED:
      return isAndroid ? 'PoweredOn' : 'Unauthorized';
    default:
      return 'PoweredOn';
  }
};

/**
 * A stand-in for react-native-ble-plx 3.5.1, PermissionsAndroid and a wall
 * device, written from the library's source and docs/device-protocol.md.
 *
 *     const { dependencies, controls } = createSimulatedBleManager();
 *     const deviceLink = createBleDeviceLink(dependencies);
 *
 * Scanning and connecting to a nearby device need no timer. Events arrive
 * asynchronously, so flush promises after calling a control. With
 * `hasPermission` false, Android grants permission on the first request.
 *
 * `controls` has `script`, `drop`, `setPersonHeight`, `setMountHeight`,
 * `setBattery`, `setNearbyDevices` and `setFailure` as in the fake DeviceLink,
 * with the same defaults, and also:
 * - `emitPacket(value)` sends a raw notification, base64 or null.
 * - `failMonitor(errorCode)` ends the monitor and keeps the connection.
 * - `setAdapterState(state)` holds a library State until the next `setFailure`.
 * - `getState()` returns `{ connectedId, isScanning, isStreaming, startCount,
 *   managerCount }`.
 *
 * To make one native call fail or hang, use `jest.spyOn` on `manager`.
 */
export const createSimulatedBleManager = ({
  platform = ANDROID_12,
  hasPermission = true,
} = {}) => {
  let nearbyDevices = DEFAULT_NEARBY_DEVICES;
  let stateOverride = null;
  let managerCount = 0;

  const environment = {
    isAndroid: platform.OS === 'android',
    failure: null,
    getReachableDevices: () =>
      environment.failure === LINK_FAILURE.UNREACHABLE ? [] : nearbyDevices,
  };
  const adapter = createSimulatedAdapter(environment);
  const connections = createSimulatedConnections({ environment, adapter });
  const gatt = createSimulatedGatt({ environment, connections });
  const manager = {
    ...adapter.methods,
    ...connections.methods,
    ...gatt.methods,
  };
  const permissionsAndroid = createSimulatedPermissions({
    hasPermission,
    isDenied: () => environment.failure === LINK_FAILURE.PERMISSION_DENIED,
  });

  const updateAdapterState = () => {
    const state = stateOverride ?? getSettledState(environment);
    // The worst order: the disconnection event precedes the state event.
    if (state !== 'PoweredOn') {
      connections.dropAll();
    }
    if (environment.isAndroid && state !== adapter.getState()) {
      adapter.setState('Resetting');
    }
    adapter.setState(state);
    adapter.refreshScan();
  };

  const createManager = () => {
    managerCount += 1;
    if (!environment.isAndroid) {
      adapter.setState('Unknown');
      queueEvent(updateAdapterState);
    }
    return manager;
  };

  const getState = () => {
    const connectedIds = connections.getConnectedIds();
    if (connectedIds.length > 1) {
      throw new Error(`Expected at most one connection, got ${connectedIds}`);
    }
    const { isStreaming, startCount } = gatt.sensor.getState();
    return {
      connectedId: connectedIds[0] ?? null,
      isScanning: adapter.isScanning(),
      isStreaming,
      startCount,
      managerCount,
    };
  };

  const controls = {
    script: gatt.sensor.setScript,
    drop: connections.dropAll,
    setPersonHeight: gatt.sensor.setPersonHeight,
    setMountHeight: gatt.sensor.setMountHeight,
    setBattery: gatt.sensor.setBattery,
    setNearbyDevices: devices => {
      nearbyDevices = devices;
      adapter.refreshScan();
    },
    setFailure: failure => {
      environment.failure = failure;
      stateOverride = null;
      if (failure === LINK_FAILURE.UNREACHABLE) {
        connections.dropAll();
      }
      updateAdapterState();
    },
    emitPacket: gatt.emitPacket,
    failMonitor: gatt.failMonitors,
    setAdapterState: state => {
      stateOverride = state;
      updateAdapterState();
    },
    getState,
  };

  return {
    dependencies: { createManager, permissionsAndroid, platform },
    manager,
    controls,
  };
};
