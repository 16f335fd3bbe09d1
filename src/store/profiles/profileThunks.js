import { v4 as createUuid } from 'uuid';
import {
  deleteProfile,
  insertProfiles,
  updateProfile,
} from '../../database/profiles';
import { normalizeName } from '../../rules/profile';
import { invalidateTags, TAGS } from '../api';
import { syncNotifications } from '../reminders/syncNotifications';
import { clearUndo } from '../undo/undoSlice';

/** Updates the profile `id`, or creates one when `id` is undefined. */
export const saveProfile =
  (id, values) =>
  async (dispatch, _getState, { database }) => {
    const now = Date.now();
    const fields = {
      ...values,
      name: normalizeName(values.name),
      updatedAt: now,
    };
    if (id === undefined) {
      await insertProfiles(database, [
        { ...fields, id: createUuid(), createdAt: now },
      ]);
    } else {
      await updateProfile(database, id, fields);
    }
    dispatch(invalidateTags([TAGS.PROFILES]));
    dispatch(syncNotifications());
  };

export const removeProfile =
  id =>
  async (dispatch, _getState, { database }) => {
    await deleteProfile(database, id);
    dispatch(clearUndo());
    dispatch(invalidateTags(Object.values(TAGS)));
    dispatch(syncNotifications());
  };
