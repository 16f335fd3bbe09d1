import { updateSettings } from '../../database/settings';
import { syncNotifications } from '../reminders/syncNotifications';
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

/** Applies settings that are already stored. */
export const applySettings = settings => dispatch => {
  dispatch(setSettings(settings));
  dispatch(applyLanguage());
};

export const saveSettings =
  changes =>
  async (dispatch, _getState, { database }) => {
    await updateSettings(database, changes);
    dispatch(applySettings(changes));
  };

export const saveLanguage = language => async dispatch => {
  await dispatch(saveSettings({ language }));
  dispatch(syncNotifications());
};
