import { useStore } from 'react-redux';
import { MAX_NOTIFICATION_COUNT } from '../../constants/limits';
import { exceedsNotificationLimit } from '../../rules/reminders';
import { selectReminders } from '../../store/api';
import { useWriteDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice/noticeSlice';
import { saveReminder } from '../../store/reminders/reminderThunks';

/** Returns a function that saves a reminder and resolves to whether it did. */
export const useSaveReminder = () => {
  const store = useStore();
  const dispatchWrite = useWriteDispatch();

  return async reminder => {
    if (exceedsNotificationLimit(selectReminders(store.getState()), reminder)) {
      store.dispatch(
        showNotice({
          key: 'notice.tooManyNotifications',
          values: { max: MAX_NOTIFICATION_COUNT },
          isError: true,
        }),
      );
      return false;
    }
    return dispatchWrite(saveReminder(reminder));
  };
};
