import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  /** `syncStatus` is 'synced', 'denied' or 'failed'. */
  initialState: { syncStatus: 'synced' },
  reducers: {
    setSyncStatus: (state, { payload: syncStatus }) => {
      state.syncStatus = syncStatus;
    },
  },
  selectors: { selectSyncStatus: state => state.syncStatus },
});

export const { setSyncStatus } = remindersSlice.actions;

export const { selectSyncStatus } = remindersSlice.selectors;
