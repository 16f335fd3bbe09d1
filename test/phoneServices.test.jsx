import * as sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../dev/standIns/createSqlJsConnection';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { createSimulatedBleManager } from './support/createSimulatedBleManager';
import { createSimulatedFs } from './support/createSimulatedFs';
import { createSimulatedNotifee } from './support/createSimulatedNotifee';
import {
  advanceTime,
  expectText,
  launchApp,
  pressControl,
  runAndFlush,
  typeText,
} from './support/renderApp';
import { installFakeTimers } from './support/timers';

installFakeTimers();

let ble;
let libraries;
let notifee;
let storage;

const pressInOrder = async (...names) => {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(100);
  }
};

const setAppState = state =>
  runAndFlush(() =>
    libraries.appState.addEventListener.mock.lastCall[1](state),
  );

beforeEach(async () => {
  const { connection } = createSqlJsConnection(await initSqlJs(), {});
  ble = createSimulatedBleManager({ hasPermission: false });
  notifee = createSimulatedNotifee();
  storage = createSimulatedFs();
  libraries = {
    accessibilityInfo: { announceForAccessibility: jest.fn() },
    appState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
    bootSplash: { hide: jest.fn() },
    createBleManager: ble.dependencies.createManager,
    fs: storage.fs,
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    linking: { openSettings: jest.fn() },
    localize: {
      getLocales: () => [{ languageCode: 'en' }],
      getCountry: () => 'US',
      uses24HourClock: () => false,
    },
    notifeeModule: notifee.notifeeModule,
    permissionsAndroid: ble.dependencies.permissionsAndroid,
    platform: ble.dependencies.platform,
    sentry,
    share: storage.share,
    sqlite: { open: () => connection },
    vibration: { vibrate: jest.fn() },
  };
  await launchApp(createPhoneServices(libraries));
});

describe('the app on its phone services, at first launch', () => {
  it('hides the splash screen', () => {
    expect(libraries.bootSplash.hide).toHaveBeenCalledTimes(1);
  });

  it('does not start Bluetooth, which would prompt on iOS', () => {
    expect(ble.controls.getState().managerCount).toBe(0);
  });
});

describe('the app on its phone services, once set up', () => {
  beforeEach(async () => {
    await pressInOrder('Skip', /^Wall device/, /Hall sensor/);
    await typeText('Mount height', '220');
    await pressInOrder('Save', 'Add person');
    await typeText('Name', 'Mina');
    await pressInOrder('Save');
  });

  it('takes a height from radio bytes to the exported file', async () => {
    await pressInOrder('Measure', 'Start');
    await advanceTime(6000);
    await pressInOrder('Close', 'Settings', /^Export CSV/);
    expect(storage.controls.getSharedTexts()[0]).toMatch(
      /Mina,.*,119\.8,device/,
    );
  });

  it.each([
    ['background', 'Stand tall first'],
    ['inactive', 'Saved'],
  ])('in app state %s during a run ends on "%s"', async (state, text) => {
    await pressInOrder('Measure', 'Start');
    await setAppState(state);
    await advanceTime(6000);
    expectText(text);
  });

  it('opens Measure from a reminder that it scheduled', async () => {
    await pressInOrder('Reminders', 'Add reminder');
    await pressControl('Sunday', 'checkbox');
    await pressInOrder('Save');
    const [{ notification }] =
      await notifee.notifeeModule.default.getTriggerNotifications();
    await runAndFlush(() => notifee.controls.tap(notification.id));
    expectText('Stand tall first');
  });

  it("starts the week on the region's first day", async () => {
    await pressInOrder('Reminders', 'Add reminder');
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });
});
