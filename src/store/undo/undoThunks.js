import {
  deleteMeasurement,
  insertMeasurements,
} from '../../database/measurements';
import { invalidateTags, TAGS } from '../api';
import { markUndone } from '../measure/measureSlice';
import { showNotice, showWriteFailure } from '../notice/noticeSlice';
import { clearUndo, offerUndo, selectUndoOffer } from './undoSlice';

const revertInsert =
  measurement =>
  async (dispatch, _getState, { database }) => {
    await deleteMeasurement(database, measurement.id);
    dispatch(markUndone(measurement));
    dispatch(showNotice({ key: 'notice.measurementRemoved' }));
  };

const revertDelete =
  measurement =>
  (_dispatch, _getState, { database }) =>
    insertMeasurements(database, [measurement]);

const REVERT_THUNKS = { insert: revertInsert, delete: revertDelete };

export const undoLastWrite = () => async (dispatch, getState) => {
  const offer = selectUndoOffer(getState());
  dispatch(clearUndo());
  // Timers pause in the background, so the clock decides expiry.
  if (offer === null || Date.now() > offer.expiresAt) {
    return;
  }

  try {
    await dispatch(REVERT_THUNKS[offer.operation](offer.measurement));
    dispatch(invalidateTags([TAGS.MEASUREMENTS]));
  } catch {
    dispatch(offerUndo(offer));
    dispatch(showWriteFailure());
  }
};
