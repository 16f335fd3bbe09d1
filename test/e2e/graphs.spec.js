import { createSampleFamily } from '../../dev/sampleData/createSampleFamily';
import {
  createHousehold,
  createRecord,
  getDaysAgo,
  MINA,
  STEADY_READINGS,
  THEO,
} from '../support/fixtures';
import { expect, test } from './appTest';

const createRecords = (dayCounts, profileId = MINA.id, baseCm = 120) =>
  dayCounts.map(dayCount =>
    createRecord(baseCm - dayCount / 10, getDaysAgo(dayCount), { profileId }),
  );

const SIBLINGS = createHousehold({
  profiles: [MINA, THEO],
  measurements: [
    ...createRecords([25, 20, 10, 1]),
    ...createRecords([20, 1], THEO.id, 157),
  ],
});

const openMina = async (app, measurements) => {
  await app.seed(createHousehold({ measurements }));
  await app.pressControl(/^Mina/);
};

/** Returns the x coordinate of each dot that the graph draws for Mina. */
const getDotPositions = async ({ page }) => {
  const path = await page.getByTestId('points-mina').getAttribute('d');
  return [...path.matchAll(/M([\d.]+)/g)].map(match => Number(match[1]));
};

/** Drags one finger from the centre of `locator`. */
const dragByTouch = async (locator, { x: deltaX = 0, y: deltaY = 0 }) => {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = fraction => ({
    x: x + width / 2 + deltaX * fraction,
    y: y + height / 2 + deltaY * fraction,
  });

  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= 10; step += 1) {
    await sendTouch('touchMove', [getPoint(step / 10)]);
  }
  await sendTouch('touchEnd', []);
};

test.use({ hasTouch: true });

test('acceptance 4: Undo removes the record from the history', async ({
  app,
}) => {
  await openMina(app, createRecords([10]));
  await app.callPreview('device.script', STEADY_READINGS, 50);
  for (const name of ['Measure', 'Start', 'Undo', 'Close']) {
    await app.pressControl(name);
  }
  await expect(app.page.getByTestId('history-row')).toHaveText([/119\.0 cm/]);
  expect((await app.dump()).measurements).toHaveLength(1);
});

test('the history shows a new record on return from Measure', async ({
  app,
}) => {
  await openMina(app, []);
  await app.callPreview('device.script', STEADY_READINGS, 50);
  await app.pressControl('Measure');
  await app.pressControl('Start');
  await app.getText('Saved').waitFor();
  await app.pressControl('Close');
  await expect(app.page.getByTestId('history-row')).toHaveText([/119\.8 cm/]);
});

test('acceptance 6: Month plots three points and Week the last one', async ({
  app,
}) => {
  await openMina(app, createRecords([17, 10, 3]));
  await app.pressControl('Month', 'radio');
  await expect.poll(() => getDotPositions(app)).toHaveLength(3);
  await app.pressControl('Week', 'radio');
  await expect.poll(() => getDotPositions(app)).toHaveLength(1);
});

test('acceptance 7: one record is drawn with the "Measure again" note', async ({
  app,
}) => {
  await openMina(app, createRecords([3]));
  await expect(app.getText('Measure again to see a trend')).toBeVisible();
  expect(await getDotPositions(app)).toHaveLength(1);
});

test('acceptance 8: a deleted profile leaves the Family graph', async ({
  app,
}) => {
  await app.seed(SIBLINGS);
  for (const name of [/^Mina/, 'Edit profile', 'Delete']) {
    await app.pressControl(name);
  }
  await expect(app.getText(/^4 measurements will be lost/)).toBeVisible();
  await app.pressControl('Delete');
  await app.pressControl('Family');

  await expect(app.page.getByTestId('points-theo')).toBeAttached();
  await expect(app.page.getByTestId('points-mina')).not.toBeAttached();
  expect((await app.dump()).measurements).toHaveLength(2);
});

test('points are spaced by time', async ({ app }) => {
  const dates = ['2026-06-01', '2026-06-02', '2026-06-11'];
  await openMina(
    app,
    dates.map(date => createRecord(120, date)),
  );
  await app.pressControl('All', 'radio');
  const [first, second, third] = await getDotPositions(app);
  expect((second - first) / (third - first)).toBeCloseTo(0.1);
});

test('a legend toggle rescales the axis', async ({ app }) => {
  await app.seed(SIBLINGS);
  await app.pressControl('Family');
  await expect(app.getText('150')).toBeVisible();
  await app.pressControl('Theo', 'checkbox');
  await expect(app.getText('150')).toBeHidden();
  await expect(app.getText('119')).toBeVisible();
});

test('a swipe on a row reaches Delete', async ({ app }) => {
  await openMina(app, createRecords([10, 3]));
  const rows = app.page.getByTestId('history-row');
  await dragByTouch(rows.first(), { x: -150 });
  await app.pressControl('Delete');
  await expect(rows).toHaveText([/119\.0 cm/]);
});

test('a swipe on a row reaches Edit', async ({ app }) => {
  await openMina(app, createRecords([10, 3]));
  await dragByTouch(app.page.getByTestId('history-row').first(), { x: -150 });
  await app.pressControl('Edit');
  await expect(app.getControl('Height', 'textbox')).toHaveValue('119.7');
});

test("a horizontal drag on the graph shows a point's height", async ({
  app,
}) => {
  await openMina(app, createRecords([25, 3]));
  await dragByTouch(app.getControl(/^Graph of Mina/, 'img'), { x: -90 });
  await expect(app.getText(/^117\.5 cm · \d+ \w+/)).toBeVisible();
});

test('a vertical drag on the graph scrolls the list', async ({ app }) => {
  await openMina(app, createRecords([25, 20, 15, 10, 5, 3]));
  await dragByTouch(app.getControl(/^Graph of Mina/, 'img'), { y: -120 });
  await expect
    .poll(() =>
      app.page.getByTestId('history').evaluate(list => list.scrollTop),
    )
    .toBeGreaterThan(50);
});

test('5,000 records scroll to the end with a bounded number of rows', async ({
  app,
}) => {
  const household = createSampleFamily({ recordCount: 20000 });
  await openMina(app, [
    createRecord(55.5, '2020-06-01T12:00'),
    ...household.measurements.filter(({ profileId }) => profileId === MINA.id),
  ]);

  await expect(async () => {
    await app.page
      .getByTestId('history')
      .evaluate(list => list.scrollBy(0, list.scrollHeight));
    await expect(app.getText('55.5 cm')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await app.page.getByTestId('history-row').count()).toBeLessThan(80);
});

test('the chart library is not evaluated before a graph opens', async ({
  app,
}) => {
  const countChartModules = () =>
    app.page.evaluate(
      () =>
        [...window.__r.getModules().values()].filter(
          ({ isInitialized, verboseName }) =>
            isInitialized && verboseName.includes('victory'),
        ).length,
    );

  await app.seed(SIBLINGS);
  await app.getControl(/^Mina/).waitFor();
  expect(await countChartModules()).toBe(0);
  await app.pressControl(/^Mina/);
  await expect.poll(countChartModules).toBeGreaterThan(0);
});
