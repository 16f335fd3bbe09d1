import { updateSettings } from '../../database/settings';
import { selectLanguage, setSettings, setSystemLocale } from './settingsSlice';

const applyLanguage =
  () =>
  (_dispatch, getState, { i18n }) => {
    const language = selectLanguage(getState());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  };

export const refreshSystemLocale =
  () =>
  (dispatch, _getState, { readLocale }) => {
    dispatch(setSystemLocale(readLocale()));
    dispatch(applyLanguage());
  };

export const saveSettings =
  changes =>
  async (dispatch, _getState, { database }) => {
    await updateSettings(database, changes);
    dispatch(setSettings(changes));
  };
