import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectProfiles, selectRecentMeasurements } from './api';
import { showWriteFailure } from './notice/noticeSlice';

const NO_MEASUREMENTS = [];

export const useProfiles = () => useSelector(selectProfiles);

export const useProfile = profileId =>
  useProfiles().find(profile => profile.id === profileId) ?? null;

/** Returns the profile's last few measurements, newest first. */
export const useRecentMeasurements = profileId =>
  useSelector(state => selectRecentMeasurements(state)[profileId]) ??
  NO_MEASUREMENTS;

/**
 * Returns a dispatch function for thunks that write to the database. It shows a
 * notice when the thunk rejects, and resolves to whether it succeeded.
 */
export const useWriteDispatch = () => {
  const dispatch = useDispatch();
  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk);
        return true;
      } catch {
        dispatch(showWriteFailure());
        return false;
      }
    },
    [dispatch],
  );
};
