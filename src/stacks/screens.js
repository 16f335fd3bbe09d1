import { ROUTES } from '../constants/routes';

// A screen's module, and the libraries behind it, load when it first opens.

export const TAB_SCREENS = {
  [ROUTES.HOME]: () => require('../screens/home/Home'),
};

export const DARK_SCREENS = {
  [ROUTES.MEASURE]: () => require('../screens/measure/Measure'),
  [ROUTES.MANUAL_ENTRY]: () => require('../screens/measure/ManualEntry'),
};

export const PUSHED_SCREENS = {
  [ROUTES.WELCOME]: () => require('../screens/welcome/Welcome'),
  [ROUTES.DEVICE_SETUP]: () => require('../screens/device/DeviceSetup'),
  [ROUTES.PROFILE_EDIT]: () => require('../screens/profile/ProfileEdit'),
};
