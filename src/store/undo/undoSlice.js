import { createSlice } from '@reduxjs/toolkit';
import { UNDO_TIMEOUT_MS } from '../../constants/limits';

/** The last undoable write: { operation, measurement, expiresAt }. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: null,
  reducers: {
    offerUndo: {
      prepare: offer => ({
        payload: { ...offer, expiresAt: Date.now() + UNDO_TIMEOUT_MS },
      }),
      reducer: (_state, { payload: offer }) => offer,
    },
    clearUndo: () => null,
  },
});

export const { clearUndo, offerUndo } = undoSlice.actions;

export const selectUndoOffer = state => state.undo;
