import {
  countMeasurements,
  deleteMeasurement,
  findMeasurement,
  updateMeasurement,
} from '../../database/measurements';
import { invalidateTags, TAGS } from '../api';
import { clearUndo, offerUndo, selectUndoOffer } from '../undo/undoSlice';

/** Sets `editedAt` only if a field in `values` differs from the stored one. */
export const editRecord =
  (id, values) =>
  async (dispatch, getState, { database }) => {
    const stored = await findMeasurement(database, id);
    if (Object.keys(values).every(field => values[field] === stored[field])) {
      return;
    }
    await updateMeasurement(database, id, { ...values, editedAt: Date.now() });
    if (selectUndoOffer(getState())?.measurement.id === id) {
      dispatch(clearUndo());
    }
    dispatch(invalidateTags([TAGS.MEASUREMENTS]));
  };

export const removeRecord =
  id =>
  async (dispatch, _getState, { database }) => {
    const measurement = await findMeasurement(database, id);
    // Null on the second tap of a double tap.
    if (measurement !== null) {
      await deleteMeasurement(database, id);
      dispatch(offerUndo({ operation: 'delete', measurement }));
      dispatch(invalidateTags([TAGS.MEASUREMENTS]));
    }
  };

export const countRecords =
  profileId =>
  (_dispatch, _getState, { database }) =>
    countMeasurements(database, profileId);
