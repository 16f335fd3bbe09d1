import { listProfiles } from '../../database/profiles';
import { listReminders, updateReminder } from '../../database/reminders';
import { showNotice } from '../notice/noticeSlice';
import { setSyncStatus } from './remindersSlice';

const getNotificationId = (reminder, weekday) => `${reminder.id}:${weekday}`;

const listExpectedNotifications = (reminders, profiles, t) =>
  reminders
    .filter(({ enabled }) => enabled)
    .flatMap(reminder => {
      const { profileId, time, weekdays } = reminder;
      const profile = profiles.find(({ id }) => id === profileId);
      return weekdays.map(weekday => ({
        id: getNotificationId(reminder, weekday),
        weekday,
        time,
        profileId,
        title: profile
          ? t('notification.titleForPerson', { name: profile.name })
          : t('notification.titleForAnyone'),
        body: t('notification.body'),
      }));
    });

const isUpToDate = (scheduled, expected) =>
  !scheduled.hasDrifted &&
  Object.keys(expected).every(field => scheduled[field] === expected[field]);

const reconcileNotifications = async (reminders, services) => {
  const { database, i18n, reminderScheduler: scheduler } = services;
  const isGranted = (await scheduler.getPermission()) === 'granted';
  const expected = isGranted
    ? listExpectedNotifications(reminders, await listProfiles(database), i18n.t)
    : [];
  const recordedIds = reminders.flatMap(({ scheduledIds }) => scheduledIds);

  const keptIds = [];
  for (const scheduled of await scheduler.listScheduled()) {
    if (
      recordedIds.includes(scheduled.id) &&
      expected.some(notification => isUpToDate(scheduled, notification))
    ) {
      keptIds.push(scheduled.id);
    } else {
      await scheduler.cancel(scheduled.id);
    }
  }
  for (const notification of expected) {
    if (!keptIds.includes(notification.id)) {
      await scheduler.scheduleWeekly(notification, i18n.t('reminders.title'));
    }
  }
  return isGranted ? 'synced' : 'denied';
};

const recordScheduledIds = async (
  reminders,
  { database, reminderScheduler },
) => {
  const actualIds = (await reminderScheduler.listScheduled()).map(
    ({ id }) => id,
  );
  for (const reminder of reminders) {
    const scheduledIds = reminder.weekdays
      .map(weekday => getNotificationId(reminder, weekday))
      .filter(id => actualIds.includes(id));
    if (scheduledIds.join() !== reminder.scheduledIds.join()) {
      await updateReminder(database, reminder.id, { scheduledIds });
    }
  }
};

const runSync = async services => {
  const reminders = await listReminders(services.database);
  try {
    return await reconcileNotifications(reminders, services);
  } finally {
    await recordScheduledIds(reminders, services);
  }
};

/**
 * Makes the system's notifications match the database. Idempotent, so the next
 * call repairs an interrupted one; concurrent calls run in turn. Never rejects.
 */
export const syncNotifications = () => (dispatch, _getState, services) =>
  services.enqueueNotificationSync(async () => {
    try {
      dispatch(setSyncStatus(await runSync(services)));
    } catch {
      dispatch(setSyncStatus('failed'));
      dispatch(showNotice({ key: 'notice.syncFailed', isError: true }));
    }
  });
