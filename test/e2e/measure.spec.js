import {
  createHousehold,
  createReadings,
  MINA,
  repeatValue,
  STEADY_READINGS,
  THEO,
} from '../support/fixtures';
import { expect, test } from './appTest';
import { trackRenders } from './trackRenders';

const getRecords = async app => (await app.dump()).measurements;

test('a first launch leads to a height that survives a reload', async ({
  app,
}) => {
  for (const name of ['Next', 'Next', 'Start', /Hall sensor/]) {
    await app.pressControl(name);
  }
  await app.typeText('Mount height', '220');
  await app.pressControl('Save');
  await app.pressControl('Add family member');
  await app.typeText('Name', 'Mina');
  for (const name of ['Save', 'Measure', 'Start', 'Undo']) {
    await app.pressControl(name);
  }
  await expect.poll(() => getRecords(app)).toEqual([]);

  await app.pressControl('Start');
  await expect(app.getText('Saved')).toBeVisible();
  await app.page.reload();
  await expect(app.getControl(/^Mina/)).toContainText('119.8 cm');
});

test('acceptance 1: a new profile is listed without measurements', async ({
  app,
}) => {
  await app.pressControl('Skip');
  await app.pressControl('Add family member');
  await app.typeText('Name', 'Mina');
  const birthYear = String(new Date().getFullYear());
  for (const name of [/^Birth date/, birthYear, '1', 'Save']) {
    await app.pressControl(name);
  }

  await expect(app.getControl(/^Mina/)).toContainText('No measurements yet');
  const [{ birthDate }] = (await app.dump()).profiles;
  expect(birthDate).toMatch(new RegExp(`^${birthYear}-\\d\\d-01$`));
});

test('acceptance 2: five steady readings save 119.8 cm', async ({ app }) => {
  await app.seed(createHousehold());
  await app.callPreview('device.script', STEADY_READINGS, 50);
  await app.pressControl('Measure');
  await app.pressControl('Start');

  await expect(app.getText('Saved')).toBeVisible();
  await expect(app.getText('119.8 cm')).toBeVisible();
  expect(await getRecords(app)).toMatchObject([{ heightCm: 119.8 }]);
});

test('acceptance 3: 20 s without a target saves nothing', async ({ app }) => {
  await app.seed(createHousehold());
  const readings = createReadings(repeatValue('no_target', 40));
  await app.callPreview('device.script', readings, 500);
  await app.pressControl('Measure');
  await app.pressControl('Start');

  await expect(
    app.getText("Couldn't get a steady reading — stand still under the sensor"),
  ).toBeVisible({ timeout: 30000 });
  expect(await getRecords(app)).toEqual([]);
});

test('acceptance 5: a manual height of 260 is blocked', async ({ app }) => {
  await app.seed(createHousehold());
  await app.pressControl('Measure');
  await app.pressControl('Enter manually');
  await app.typeText('Height', '260');
  await app.pressControl('Save');

  await expect(
    app.getText('Enter a height between 30 cm and 250 cm.'),
  ).toBeVisible();
  expect(await getRecords(app)).toEqual([]);
});

test('a height takes three taps from Home, and the next sibling two', async ({
  app,
}) => {
  await app.seed(createHousehold({ profiles: [MINA, THEO] }));
  await app.callPreview('device.script', STEADY_READINGS, 50);
  for (const name of ['Measure', 'Mina', 'Start', 'Next: Theo', 'Start']) {
    await app.pressControl(name);
  }

  await expect
    .poll(() => getRecords(app))
    .toMatchObject([{ profileId: MINA.id }, { profileId: THEO.id }]);
});

test('a live reading re-renders only the readout', async ({ app }) => {
  await app.page.addInitScript(trackRenders, 'LiveReadout');
  await app.loadPage();
  await app.seed(createHousehold());
  await app.callPreview('device.script', []);
  await app.pressControl('Measure');
  await app.pressControl('Start');
  await app.page.mouse.move(0, 0);
  await expect(app.getText(/1\d s left/)).toBeVisible();

  await app.page.evaluate(() => window.renderedOutside.clear());
  await app.callPreview('device.emitReading', STEADY_READINGS[0]);
  await expect(app.getText('120.0 cm')).toBeVisible();
  const getRenderedOutside = () =>
    app.page.evaluate(() => [...window.renderedOutside]);
  expect(await getRenderedOutside()).toEqual([]);

  // Confirms that the tracker detects renders.
  await app.pressControl('Cancel');
  expect(await getRenderedOutside()).toContain('MeasureActions');
});

test('Calibrate finds the mount height on first pairing', async ({ app }) => {
  for (const name of ['Skip', /^Wall device/, /Hall sensor/, 'Calibrate']) {
    await app.pressControl(name);
  }
  await expect(app.getControl('Mount height', 'textbox')).toHaveValue('220.0');
});
