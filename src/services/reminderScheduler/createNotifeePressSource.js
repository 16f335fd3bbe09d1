import { createPressQueue } from './createPressQueue';

// One press can arrive as an event and as the initial notification. Ids recur
// weekly, so only a repeat within seconds is a duplicate.
const DUPLICATE_WINDOW_MS = 5000;

/** Starts listening at once, as Notifee requires. Returns `onPress`. */
export const createNotifeePressSource = ({ default: notifee, EventType }) => {
  const queue = createPressQueue();
  let lastPress = { id: null, pressedAt: 0 };
  let hasReadInitialNotification = false;

  const handlePress = ({ id, data }) => {
    const isDuplicate =
      id === lastPress.id &&
      Date.now() - lastPress.pressedAt < DUPLICATE_WINDOW_MS;
    if (!isDuplicate) {
      lastPress = { id, pressedAt: Date.now() };
      queue.push(data.profileId ?? null);
    }
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  // Read once, because Android returns it again on later calls, and only with
  // the UI up, because Android takes it from the current activity.
  const readInitialNotification = async () => {
    hasReadInitialNotification = true;
    const initial = await notifee.getInitialNotification();
    if (initial) {
      handlePress(initial.notification);
    }
  };

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    if (!hasReadInitialNotification) {
      readInitialNotification();
    }
    return queue.subscribe(listener);
  };
};
