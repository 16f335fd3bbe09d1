import { createSlice } from '@reduxjs/toolkit';
import { markConnecting } from '../device/deviceSlice';

const initialState = {
  /** 'idle' | 'connecting' | 'streaming' */
  status: 'idle',
  failureReason: null,
  deadline: null,
  live: { distanceMm: null, stableCount: 0, kind: null },
};

const isActive = state => state.status !== 'idle';

/** The run in progress, for a measurement or a calibration. */
export const runSlice = createSlice({
  name: 'run',
  initialState,
  reducers: {
    markRunConnecting: () => ({ ...initialState, status: 'connecting' }),
    markRunStreaming: (state, { payload: deadline }) => {
      state.status = 'streaming';
      state.deadline = deadline;
    },
    setLiveReading: (state, { payload: live }) => {
      state.live = live;
    },
    markRunFailed: (_state, { payload: failureReason }) => ({
      ...initialState,
      failureReason,
    }),
    resetRun: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(markConnecting, state => {
      state.failureReason = null;
    }),
  selectors: {
    selectIsRunActive: isActive,
    selectRunFailure: state => state.failureReason,
    selectRunDeadline: state => state.deadline,
    selectLiveReading: state => state.live,
  },
});

export const {
  markRunConnecting,
  markRunFailed,
  markRunStreaming,
  resetRun,
  setLiveReading,
} = runSlice.actions;

export const {
  selectIsRunActive,
  selectLiveReading,
  selectRunDeadline,
  selectRunFailure,
} = runSlice.selectors;
