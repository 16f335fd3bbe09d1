import { v4 as createUuid } from 'uuid';
import {
  findMeasurement,
  findPreviousMeasurement,
  insertMeasurements,
} from '../../database/measurements';
import { getManualEntryTimestamp } from '../../rules/dates';
import { computeHeightCm, getDistanceRangeMm } from '../../rules/height';
import { convertMmToCm } from '../../rules/units';
import { invalidateTags, TAGS } from '../api';
import { selectPairedDevice } from '../device/deviceSlice';
import { showWriteFailure } from '../notice/noticeSlice';
import { cancelRun, startRun } from '../run/runThunks';
import { offerUndo } from '../undo/undoSlice';
import {
  clearResult,
  markSaved,
  markSaving,
  markUnsaved,
  selectHasPendingResult,
  selectIsResultShown,
  selectMeasureProfileId,
  selectResult,
  setMeasureProfile,
} from './measureSlice';

/** Idempotent by id, so a retry cannot add a second record. */
const writeMeasurement = (database, measurement) =>
  database.transaction(async tx => {
    if ((await findMeasurement(tx, measurement.id)) === null) {
      await insertMeasurements(tx, [measurement]);
    }
    return {
      measurement,
      previous: await findPreviousMeasurement(tx, measurement),
    };
  });

const confirmSave =
  ({ measurement, previous }) =>
  (dispatch, _getState, { system }) => {
    dispatch(markSaved({ measurement, previous }));
    dispatch(offerUndo({ operation: 'insert', measurement }));
    dispatch(invalidateTags([TAGS.MEASUREMENTS]));
    system.vibrate();
  };

const commitMeasurement =
  (measurement, onWriteFailure) =>
  (dispatch, _getState, { database }) => {
    dispatch(markSaving(measurement));
    return writeMeasurement(database, measurement).then(
      saved => dispatch(confirmSave(saved)),
      onWriteFailure,
    );
  };

const saveDeviceMeasurement = measurement => (dispatch, getState) =>
  dispatch(
    commitMeasurement(measurement, () => {
      const isShown = selectIsResultShown(getState(), measurement);
      dispatch(isShown ? markUnsaved() : showWriteFailure());
    }),
  );

export const switchProfile = profileId => (dispatch, getState) => {
  if (profileId !== selectMeasureProfileId(getState())) {
    dispatch(cancelRun());
    dispatch(setMeasureProfile(profileId));
  }
};

export const startMeasurement = () => async (dispatch, getState) => {
  const profileId = selectMeasureProfileId(getState());
  const device = selectPairedDevice(getState());
  if (profileId === null || selectHasPendingResult(getState())) {
    return;
  }

  const saveDistance = distanceMm =>
    dispatch(
      saveDeviceMeasurement({
        id: createUuid(),
        profileId,
        heightCm: computeHeightCm(device.mountHeightCm, distanceMm),
        measuredAt: Date.now(),
        source: 'device',
        deviceId: device.id,
        rawDistanceCm: convertMmToCm(distanceMm),
      }),
    );

  dispatch(clearResult());
  await dispatch(
    startRun({
      deviceId: device.id,
      distanceRangeMm: getDistanceRangeMm(device.mountHeightCm),
      onStable: saveDistance,
    }),
  );
};

export const retrySave = () => async (dispatch, getState) => {
  const result = selectResult(getState());
  if (result?.status === 'unsaved') {
    await dispatch(saveDeviceMeasurement(result.measurement));
  }
};

/** Rejects when the write fails: the form keeps the typed height for a retry. */
export const saveManualMeasurement =
  ({ profileId, heightCm, date }) =>
  dispatch => {
    const measurement = {
      id: createUuid(),
      profileId,
      heightCm,
      measuredAt: getManualEntryTimestamp(date, Date.now()),
      source: 'manual',
    };
    return dispatch(
      commitMeasurement(measurement, error => {
        dispatch(clearResult());
        throw error;
      }),
    );
  };
