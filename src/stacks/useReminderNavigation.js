import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { subscribeToReminderPresses } from '../store/reminders/reminderThunks';

/** Opens Measure on a notification press, once navigation is ready. */
export const useReminderNavigation = (navigationRef, isReady) => {
  const dispatch = useDispatch();

  useEffect(() => {
    // `pop` reuses a Measure screen that is already in the stack.
    const openMeasure = profileId =>
      navigationRef.navigate(ROUTES.MEASURE, { profileId }, { pop: true });
    return isReady
      ? dispatch(subscribeToReminderPresses(openMeasure))
      : undefined;
  }, [dispatch, isReady, navigationRef]);
};
