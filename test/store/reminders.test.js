import {
  removeProfile,
  saveProfile,
} from '../../src/store/profiles/profileThunks';
import {
  removeReminder,
  saveReminder,
} from '../../src/store/reminders/reminderThunks';
import { syncNotifications } from '../../src/store/reminders/syncNotifications';
import { createTestStore } from '../support/createTestStore';
import { createHousehold, MINA, REMINDER } from '../support/fixtures';
import { flushPromises, installFakeTimers } from '../support/timers';

installFakeTimers();

let store;
let scheduler;

const runThunk = async thunk => {
  await store.dispatch(thunk);
  await flushPromises();
};

const getScheduled = field =>
  store.controls.reminders.scheduled().map(notification => notification[field]);

const getStoredReminder = async () =>
  (await store.controls.dump()).reminders[0];

beforeEach(async () => {
  store = await createTestStore(createHousehold({ reminders: [REMINDER] }));
  scheduler = store.services.reminderScheduler;
});

describe('syncNotifications', () => {
  it('schedules one notification a weekday at launch', async () => {
    expect(getScheduled('weekday')).toEqual([1, 4]);
    expect((await getStoredReminder()).scheduledIds).toEqual(
      getScheduled('id'),
    );
  });

  it('cancels a notification that no reminder owns', async () => {
    await scheduler.scheduleWeekly({ id: 'orphan', weekday: 2 });
    await runThunk(syncNotifications());
    expect(getScheduled('weekday')).toEqual([1, 4]);
  });

  it('restores a lost notification once when called twice at once', async () => {
    await scheduler.cancel(getScheduled('id')[0]);
    const scheduleWeekly = jest.spyOn(scheduler, 'scheduleWeekly');
    await Promise.all([
      runThunk(syncNotifications()),
      runThunk(syncNotifications()),
    ]);
    expect(scheduleWeekly).toHaveBeenCalledTimes(1);
  });

  it('records only what was scheduled before a failure', async () => {
    store.controls.reminders.failAfter(1);
    await runThunk(saveReminder({ ...REMINDER, weekdays: [2, 3, 5] }));
    expect(await getStoredReminder()).toMatchObject({
      weekdays: [2, 3, 5],
      scheduledIds: [`${REMINDER.id}:2`],
    });
  });
});

describe('a reminder', () => {
  it('has every notification cancelled and rescheduled on an edit', async () => {
    const cancel = jest.spyOn(scheduler, 'cancel');
    await runThunk(saveReminder({ ...REMINDER, weekdays: [1, 4, 0] }));
    expect(cancel).toHaveBeenCalledTimes(2);
    expect(getScheduled('weekday')).toEqual([0, 1, 4]);
  });

  it('leaves no notification when deleted', async () => {
    await runThunk(removeReminder(REMINDER.id));
    expect(getScheduled('id')).toEqual([]);
  });

  it('is rewritten when its person is renamed', async () => {
    await runThunk(saveProfile(MINA.id, { name: 'Wilma' }));
    expect(getScheduled('title')).toEqual(
      Array(2).fill('Time to measure Wilma'),
    );
  });

  it('targets anyone once its person is deleted', async () => {
    await runThunk(removeProfile(MINA.id));
    expect((await getStoredReminder()).profileId).toBeNull();
    expect(JSON.stringify(store.controls.reminders.scheduled())).not.toMatch(
      /mina/i,
    );
    expect(getScheduled('weekday')).toEqual([1, 4]);
  });
});
