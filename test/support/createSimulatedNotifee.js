import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

const WEEK_MS = 168 * 3600000;
const INEXACT_ALARM_TYPES = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

/**
 * Notifee as it behaves on Android without the exact-alarm permission. Arguments
 * pass through the library's own validators.
 */
export const createSimulatedNotifee = () => {
  const channelIds = new Set();
  const entries = new Map();
  const handlers = {};
  let authorizationStatus = AuthorizationStatus.AUTHORIZED;
  let isChannelBlocked = false;
  let initialNotification = null;

  const cancelEntry = async id => {
    entries.delete(id);
  };

  const notifee = {
    getNotificationSettings: async () => ({ authorizationStatus }),
    requestPermission: async () => ({ authorizationStatus }),
    isChannelBlocked: async () => isChannelBlocked,
    createChannel: async channel => {
      channelIds.add(validateAndroidChannel(channel).id);
    },
    createTriggerNotification: async (notification, trigger) => {
      entries.set(notification.id, {
        notification: validateNotification(notification),
        trigger: validateTrigger(trigger),
      });
    },
    getTriggerNotifications: async () => [...entries.values()],
    cancelNotification: cancelEntry,
    cancelTriggerNotification: cancelEntry,
    getInitialNotification: async () => initialNotification,
    onForegroundEvent: handler => {
      handlers.foreground = handler;
    },
    onBackgroundEvent: handler => {
      handlers.background = handler;
    },
  };

  /** Returns null for a notification that the system would never show. */
  const getNextFireTime = id => {
    const { notification, trigger } = entries.get(id);
    if (
      !channelIds.has(notification.android.channelId) ||
      !INEXACT_ALARM_TYPES.includes(trigger.alarmManager?.type) ||
      trigger.repeatFrequency !== RepeatFrequency.WEEKLY
    ) {
      return null;
    }
    const weekCount = Math.ceil((Date.now() - trigger.timestamp) / WEEK_MS);
    return trigger.timestamp + Math.max(0, weekCount) * WEEK_MS;
  };

  /** @param {'foreground' | 'background' | 'closed'} appState */
  const pressNotification = (id, appState = 'foreground') => {
    const { notification } = entries.get(id);
    if (notification.android.pressAction?.id === 'default') {
      initialNotification = { notification };
      handlers[appState]?.({ type: EventType.PRESS, detail: { notification } });
    }
  };

  return {
    notifeeModule: {
      default: notifee,
      AlarmType,
      AndroidImportance,
      AuthorizationStatus,
      EventType,
      RepeatFrequency,
      TriggerType,
    },
    controls: {
      getNextFireTime,
      getNotification: id => entries.get(id).notification,
      tap: pressNotification,
      setPermission: state => {
        authorizationStatus =
          state === 'granted'
            ? AuthorizationStatus.AUTHORIZED
            : AuthorizationStatus.DENIED;
      },
      blockChannel: () => {
        isChannelBlocked = true;
      },
    },
  };
};
