import { compactDatabase, deleteAllRows } from '../../database/eraseDatabase';
import { readSettings } from '../../database/settings';
import { invalidateTags, TAGS } from '../api';
import { setPairedDevice } from '../device/deviceSlice';
import { disconnectDevice } from '../device/deviceThunks';
import { showNotice } from '../notice/noticeSlice';
import { syncNotifications } from '../reminders/syncNotifications';
import { applySettings } from '../settings/settingsThunks';
import { clearUndo } from '../undo/undoSlice';

/** Rejects, with everything intact, only if the rows cannot be deleted. */
export const eraseAllData =
  () =>
  async (dispatch, _getState, { database, files }) => {
    await deleteAllRows(database);
    dispatch(clearUndo());
    dispatch(setPairedDevice(null));
    dispatch(invalidateTags(Object.values(TAGS)));

    // One step's failure must not skip the others.
    const outcomes = await Promise.allSettled([
      readSettings(database).then(settings =>
        dispatch(applySettings(settings)),
      ),
      compactDatabase(database),
      files.clearCache(),
      dispatch(disconnectDevice()),
      dispatch(syncNotifications()),
    ]);
    if (outcomes.some(({ status }) => status === 'rejected')) {
      dispatch(showNotice({ key: 'notice.cleanupFailed', isError: true }));
    }
  };
