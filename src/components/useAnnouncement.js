import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { announceMessage } from '../store/systemThunks';

/** Speaks `message` when it appears or changes; iOS has no live regions. */
export const useAnnouncement = message => {
  const dispatch = useDispatch();
  useEffect(() => {
    if (message) {
      dispatch(announceMessage(message));
    }
  }, [dispatch, message]);
};
