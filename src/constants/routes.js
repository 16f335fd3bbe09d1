export const ROUTES = {
  WELCOME: 'Welcome',
  DEVICE_SETUP: 'DeviceSetup',
  HOME: 'Home',
  PROFILE_EDIT: 'ProfileEdit',
  MEASURE: 'Measure',
  MANUAL_ENTRY: 'ManualEntry',
};
