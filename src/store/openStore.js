import { configureStore } from '@reduxjs/toolkit';
import { findPairedDevice } from '../database/devices';
import { prepareDatabase } from '../database/prepareDatabase';
import { readSettings } from '../database/settings';
import { createTaskQueue } from '../utils/createTaskQueue';
import { api, PRELOADED_ENDPOINTS } from './api';
import { importSlice } from './data/importSlice';
import { deviceSlice, setPairedDevice } from './device/deviceSlice';
import { measureSlice } from './measure/measureSlice';
import { noticeSlice } from './notice/noticeSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { createRunController } from './run/createRunController';
import { runSlice } from './run/runSlice';
import { setSettings, settingsSlice } from './settings/settingsSlice';
import { refreshSystemLocale } from './settings/settingsThunks';
import { undoSlice } from './undo/undoSlice';

const SLICES = [
  api,
  deviceSlice,
  importSlice,
  measureSlice,
  noticeSlice,
  remindersSlice,
  runSlice,
  settingsSlice,
  undoSlice,
];

const createStore = extraArgument =>
  configureStore({
    reducer: Object.fromEntries(
      SLICES.map(slice => [slice.reducerPath, slice.reducer]),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would walk every cached record on every live reading.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default defers query results to the next animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

/** Opens and migrates the database, and returns a store loaded from it. */
export const openStore = async (services, i18n) => {
  const database = await services.openDatabase();
  await prepareDatabase(database);

  const store = createStore({
    ...services,
    database,
    i18n,
    enqueueNotificationSync: createTaskQueue(),
    runController: createRunController(services.deviceLink),
  });
  store.dispatch(setSettings(await readSettings(database)));
  store.dispatch(setPairedDevice(await findPairedDevice(database)));
  store.dispatch(refreshSystemLocale());
  await Promise.all(
    PRELOADED_ENDPOINTS.map(endpoint =>
      store.dispatch(endpoint.initiate()).unwrap(),
    ),
  );
  return store;
};
