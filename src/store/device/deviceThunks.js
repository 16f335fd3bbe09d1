import {
  deletePairedDevice,
  findPairedDevice,
  replacePairedDevice,
  updateDevice,
} from '../../database/devices';
import { showWriteFailure } from '../notice/noticeSlice';
import {
  clearConnection,
  markConnected,
  markConnecting,
  markConnectionFailed,
  selectConnection,
  selectPairedDevice,
  setPairedDevice,
} from './deviceSlice';

const recordConnection =
  (deviceId, firmware) =>
  async (dispatch, getState, { database }) => {
    const paired = selectPairedDevice(getState());
    if (paired?.id !== deviceId) {
      return;
    }
    try {
      await updateDevice(database, deviceId, {
        lastConnectedAt: Date.now(),
        firmware: firmware ?? paired.firmware,
      });
      dispatch(setPairedDevice(await findPairedDevice(database)));
    } catch {
      dispatch(showWriteFailure());
    }
  };

/** Resolves to whether `deviceId` is connected; the slice holds any failure. */
export const connectDevice =
  (deviceId, { canPrompt = true } = {}) =>
  async (dispatch, getState, { deviceLink }) => {
    const connection = selectConnection(getState());
    if (connection.deviceId === deviceId && connection.status === 'connected') {
      return true;
    }

    dispatch(markConnecting(deviceId));
    try {
      const details = await deviceLink.connect(deviceId, { canPrompt });
      dispatch(markConnected({ deviceId, ...details }));
      dispatch(recordConnection(deviceId, details.firmware));
      return true;
    } catch (error) {
      dispatch(markConnectionFailed({ deviceId, failureReason: error.reason }));
      return false;
    }
  };

const hasPairingCandidate = state => {
  const { deviceId } = selectConnection(state);
  return deviceId !== null && deviceId !== selectPairedDevice(state)?.id;
};

// Android's permission prompt backgrounds the app, so prompting from the
// foreground handler would loop. Only a tap passes canPrompt.
export const reconnectPairedDevice =
  ({ canPrompt = false } = {}) =>
  async (dispatch, getState) => {
    const paired = selectPairedDevice(getState());
    if (paired !== null && !hasPairingCandidate(getState())) {
      await dispatch(connectDevice(paired.id, { canPrompt }));
    }
  };

export const disconnectDevice =
  () =>
  (dispatch, _getState, { deviceLink }) => {
    dispatch(clearConnection());
    return deviceLink.disconnect();
  };

/** Drops a candidate that was not saved and returns to the paired device. */
export const endPairing = () => async (dispatch, getState) => {
  if (hasPairingCandidate(getState())) {
    await dispatch(disconnectDevice());
    await dispatch(reconnectPairedDevice());
  }
};

export const savePairedDevice =
  ({ id, name, mountHeightCm, calibratedAt }) =>
  async (dispatch, getState, { database }) => {
    const paired = selectPairedDevice(getState());
    const { lastConnectedAt, firmware } =
      paired?.id === id
        ? paired
        : { ...selectConnection(getState()), lastConnectedAt: Date.now() };
    const device = {
      id,
      name,
      mountHeightCm,
      calibratedAt,
      lastConnectedAt,
      firmware,
    };
    await database.transaction(tx => replacePairedDevice(tx, device));
    dispatch(setPairedDevice(device));
  };

export const forgetDevice =
  () =>
  async (dispatch, _getState, { database }) => {
    await deletePairedDevice(database);
    dispatch(setPairedDevice(null));
    await dispatch(disconnectDevice());
  };
