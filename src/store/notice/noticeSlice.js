import { createSlice } from '@reduxjs/toolkit';

/** The transient message on top of every screen: { key, values?, isError? }. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    showNotice: (_state, { payload: notice }) => notice,
    showWriteFailure: () => ({ key: 'notice.writeFailed', isError: true }),
    dismissNotice: () => null,
  },
});

export const { dismissNotice, showNotice, showWriteFailure } =
  noticeSlice.actions;

export const selectNotice = state => state.notice;
