import { v4 as createUuid } from 'uuid';
import {
  deleteReminder,
  insertReminders,
  updateReminder,
} from '../../database/reminders';
import { invalidateTags, TAGS } from '../api';
import { selectHasPendingResult } from '../measure/measureSlice';
import { selectIsRunActive } from '../run/runSlice';
import { syncNotifications } from './syncNotifications';

const requestPermissionAndSync =
  () =>
  async (dispatch, _getState, { reminderScheduler }) => {
    // If the prompt fails, the sync reports the permission as denied.
    await reminderScheduler.requestPermission().catch(() => {});
    await dispatch(syncNotifications());
  };

/** Creates the reminder if it has no `id`. Resolves before it is scheduled. */
export const saveReminder =
  reminder =>
  async (dispatch, _getState, { database }) => {
    // With no recorded ids, the sync cancels and reschedules every weekday.
    const row = {
      ...reminder,
      weekdays: [...reminder.weekdays].sort((a, b) => a - b),
      scheduledIds: [],
    };
    if (reminder.id === undefined) {
      await insertReminders(database, [{ ...row, id: createUuid() }]);
    } else {
      await updateReminder(database, reminder.id, row);
    }
    dispatch(invalidateTags([TAGS.REMINDERS]));
    dispatch(
      reminder.enabled ? requestPermissionAndSync() : syncNotifications(),
    );
  };

export const removeReminder =
  id =>
  async (dispatch, _getState, { database }) => {
    await deleteReminder(database, id);
    dispatch(invalidateTags([TAGS.REMINDERS]));
    dispatch(syncNotifications());
  };

/** Ignores a press that would interrupt a run or discard an unsaved height. */
export const subscribeToReminderPresses =
  listener =>
  (_dispatch, getState, { reminderScheduler }) =>
    reminderScheduler.onPress(profileId => {
      if (
        !selectIsRunActive(getState()) &&
        !selectHasPendingResult(getState())
      ) {
        listener(profileId);
      }
    });
