import { createCrashReporter } from './crashReporter/createCrashReporter';
import { createDatabaseOpener } from './database/createDatabaseOpener';
import { createBleDeviceLink } from './deviceLink/createBleDeviceLink';
import { createFiles } from './files/createFiles';
import { createLocaleReader } from './locale/createLocaleReader';
import { createNotifeeScheduler } from './reminderScheduler/createNotifeeScheduler';
import { createSystem } from './system/createSystem';

/** Builds App's `services` from the native libraries that index.js imports. */
export const createPhoneServices = libraries => ({
  crashReporter: createCrashReporter(libraries),
  deviceLink: createBleDeviceLink({
    createManager: libraries.createBleManager,
    permissionsAndroid: libraries.permissionsAndroid,
    platform: libraries.platform,
  }),
  files: createFiles(libraries),
  openDatabase: createDatabaseOpener(libraries),
  readLocale: createLocaleReader(libraries.localize),
  reminderScheduler: createNotifeeScheduler(libraries),
  system: createSystem(libraries),
});
