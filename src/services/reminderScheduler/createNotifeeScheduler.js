import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { PALETTES } from '../../constants/palette';
import { getNextOccurrence } from '../../rules/reminders';
import { createNotifeePressSource } from './createNotifeePressSource';

const CHANNEL_ID = 'reminders';
// Android may deliver an inexact alarm up to an hour late.
const DELIVERY_WINDOW_MS = millisecondsInHour;
// Notifee rejects a timestamp that has passed by the time it validates it.
const MIN_LEAD_TIME_MS = 1000;

const escapeHtml = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

// Android repeats every 168 hours, so daylight saving or travel shifts the hour.
const hasTriggerDrifted = (timestamp, schedule, now) => {
  const mayBeUndelivered =
    timestamp <= now &&
    (now - timestamp) % millisecondsInWeek < DELIVERY_WINDOW_MS;
  const offsetMs =
    (getNextOccurrence(schedule, now) - timestamp) % millisecondsInWeek;
  return offsetMs !== 0 && !mayBeUndelivered;
};

const decodeScheduled = ({ notification: { id, data }, trigger }) => {
  const schedule = { weekday: Number(data.weekday), time: data.time };
  return {
    id,
    ...schedule,
    profileId: data.profileId ?? null,
    title: data.title,
    body: data.body,
    hasDrifted: hasTriggerDrifted(trigger.timestamp, schedule, Date.now()),
  };
};

/**
 * @param notifeeModule The exports of @notifee/react-native.
 * @returns {import('./ReminderScheduler').ReminderScheduler}
 */
export const createNotifeeScheduler = ({ notifeeModule, platform }) => {
  const { AlarmType, AndroidImportance, AuthorizationStatus } = notifeeModule;
  const { default: notifee, RepeatFrequency, TriggerType } = notifeeModule;

  // Notifee renders text as HTML on Android only.
  const encodeText = text =>
    platform.OS === 'android' ? escapeHtml(text) : text;

  const encodeNotification = ({
    id,
    weekday,
    time,
    profileId,
    title,
    body,
  }) => ({
    id,
    title: encodeText(title),
    body: encodeText(body),
    // `data` rejects null values.
    data: {
      weekday: String(weekday),
      time,
      title,
      body,
      ...(profileId === null ? {} : { profileId }),
    },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: PALETTES.light.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });

  const encodeTrigger = schedule => ({
    type: TriggerType.TIMESTAMP,
    timestamp: getNextOccurrence(schedule, Date.now() + MIN_LEAD_TIME_MS),
    repeatFrequency: RepeatFrequency.WEEKLY,
    // An exact alarm without its permission silently schedules nothing.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });

  const getPermission = async () => {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID))
      ? 'granted'
      : 'denied';
  };

  const scheduleWeekly = async (notification, channelName) => {
    if ((await getPermission()) === 'denied') {
      return 'denied';
    }
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.createTriggerNotification(
      encodeNotification(notification),
      encodeTrigger(notification),
    );
    return 'scheduled';
  };

  return {
    getPermission,
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    scheduleWeekly,
    listScheduled: async () =>
      (await notifee.getTriggerNotifications()).map(decodeScheduled),
    cancel: id => notifee.cancelNotification(id),
    onPress: createNotifeePressSource(notifeeModule),
  };
};
