import { screen } from '@testing-library/react-native';
import { createTestStandIns } from '../support/createTestStandIns';
import { createHousehold, MINA, REMINDER, THEO } from '../support/fixtures';
import {
  advanceTime,
  expectNoText,
  expectText,
  launchApp,
  adjustWheel,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

let controls;

const launchWith = async reminders => {
  controls = await renderApp(
    createHousehold({ profiles: [MINA, THEO], reminders }),
  );
};

const openNewReminder = async () => {
  await pressControl('Reminders');
  await pressControl('Add reminder');
};

const saveWithDays = async (...dayNames) => {
  for (const dayName of dayNames) {
    await pressControl(dayName, 'checkbox');
  }
  await pressControl('Save');
};

const getReminders = async () => (await controls.dump()).reminders;

const returnToForeground = () =>
  runAndFlush(() => controls.system.setForeground(true));

const pressNotification = () =>
  runAndFlush(() =>
    controls.reminders.tap(controls.reminders.scheduled()[0].id),
  );

describe('a first reminder', () => {
  beforeEach(() => launchWith([]));

  it('needs at least one day', async () => {
    await openNewReminder();
    await saveWithDays();
    expectText('Choose at least one day.');
  });

  it('asks for permission on saving and not before', async () => {
    await openNewReminder();
    expect(controls.reminders.getRequestCount()).toBe(0);
    await saveWithDays('Monday');
    expect(controls.reminders.getRequestCount()).toBe(1);
  });

  it("follows the phone's 12-hour clock", async () => {
    controls.system.setLocale({ uses24HourClock: false });
    await returnToForeground();
    await openNewReminder();
    await adjustWheel('Hour', -7);
    await adjustWheel('AM or PM', -1);
    await saveWithDays('Sunday');
    expectText('12:00 AM');
    expect(await getReminders()).toMatchObject([
      { time: '00:00', weekdays: [0] },
    ]);
  });

  it("starts the week on the phone's first weekday", async () => {
    controls.system.setLocale({ firstWeekday: 0 });
    await returnToForeground();
    await openNewReminder();
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });

  it('is scheduled on return once a denied permission is granted', async () => {
    controls.reminders.setPermission('denied');
    await openNewReminder();
    await saveWithDays('Monday');
    controls.reminders.setPermission('granted');
    await returnToForeground();
    expect(controls.reminders.scheduled()).toHaveLength(1);
    expectNoText('Notifications are off');
  });

  it('reports a scheduling failure and completes on Retry', async () => {
    controls.reminders.failAfter(1);
    await openNewReminder();
    await saveWithDays('Monday', 'Thursday');
    expectText("Some reminders aren't scheduled");
    controls.reminders.failAfter(Infinity);
    await pressControl('Retry');
    expect(controls.reminders.scheduled()).toHaveLength(2);
  });
});

describe('with 49 notifications scheduled', () => {
  beforeEach(() => {
    const daily = { time: '07:00', weekdays: [0, 1, 2, 3, 4, 5, 6] };
    return launchWith([
      ...Array(7).fill(daily),
      { ...REMINDER, enabled: false },
    ]);
  });

  it('a reminder for two days is refused with the reason', async () => {
    await openNewReminder();
    await saveWithDays('Monday', 'Thursday');
    expectText(/at most 50/);
    expect(await getReminders()).toHaveLength(8);
  });

  it('switching on a reminder for two days is refused', async () => {
    await pressControl('Reminders');
    await pressControl('Reminder at 19:00', 'switch');
    expectText(/at most 50/);
    expect(controls.reminders.scheduled()).toHaveLength(49);
  });
});

describe('an existing reminder', () => {
  it('shows on Home', async () => {
    await launchWith([{ ...REMINDER, weekdays: [1] }]);
    expectText('Monday at 19:00 · Mina');
  });

  it('has no notifications when switched off', async () => {
    await launchWith([REMINDER]);
    await pressControl('Reminders');
    await pressControl('Reminder at 19:00', 'switch');
    expect(controls.reminders.scheduled()).toEqual([]);
  });
});

describe('a notification press', () => {
  it('for anyone opens the picker', async () => {
    await launchWith([{ ...REMINDER, profileId: null }]);
    await pressNotification();
    expectText('Who are we measuring?');
  });

  it('before launch opens Measure for its person', async () => {
    const standIns = await createTestStandIns(
      createHousehold({ profiles: [MINA, THEO] }),
    );
    await standIns.services.reminderScheduler.scheduleWeekly({
      id: 'a',
      profileId: THEO.id,
    });
    standIns.controls.reminders.tap('a');
    await launchApp(standIns.services);
    expect(screen.getByLabelText(/^Measuring Theo/)).toBeOnTheScreen();
  });

  it('switches the person on an idle Measure screen', async () => {
    await launchWith([REMINDER]);
    await pressNotification();
    await pressControl(/Change person/);
    await pressControl('Theo');
    await pressNotification();
    expect(screen.getByLabelText(/^Measuring Mina/)).toBeOnTheScreen();
  });

  it('during a run leaves the run and its person alone', async () => {
    await launchWith([REMINDER]);
    for (const name of ['Measure', 'Theo', 'Start']) {
      await pressControl(name);
    }
    await pressNotification();
    await advanceTime(6000);
    expect((await controls.dump()).measurements).toMatchObject([
      { profileId: THEO.id },
    ]);
  });
});
