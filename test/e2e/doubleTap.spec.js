import { createHousehold, STEADY_READINGS } from '../support/fixtures';
import { expect, test } from './appTest';

const tapCentre = async locator => {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().mouse.click(x + width / 2, y + height / 2);
};

/** Taps two controls with the clock stopped, however slow the machine is. */
const tapInQuickSuccession = async (app, firstName, secondName) => {
  await app.getControl(firstName).click({ trial: true });
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 5000);
  await tapCentre(app.getControl(firstName));
  await tapCentre(app.getControl(secondName));
  await app.page.clock.resume();
};

const getStartCount = async app =>
  (await app.callPreview('device.getState')).startCount;

test.beforeEach(({ app }) => app.seed(createHousehold()));

test('a double tap on Start runs once', async ({ app }) => {
  await app.pressControl('Measure');
  await tapInQuickSuccession(app, 'Start', 'Measuring…');
  await expect(app.getText('Saved')).toBeVisible();
  expect(await getStartCount(app)).toBe(1);
});

test('a double tap on "Retry saving" starts no second run', async ({ app }) => {
  await app.callPreview('device.script', STEADY_READINGS, 5);
  await app.pressControl('Measure');
  await app.callPreview('database.setWritesFailing', true);
  await app.pressControl('Start');
  await app.getText('Not saved').waitFor();
  await app.callPreview('database.setWritesFailing', false);
  await tapInQuickSuccession(app, 'Retry saving', 'Measure again');
  expect(await getStartCount(app)).toBe(1);
});

test('a double tap on "Erase all data" erases nothing', async ({ app }) => {
  await app.pressControl('Settings');
  await tapInQuickSuccession(app, 'Erase all data', 'Erase everything');
  expect((await app.dump()).profiles).toHaveLength(1);
});
