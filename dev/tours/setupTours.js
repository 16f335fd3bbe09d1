import { LINK_FAILURE } from '../../src/constants/deviceLink';

const tourFirstLaunch = async app => {
  await app.seed({});
  await app.visit('welcome-1');
  await app.pressKey('welcome.next');
  await app.visit('welcome-2');
  await app.pressKey('welcome.next');
  await app.visit('welcome-3');
  await app.pressKey('welcome.skip');
  await app.visit('home-empty');
  for (const tab of ['family', 'reminders', 'settings']) {
    await app.pressKey(`tab.${tab}`);
    await app.visit(`${tab}-empty`);
  }
  await app.pressKey('action.measure');
  await app.visit('measure-empty');
  await app.pressKey('action.addProfile');
  await app.pressKey('action.save');
  await app.visit('profile-form-error');

  await app.callPreview('database.setReadsFailing', true);
  await app.callPreview('restart');
  await app.visit('recovery');
};

const tourDeviceSetup = async app => {
  await app.seed({ ...app.family, device: null });
  await app.callPreview('device.setFailure', LINK_FAILURE.PERMISSION_DENIED);
  await app.pressText(app.t('device.status.unpaired'));
  await app.visit('device-permission');

  await app.callPreview('device.setFailure', LINK_FAILURE.UNREACHABLE);
  await app.pressKey('action.retry');
  await app.visit('device-scanning');
  await app.callPreview('device.finishScan');
  await app.visit('device-not-found');

  await app.callPreview('device.setFailure', null);
  await app.pressKey('action.retry');
  await app.pressText('Hall sensor');
  await app.callPreview(
    'device.script',
    Array(5).fill({ distanceMm: 1002 }),
    5,
  );
  await app.pressKey('calibration.start');
  await app.visit('device-calibration-refused');
  await app.callPreview(
    'device.script',
    Array(5).fill({ distanceMm: 1700 }),
    5,
  );
  await app.pressKey('action.retry');
  await app.visit('device-low-mount');
  await app.callPreview(
    'device.script',
    Array(5).fill({ distanceMm: 2200 }),
    5,
  );
  await app.pressKey('calibration.start');
  await app.visit('device-calibration-mismatch');
};

const tourReminders = async app => {
  await app.seed(app.family);
  await app.pressKey('tab.reminders');
  await app.visit('reminders');
  await app.callPreview('reminders.setPermission', 'denied');
  await app.callPreview('system.setForeground', true);
  await app.visit('reminders-denied');
  await app.pressKey('reminders.add');
  await app.pressKey('action.save');
  await app.visit('reminder-form-error');
};

const tourSettings = async app => {
  await app.seed(app.family);
  await app.pressKey('tab.settings');
  await app.visit('settings');
  for (const action of ['forget', 'erase']) {
    await app.pressKey(`settings.${action}.action`);
    await app.visit(`settings-${action}`);
    await app.pressKey('action.cancel');
  }
  await app.pressText(app.t('language.title'));
  await app.visit('language');
};

export const SETUP_TOURS = {
  'first launch': tourFirstLaunch,
  'device setup': tourDeviceSetup,
  reminders: tourReminders,
  settings: tourSettings,
};
