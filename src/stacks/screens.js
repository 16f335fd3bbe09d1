import { ROUTES } from '../constants/routes';

// A screen's module, and the libraries behind it, load when it first opens.

export const TAB_SCREENS = {
  [ROUTES.HOME]: () => require('../screens/home/Home'),
  [ROUTES.FAMILY]: () => require('../screens/family/FamilyGraph'),
  [ROUTES.REMINDERS]: () => require('../screens/reminders/Reminders'),
  [ROUTES.SETTINGS]: () => require('../screens/settings/Settings'),
};

export const DARK_SCREENS = {
  [ROUTES.MEASURE]: () => require('../screens/measure/Measure'),
  [ROUTES.MANUAL_ENTRY]: () => require('../screens/measure/ManualEntry'),
};

export const PUSHED_SCREENS = {
  [ROUTES.WELCOME]: () => require('../screens/welcome/Welcome'),
  [ROUTES.DEVICE_SETUP]: () => require('../screens/device/DeviceSetup'),
  [ROUTES.PROFILE_EDIT]: () => require('../screens/profile/ProfileEdit'),
  [ROUTES.PROFILE_DETAIL]: () => require('../screens/profile/ProfileDetail'),
  [ROUTES.RECORD_EDIT]: () => require('../screens/profile/RecordEdit'),
  [ROUTES.GROWTH]: () => require('../screens/profile/Growth'),
  [ROUTES.REMINDER_EDIT]: () => require('../screens/reminders/ReminderEdit'),
  [ROUTES.LANGUAGE]: () => require('../screens/settings/Language'),
  [ROUTES.IMPORT]: () => require('../screens/import/Import'),
};
