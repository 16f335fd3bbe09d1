import { markConnectionLost } from './device/deviceSlice';
import { reconnectPairedDevice } from './device/deviceThunks';
import { syncNotifications } from './reminders/syncNotifications';
import { cancelRun } from './run/runThunks';
import { refreshSystemLocale } from './settings/settingsThunks';

const handleForeground = () => dispatch => {
  dispatch(refreshSystemLocale());
  dispatch(reconnectPairedDevice());
  dispatch(syncNotifications());
};

/** Subscribes the store to system events. Returns a function that unsubscribes. */
export const startLifecycle =
  () =>
  (dispatch, _getState, { deviceLink, files, system }) => {
    const unsubscribers = [
      deviceLink.onDisconnect(reason => dispatch(markConnectionLost(reason))),
      deviceLink.onBluetoothEnabled(() => dispatch(reconnectPairedDevice())),
      system.onForegroundChange(isForeground =>
        dispatch(isForeground ? handleForeground() : cancelRun()),
      ),
    ];
    dispatch(reconnectPairedDevice());
    dispatch(syncNotifications());

    // A cached export that survives this is retried at the next launch.
    files.clearCache().catch(() => {});

    return () => {
      dispatch(cancelRun());
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  };
