import { RUN_TIMEOUT_MS } from '../../constants/limits';
import { setBattery } from '../device/deviceSlice';
import { connectDevice } from '../device/deviceThunks';
import {
  markRunConnecting,
  markRunFailed,
  markRunStreaming,
  resetRun,
  setLiveReading,
} from './runSlice';

const reportProgress = (stability, reading) => dispatch => {
  dispatch(
    setLiveReading({
      distanceMm: stability.window.at(-1) ?? null,
      stableCount: stability.window.length,
      kind: stability.lastKind,
    }),
  );
  if (reading !== null) {
    dispatch(setBattery(reading.battery));
  }
};

/** Connects if needed and reads until stable. A no-op while a run is active. */
export const startRun =
  ({ deviceId, distanceRangeMm, onStable }) =>
  async (dispatch, _getState, { runController }) => {
    if (runController.isRunning()) {
      return;
    }
    dispatch(markRunConnecting());
    await runController.start({
      distanceRangeMm,
      connect: () => dispatch(connectDevice(deviceId)),
      onStreaming: () =>
        dispatch(markRunStreaming(Date.now() + RUN_TIMEOUT_MS)),
      onProgress: (stability, reading) =>
        dispatch(reportProgress(stability, reading)),
      onFailure: reason => dispatch(markRunFailed(reason)),
      onStable: distanceMm => {
        dispatch(resetRun());
        onStable(distanceMm);
      },
    });
  };

export const cancelRun =
  () =>
  (dispatch, _getState, { runController }) => {
    runController.cancel();
    dispatch(resetRun());
  };
