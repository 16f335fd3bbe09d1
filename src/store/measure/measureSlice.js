import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  profileId: null,
  /** { status: 'saving' | 'saved' | 'unsaved', measurement, previous } */
  result: null,
  measuredProfileIds: [],
};

const isShown = (state, measurement) =>
  state.result?.measurement.id === measurement.id;

/** One visit to the Measure screen. */
export const measureSlice = createSlice({
  name: 'measure',
  initialState,
  reducers: {
    resetMeasure: () => initialState,
    setMeasureProfile: (state, { payload: profileId }) => {
      state.profileId = profileId;
      state.result = null;
    },
    clearResult: state => {
      state.result = null;
    },
    markSaving: (state, { payload: measurement }) => {
      state.result = { status: 'saving', measurement, previous: null };
    },
    markSaved: (state, { payload: { measurement, previous } }) => {
      if (isShown(state, measurement)) {
        state.result = { status: 'saved', measurement, previous };
        state.measuredProfileIds.push(measurement.profileId);
      }
    },
    markUnsaved: state => {
      state.result.status = 'unsaved';
    },
    markUndone: (state, { payload: measurement }) => {
      if (isShown(state, measurement)) {
        state.result = null;
      }
      state.measuredProfileIds = state.measuredProfileIds.filter(
        id => id !== measurement.profileId,
      );
    },
  },
  selectors: {
    selectMeasureProfileId: state => state.profileId,
    selectMeasuredProfileIds: state => state.measuredProfileIds,
    selectResult: state => state.result,
    selectIsResultShown: isShown,
    selectHasPendingResult: state =>
      state.result !== null && state.result.status !== 'saved',
  },
});

export const {
  clearResult,
  markSaved,
  markSaving,
  markUndone,
  markUnsaved,
  resetMeasure,
  setMeasureProfile,
} = measureSlice.actions;

export const {
  selectHasPendingResult,
  selectIsResultShown,
  selectMeasuredProfileIds,
  selectMeasureProfileId,
  selectResult,
} = measureSlice.selectors;
