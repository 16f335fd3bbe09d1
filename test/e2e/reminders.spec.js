import { createHousehold, MINA, REMINDER, THEO } from '../support/fixtures';
import { expect, test } from './appTest';

const getScheduled = app => app.callPreview('reminders.scheduled');

const pressNotification = async app => {
  const [{ id }] = await getScheduled(app);
  await app.callPreview('reminders.tap', id);
};

const fillNewReminder = async app => {
  await app.seed(createHousehold());
  await app.pressControl('Reminders');
  await app.pressControl('Add reminder');
  await app.pressControl('Monday', 'checkbox');
  await app.pressControl('Thursday', 'checkbox');
};

test('acceptance 9: two notifications are scheduled, and one opens Measure', async ({
  app,
}) => {
  await fillNewReminder(app);
  await app.pressControl('Save');
  await expect
    .poll(() => getScheduled(app))
    .toMatchObject([
      { weekday: 1, time: '19:00' },
      { weekday: 4, time: '19:00' },
    ]);

  await pressNotification(app);
  await expect(app.getControl('Measure', 'heading')).toBeVisible();
});

test('acceptance 10: without permission, a banner says how to enable it', async ({
  app,
}) => {
  await app.callPreview('reminders.setPermission', 'denied');
  await fillNewReminder(app);
  await app.pressControl('Save');
  await expect(app.page.getByRole('alert')).toContainText(
    'allow notifications',
  );
  await expect(app.getControl('Open settings')).toBeVisible();
});

test('scrolling the hour wheel sets the time', async ({ app }) => {
  await fillNewReminder(app);
  const hourWheel = app.getControl('Hour', 'slider');
  await hourWheel.hover();
  await app.page.mouse.wheel(0, -88);
  await expect(hourWheel).toHaveAttribute('aria-valuetext', '17');
  await app.pressControl('Save');
  await expect(app.getText('17:00')).toBeVisible();
});

test("one tap saves a height from a person's notification", async ({ app }) => {
  await app.seed(
    createHousehold({ profiles: [THEO, MINA], reminders: [REMINDER] }),
  );
  await expect.poll(() => getScheduled(app)).toHaveLength(2);
  await pressNotification(app);
  await app.pressControl('Start');
  await expect(app.getText("Added to Mina's history")).toBeVisible();
});

test('tapping a wheel item selects it', async ({ app }) => {
  await fillNewReminder(app);
  const minuteWheel = app.getControl('Minute', 'slider');
  await minuteWheel.getByText('01').click();
  await expect(minuteWheel).toHaveAttribute('aria-valuetext', '01');
});
