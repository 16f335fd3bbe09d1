import { createSlice } from '@reduxjs/toolkit';
import { LOW_BATTERY_PERCENT } from '../../constants/limits';

// During pairing, `deviceId` is a candidate's and not the paired device's.
const NO_CONNECTION = {
  deviceId: null,
  status: 'disconnected',
  failureReason: null,
  firmware: null,
  battery: null,
};

const getPairedStatus = ({ paired, connection }) => {
  if (paired === null) {
    return 'unpaired';
  }
  return connection.deviceId === paired.id ? connection.status : 'disconnected';
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { paired: null, connection: NO_CONNECTION },
  reducers: {
    setPairedDevice: (state, { payload: device }) => {
      state.paired = device;
    },
    markConnecting: (state, { payload: deviceId }) => {
      state.connection = { ...NO_CONNECTION, deviceId, status: 'connecting' };
    },
    markConnected: (state, { payload: { deviceId, firmware, battery } }) => {
      if (state.connection.deviceId === deviceId) {
        state.connection = {
          ...NO_CONNECTION,
          deviceId,
          status: 'connected',
          firmware,
          battery,
        };
      }
    },
    markConnectionFailed: (state, { payload: { deviceId, failureReason } }) => {
      if (state.connection.deviceId === deviceId) {
        state.connection = { ...NO_CONNECTION, deviceId, failureReason };
      }
    },
    markConnectionLost: (state, { payload: failureReason }) => {
      const { deviceId } = state.connection;
      state.connection = { ...NO_CONNECTION, deviceId, failureReason };
    },
    clearConnection: state => {
      state.connection = NO_CONNECTION;
    },
    setBattery: (state, { payload: battery }) => {
      state.connection.battery = battery;
    },
  },
  selectors: {
    selectPairedDevice: state => state.paired,
    selectPairedStatus: getPairedStatus,
    selectConnection: state => state.connection,
    selectConnectionFailure: state => state.connection.failureReason,
    selectBattery: state => state.connection.battery,
    selectIsBatteryLow: ({ connection: { battery } }) =>
      battery !== null && battery <= LOW_BATTERY_PERCENT,
  },
});

export const {
  clearConnection,
  markConnected,
  markConnecting,
  markConnectionFailed,
  markConnectionLost,
  setBattery,
  setPairedDevice,
} = deviceSlice.actions;

export const {
  selectBattery,
  selectConnection,
  selectConnectionFailure,
  selectIsBatteryLow,
  selectPairedDevice,
  selectPairedStatus,
} = deviceSlice.selectors;
