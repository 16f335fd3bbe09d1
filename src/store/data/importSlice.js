import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  file: null,
  answers: {},
  /** Null while reading; then { refusal }, { question } or { plan, problems }. */
  review: null,
};

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    setImportFile: (_state, { payload: file }) => ({ ...initialState, file }),
    setImportAnswer: (state, { payload: { question, value } }) => {
      state.answers[question.id ?? question.type] = value;
      state.review = null;
    },
    setImportReview: (state, { payload: review }) => {
      // Frozen, so that Immer does not walk every planned record.
      state.review = Object.freeze(review);
    },
  },
  selectors: {
    selectImport: state => state,
  },
});

export const { setImportAnswer, setImportFile, setImportReview } =
  importSlice.actions;

export const { selectImport } = importSlice.selectors;
