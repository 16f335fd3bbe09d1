import { createDatabaseOpener } from './database/createDatabaseOpener';
import { createBleDeviceLink } from './deviceLink/createBleDeviceLink';
import { createLocaleReader } from './locale/createLocaleReader';
import { createSystem } from './system/createSystem';

/** Builds App's `services` from the native libraries that index.js imports. */
export const createPhoneServices = libraries => ({
  deviceLink: createBleDeviceLink({
    createManager: libraries.createBleManager,
    permissionsAndroid: libraries.permissionsAndroid,
    platform: libraries.platform,
  }),
  openDatabase: createDatabaseOpener(libraries),
  readLocale: createLocaleReader(libraries.localize),
  system: createSystem(libraries),
});
