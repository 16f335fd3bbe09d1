import { createPressQueue } from '../../src/services/reminderScheduler/createPressQueue';

/** A ReminderScheduler that records its calls. */
export const createFakeScheduler = () => {
  const notifications = new Map();
  const pressQueue = createPressQueue();
  let permission = 'granted';
  let requestCount = 0;
  let remainingSuccessCount = Infinity;

  const scheduleWeekly = async notification => {
    if (permission === 'denied') {
      return 'denied';
    }
    if (remainingSuccessCount === 0) {
      throw new Error(`Failed to schedule notification ${notification.id}`);
    }
    remainingSuccessCount -= 1;
    notifications.set(notification.id, notification);
    return 'scheduled';
  };

  const listNotifications = () => [...notifications.values()];

  return {
    scheduler: {
      getPermission: async () => permission,
      requestPermission: async () => {
        requestCount += 1;
      },
      scheduleWeekly,
      listScheduled: async () =>
        listNotifications().map(entry => ({ ...entry, hasDrifted: false })),
      cancel: async id => {
        notifications.delete(id);
      },
      onPress: pressQueue.subscribe,
    },
    controls: {
      scheduled: listNotifications,
      tap: id => pressQueue.push(notifications.get(id).profileId),
      setPermission: state => {
        permission = state;
      },
      getRequestCount: () => requestCount,
      /** Fails scheduling after `successCount` more calls; Infinity restores it. */
      failAfter: successCount => {
        remainingSuccessCount = successCount;
      },
    },
  };
};
