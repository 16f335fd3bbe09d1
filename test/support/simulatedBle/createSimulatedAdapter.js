import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import { createEmitter } from '../../../src/services/deviceLink/createEmitter';
import { SERVICE_UUID } from './createSimulatedFirmware';
import { createBleError, queueEvent, ERROR_CODE } from './nativeBridge';

const ERROR_CODE_BY_STATE = {
  Unsupported: ERROR_CODE.UNSUPPORTED,
  Unauthorized: ERROR_CODE.UNAUTHORIZED,
  PoweredOff: ERROR_CODE.POWERED_OFF,
  Unknown: ERROR_CODE.UNKNOWN_STATE,
  Resetting: ERROR_CODE.RESETTING,
};

const SCAN_ERROR_CODE_BY_FAILURE = {
  [LINK_FAILURE.LOCATION_OFF]: ERROR_CODE.LOCATION_DISABLED,
  [LINK_FAILURE.SCAN_FAILED]: ERROR_CODE.SCAN_START_FAILED,
};

/** The BleManager's state and scan methods. */
export const createSimulatedAdapter = environment => {
  const stateEmitter = createEmitter();
  const scanEmitter = createEmitter();
  let state = environment.isAndroid ? 'PoweredOn' : 'Unknown';
  let activeScan = null;

  const getStateErrorCode = () => ERROR_CODE_BY_STATE[state];

  const emitScanResults = () => {
    const errorCode =
      getStateErrorCode() ?? SCAN_ERROR_CODE_BY_FAILURE[environment.failure];
    if (errorCode) {
      scanEmitter.emit(createBleError(errorCode), null);
    } else if (activeScan?.uuids.includes(SERVICE_UUID)) {
      const devices = environment.getReachableDevices();
      // Android reports every advertisement, so devices repeat.
      const results = environment.isAndroid
        ? [...devices, ...devices]
        : devices;
      for (const { id, name = null, rssi = null } of results) {
        scanEmitter.emit(null, { id, name: null, localName: name, rssi });
      }
    }
  };

  const refreshScan = () => queueEvent(emitScanResults);

  const setState = nextState => {
    if (nextState !== state) {
      state = nextState;
      queueEvent(() => stateEmitter.emit(nextState));
    }
  };

  const methods = {
    state: async () => state,

    onStateChange: (listener, emitCurrentState = false) => {
      const unsubscribe = stateEmitter.subscribe(listener);
      const currentState = state;
      let isRemoved = false;
      queueEvent(() => {
        if (emitCurrentState && !isRemoved) {
          listener(currentState);
        }
      });
      return {
        remove: () => {
          isRemoved = true;
          unsubscribe();
        },
      };
    },

    // As in the library, a second start leaks the first listener.
    startDeviceScan: async (uuids, _options, listener) => {
      activeScan = { uuids, unsubscribe: scanEmitter.subscribe(listener) };
      refreshScan();
    },

    stopDeviceScan: async () => {
      activeScan?.unsubscribe();
      activeScan = null;
    },
  };

  return {
    methods,
    setState,
    getState: () => state,
    getStateErrorCode,
    refreshScan,
    isScanning: () => activeScan !== null,
  };
};
