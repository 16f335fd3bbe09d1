import { createEmitter } from '../../../src/services/deviceLink/createEmitter';
import { createBleError, queueEvent, ERROR_CODE } from './nativeBridge';

/** The BleManager's connection methods. Several devices can be connected. */
export const createSimulatedConnections = ({ environment, adapter }) => {
  const closeEmitter = createEmitter();
  const disconnectionEventEmitter = createEmitter();
  const connectedIds = new Set();
  const pendingAttempts = new Map();

  const dispatchDisconnection = deviceId =>
    queueEvent(() => disconnectionEventEmitter.emit(deviceId));

  const closeConnection = deviceId => {
    connectedIds.delete(deviceId);
    closeEmitter.emit(deviceId);
    dispatchDisconnection(deviceId);
  };

  const failAttempt = (deviceId, errorCode) => {
    const { timer, reject } = pendingAttempts.get(deviceId);
    pendingAttempts.delete(deviceId);
    clearTimeout(timer);
    reject(createBleError(errorCode, deviceId));
    // Android sends a disconnection event for a failed attempt too.
    if (environment.isAndroid) {
      dispatchDisconnection(deviceId);
    }
  };

  const waitForAbsentDevice = (deviceId, timeoutMs) =>
    new Promise((_resolve, reject) => {
      const errorCode = environment.isAndroid
        ? ERROR_CODE.CANCELLED
        : ERROR_CODE.TIMED_OUT;
      const timer = timeoutMs
        ? setTimeout(() => failAttempt(deviceId, errorCode), timeoutMs)
        : null;
      pendingAttempts.set(deviceId, { timer, reject });
    });

  const isDeviceConnected = async deviceId => connectedIds.has(deviceId);

  const cancelDeviceConnection = async deviceId => {
    if (connectedIds.has(deviceId)) {
      closeConnection(deviceId);
      return { id: deviceId };
    }
    const wasPending = pendingAttempts.has(deviceId);
    if (wasPending) {
      failAttempt(deviceId, ERROR_CODE.CANCELLED);
    }
    // iOS rejects even when it did cancel a pending attempt.
    if (!environment.isAndroid) {
      throw createBleError(ERROR_CODE.CANCELLED, deviceId);
    }
    if (!wasPending) {
      throw createBleError(ERROR_CODE.NOT_CONNECTED, deviceId);
    }
    return { id: deviceId };
  };

  const connectToDevice = async (deviceId, { timeout } = {}) => {
    if (environment.isAndroid && (await isDeviceConnected(deviceId))) {
      await cancelDeviceConnection(deviceId);
    }
    const stateErrorCode = adapter.getStateErrorCode();
    if (stateErrorCode) {
      throw createBleError(stateErrorCode, deviceId);
    }
    if (pendingAttempts.has(deviceId)) {
      throw createBleError(ERROR_CODE.ALREADY_CONNECTED, deviceId);
    }
    if (!environment.getReachableDevices().some(({ id }) => id === deviceId)) {
      return waitForAbsentDevice(deviceId, timeout);
    }
    connectedIds.add(deviceId);
    return { id: deviceId };
  };

  // The error argument is always null, whatever the cause.
  const onDeviceDisconnected = (deviceId, listener) => ({
    remove: disconnectionEventEmitter.subscribe(disconnectedId => {
      if (disconnectedId === deviceId) {
        listener(null, { id: deviceId });
      }
    }),
  });

  return {
    methods: {
      isDeviceConnected,
      connectToDevice,
      cancelDeviceConnection,
      onDeviceDisconnected,
    },
    onClose: closeEmitter.subscribe,
    dropAll: () => connectedIds.forEach(closeConnection),
    getConnectedIds: () => Array.from(connectedIds),
  };
};
