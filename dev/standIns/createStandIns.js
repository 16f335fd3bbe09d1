import { createDatabaseOpener } from '../../src/services/database/createDatabaseOpener';
import { createFakeDeviceLink } from './createFakeDeviceLink';
import { createFakeFiles } from './createFakeFiles';
import { createFakeScheduler } from './createFakeScheduler';
import { createFakeSystem } from './createFakeSystem';
import { createSqlJsConnection } from './createSqlJsConnection';
import { readStoredData, writeStoredData } from './storedData';

/** Builds App's `services` for the preview and tests, and their `controls`. */
export const createStandIns = (SQL, options = {}) => {
  const sqlite = createSqlJsConnection(SQL, options);
  const device = createFakeDeviceLink(options);
  const files = createFakeFiles(options);
  const reminders = createFakeScheduler();
  const system = createFakeSystem(options);

  const openDatabase = createDatabaseOpener({
    sqlite: { open: () => sqlite.connection },
    fs: { mkdir: async () => {} },
  });

  const seedData = async data => {
    await device.deviceLink.disconnect();
    await sqlite.controls.replaceFile();
    const paired = await writeStoredData(await openDatabase(), data);
    if (paired) {
      const { id, name, mountHeightCm } = paired;
      device.controls.addNearbyDevice({ id, name, rssi: -52 });
      device.controls.setMountHeight(mountHeightCm);
    }
  };

  return {
    services: {
      crashReporter: { reportError: () => {} },
      deviceLink: device.deviceLink,
      files: files.files,
      openDatabase,
      readLocale: system.readLocale,
      reminderScheduler: reminders.scheduler,
      system: system.system,
    },
    controls: {
      seed: seedData,
      dump: async () => readStoredData(await openDatabase()),
      database: sqlite.controls,
      device: device.controls,
      files: files.controls,
      reminders: reminders.controls,
      system: system.controls,
    },
  };
};
