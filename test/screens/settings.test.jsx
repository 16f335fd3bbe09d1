import { screen } from '@testing-library/react-native';
import { createSampleFamily } from '../../dev/sampleData/createSampleFamily';
import de from '../../src/localization/de.json';
import { createTestStandIns } from '../support/createTestStandIns';
import { createHousehold, createRecord, REMINDER } from '../support/fixtures';
import {
  expectText,
  launchApp,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

const HOUSEHOLD = createHousehold({
  measurements: [createRecord(119.8, '2027-01-04T09:00:00Z')],
  reminders: [REMINDER],
});

let controls;

const openSettings = async (data = HOUSEHOLD) => {
  controls = await renderApp(data);
  await pressControl('Settings');
};

describe('the language', () => {
  it('applies at once', async () => {
    await openSettings();
    await pressControl(/^Language/);
    await pressControl('Deutsch', 'radio');
    expectText(de.language.title);
  });

  it('rewrites the scheduled notifications', async () => {
    await openSettings();
    await pressControl(/^Language/);
    await pressControl('Deutsch', 'radio');
    expect(controls.reminders.scheduled()).toMatchObject(
      Array(2).fill({ body: de.notification.body }),
    );
  });
});

describe('forgetting the device', () => {
  it('disconnects it and keeps the records', async () => {
    await openSettings();
    await pressControl('Forget device');
    await pressControl('Forget');
    expect(controls.device.getState().connectedId).toBeNull();
    expect(await controls.dump()).toMatchObject({
      device: null,
      measurements: [{ heightCm: 119.8 }],
    });
  });
});

describe('export', () => {
  it('shares a file named with its date and shows that date', async () => {
    await openSettings();
    await pressControl(/^Export CSV/);
    expect(controls.files.shared()[0].name).toBe('tallsprig-2027-01-07.csv');
    expectText('Last export: Today');
  });

  it('uses ISO dates and centimetres on a German phone set to ft/in', async () => {
    const standIns = await createTestStandIns({
      ...HOUSEHOLD,
      settings: { onboardingDone: true, unit: 'ftin' },
    });
    standIns.controls.system.setLocale({ languageCodes: ['de'] });
    await launchApp(standIns.services);
    await pressControl(de.tab.settings);
    await pressControl(de.settings.export);
    expect(standIns.controls.files.shared()[0].text).toContain(
      'Mina,2027-01-04,09:00:00,119.8,',
    );
  });

  it('is no error and no backup when the sheet is cancelled', async () => {
    await openSettings();
    controls.files.setShareOutcome('cancelled');
    await pressControl(/^Export CSV/);
    expectText('Not exported yet');
    expect(controls.system.getState().announcements).toEqual([]);
  });

  it('reports a failed write', async () => {
    await openSettings();
    controls.files.setShareOutcome('failed');
    await pressControl(/^Export CSV/);
    expectText(/export file couldn't be written/);
  });

  it('is removed from the cache at the next launch', async () => {
    const standIns = await createTestStandIns(HOUSEHOLD);
    await standIns.services.files.shareCsv('old.csv', 'text');
    await launchApp(standIns.services);
    expect(standIns.controls.files.listCached()).toEqual([]);
  });
});

describe('Erase all data', () => {
  beforeEach(async () => {
    await openSettings(createSampleFamily({ recordCount: 400 }));
    await pressControl('Erase all data');
  });

  it('counts what will go', () => {
    expectText(/^4 people, 400 measurements, 3 reminders/);
  });

  it('leaves no rows and shows Welcome', async () => {
    await pressControl('Erase everything');
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    const emptyStandIns = await createTestStandIns({});
    expect(await controls.dump()).toEqual(await emptyStandIns.controls.dump());
  });

  it('leaves no name in the database file', async () => {
    const readFile = () =>
      Buffer.from(controls.database.exportBytes()).toString('latin1');
    expect(readFile()).toMatch(/Mina/);
    await pressControl('Erase everything');
    expect(readFile()).not.toMatch(/mina|theo|juno|hall/i);
  });

  it('leaves no notification, cached export or connection', async () => {
    await pressControl('Export first');
    await pressControl('Erase everything');
    expect(controls.reminders.scheduled()).toEqual([]);
    expect(controls.files.listCached()).toEqual([]);
    expect(controls.device.getState().connectedId).toBeNull();
  });
});
