import {
  createHousehold,
  createRecord,
  getDaysAgo,
  STEADY_READINGS,
} from '../support/fixtures';
import { expect, test } from './appTest';

const HOUSEHOLD = createHousehold({
  measurements: [createRecord(119.8, getDaysAgo(3))],
});

test('acceptance 11: measuring and graphs work offline, with no request', async ({
  app,
}) => {
  const requestedUrls = [];
  app.page.on('request', request => requestedUrls.push(request.url()));
  app.page.on('websocket', socket => requestedUrls.push(socket.url()));
  await app.page.context().setOffline(true);

  await app.seed(HOUSEHOLD);
  await app.callPreview('device.script', STEADY_READINGS, 50);
  await app.pressControl('Measure');
  await app.pressControl('Start');
  await app.getText('Saved').waitFor();
  await app.pressControl('Close');
  await app.pressControl(/^Mina/);
  await expect(app.getControl(/2 measurements/, 'img')).toBeVisible();
  await app.pressControl('Back');
  await app.pressControl('Family');
  await expect(app.getControl(/2 measurements/, 'img')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('acceptance 12: ft/in changes the display and not the record', async ({
  app,
}) => {
  await app.seed(HOUSEHOLD);
  await app.pressControl('Settings');
  await app.pressControl('ft/in', 'radio');
  await app.pressControl('Home');
  await expect(app.getText('3 ft 11.2 in')).toBeVisible();
  expect((await app.dump()).measurements[0].heightCm).toBe(119.8);
});
