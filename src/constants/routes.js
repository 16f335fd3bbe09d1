export const ROUTES = {
  WELCOME: 'Welcome',
  DEVICE_SETUP: 'DeviceSetup',
  HOME: 'Home',
  PROFILE_EDIT: 'ProfileEdit',
  PROFILE_DETAIL: 'ProfileDetail',
  RECORD_EDIT: 'RecordEdit',
  FAMILY: 'Family',
  REMINDERS: 'Reminders',
  REMINDER_EDIT: 'ReminderEdit',
  MEASURE: 'Measure',
  MANUAL_ENTRY: 'ManualEntry',
};
