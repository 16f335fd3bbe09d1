import { LINK_FAILURE } from '../../src/constants/deviceLink';
import { createEmitter } from '../../src/services/deviceLink/createEmitter';
import { DeviceLinkError } from '../../src/services/deviceLink/DeviceLink';
import { createFakeScanner } from './createFakeScanner';
import { createFakeSensor } from './createFakeSensor';

const FIRMWARE = '1.2.0';

export const DEFAULT_NEARBY_DEVICES = [
  { id: 'hall-sensor', name: 'Hall sensor', rssi: -52 },
  { id: 'sensor-7f21', name: 'Sensor 7F21', rssi: -86 },
];

const CONNECT_FAILURES = [
  LINK_FAILURE.BLUETOOTH_OFF,
  LINK_FAILURE.PERMISSION_DENIED,
  LINK_FAILURE.UNSUPPORTED,
  LINK_FAILURE.UNREACHABLE,
  LINK_FAILURE.INCOMPATIBLE,
];

/**
 * A DeviceLink without Bluetooth, and the `controls` that drive it.
 * `latencyMs` delays discovery and connecting; at 0 they need no timer.
 */
export const createFakeDeviceLink = ({ latencyMs = 0, isFloorClear } = {}) => {
  let nearbyDevices = DEFAULT_NEARBY_DEVICES;
  let failure = null;
  let connectedId = null;
  let pendingAttempt = null;

  const readingEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  const bluetoothEnabledEmitter = createEmitter();
  const sensor = createFakeSensor(readingEmitter.emit, isFloorClear);
  const scanner = createFakeScanner({
    latencyMs,
    getFailure: () => failure,
    getReachableDevices: () =>
      failure === LINK_FAILURE.UNREACHABLE ? [] : nearbyDevices,
  });

  const getDeviceInfo = () => ({
    firmware: FIRMWARE,
    battery: sensor.getState().battery,
  });

  const closeConnection = () => {
    clearTimeout(pendingAttempt?.timer);
    pendingAttempt?.reject(new DeviceLinkError(LINK_FAILURE.DISCONNECTED));
    pendingAttempt = null;
    connectedId = null;
    sensor.stop();
  };

  const dropConnection = reason => {
    if (connectedId !== null) {
      closeConnection();
      disconnectEmitter.emit(reason);
    }
  };

  const settleAttempt = attempt => {
    if (attempt !== pendingAttempt) {
      return;
    }
    pendingAttempt = null;
    if (CONNECT_FAILURES.includes(failure)) {
      attempt.reject(new DeviceLinkError(failure));
    } else if (nearbyDevices.some(({ id }) => id === attempt.deviceId)) {
      connectedId = attempt.deviceId;
      attempt.resolve(getDeviceInfo());
    } else {
      attempt.reject(new DeviceLinkError(LINK_FAILURE.UNREACHABLE));
    }
  };

  const beginAttempt = deviceId => {
    const attempt = { deviceId };
    attempt.promise = new Promise((resolve, reject) => {
      attempt.resolve = resolve;
      attempt.reject = reject;
    });
    if (latencyMs > 0) {
      attempt.timer = setTimeout(() => settleAttempt(attempt), latencyMs);
    } else {
      Promise.resolve().then(() => settleAttempt(attempt));
    }
    return attempt;
  };

  const connect = async deviceId => {
    if (connectedId === deviceId) {
      return getDeviceInfo();
    }
    if (pendingAttempt?.deviceId !== deviceId) {
      closeConnection();
      pendingAttempt = beginAttempt(deviceId);
    }
    return pendingAttempt.promise;
  };

  const start = async () => {
    if (connectedId === null) {
      throw new DeviceLinkError(LINK_FAILURE.DISCONNECTED);
    }
    sensor.start();
  };

  const setNearbyDevices = devices => {
    nearbyDevices = devices;
    scanner.refreshScan();
  };

  const addNearbyDevice = device => {
    const otherDevices = nearbyDevices.filter(({ id }) => id !== device.id);
    setNearbyDevices([...otherDevices, device]);
  };

  const setFailure = nextFailure => {
    const wasBluetoothOff = failure === LINK_FAILURE.BLUETOOTH_OFF;
    failure = nextFailure;
    scanner.refreshScan();
    if (failure === LINK_FAILURE.BLUETOOTH_OFF) {
      dropConnection(LINK_FAILURE.BLUETOOTH_OFF);
    } else if (wasBluetoothOff) {
      bluetoothEnabledEmitter.emit();
    } else if (failure === LINK_FAILURE.UNREACHABLE) {
      dropConnection(LINK_FAILURE.DISCONNECTED);
    }
  };

  /** Restores the defaults. Listeners stay subscribed and are not notified. */
  const reset = () => {
    scanner.stopScan();
    closeConnection();
    sensor.reset();
    nearbyDevices = DEFAULT_NEARBY_DEVICES;
    failure = null;
  };

  const getState = () => ({
    connectedId,
    isScanning: scanner.isScanning(),
    isStreaming: sensor.getState().isStreaming,
    startCount: sensor.getState().startCount,
    readingListenerCount: readingEmitter.getListenerCount(),
    disconnectListenerCount: disconnectEmitter.getListenerCount(),
  });

  return {
    deviceLink: {
      scan: scanner.scan,
      stopScan: scanner.stopScan,
      connect,
      disconnect: async () => closeConnection(),
      start,
      stop: async () => sensor.stop(),
      onReading: readingEmitter.subscribe,
      onDisconnect: disconnectEmitter.subscribe,
      onBluetoothEnabled: bluetoothEnabledEmitter.subscribe,
    },
    controls: {
      script: sensor.setScript,
      drop: () => dropConnection(LINK_FAILURE.DISCONNECTED),
      finishScan: scanner.stopScan,
      emitReading: reading => readingEmitter.emit(reading),
      setPersonHeight: sensor.setPersonHeight,
      setMountHeight: sensor.setMountHeight,
      setBattery: sensor.setBattery,
      setNearbyDevices,
      addNearbyDevice,
      setFailure,
      reset,
      getState,
    },
  };
};
