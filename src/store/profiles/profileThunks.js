import { v4 as createUuid } from 'uuid';
import { insertProfiles, updateProfile } from '../../database/profiles';
import { normalizeName } from '../../rules/profile';
import { invalidateTags, TAGS } from '../api';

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
  };
