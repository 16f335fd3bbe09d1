import { createSlice } from '@reduxjs/toolkit';
import { resolveLanguage } from '../../localization/languages';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { stored: {}, systemLocale: null },
  reducers: {
    setSettings: (state, { payload: changes }) => {
      Object.assign(state.stored, changes);
    },
    setSystemLocale: (state, { payload: systemLocale }) => {
      state.systemLocale = systemLocale;
    },
  },
  selectors: {
    selectSettings: state => state.stored,
    selectUnit: state => state.stored.unit,
    selectSystemLocale: state => state.systemLocale,
    selectLanguage: state =>
      resolveLanguage([
        state.stored.language,
        ...state.systemLocale.languageCodes,
      ]),
  },
});

export const { setSettings, setSystemLocale } = settingsSlice.actions;

export const {
  selectLanguage,
  selectSettings,
  selectSystemLocale,
  selectUnit,
} = settingsSlice.selectors;
