import { createFakeScheduler } from '../../dev/standIns/createFakeScheduler';
import { createNotifeeScheduler } from '../../src/services/reminderScheduler/createNotifeeScheduler';
import { createSimulatedNotifee } from '../support/createSimulatedNotifee';
import { createTestStandIns } from '../support/createTestStandIns';
import { launchStore } from '../support/createTestStore';
import { flushPromises, installFakeTimers } from '../support/timers';

installFakeTimers();

const MONDAY = {
  id: 'weekly:1',
  weekday: 1,
  time: '19:00',
  profileId: 'mina',
  title: 'Time to measure <b>Mina</b> & co',
  body: 'Tap to start.',
};

const createRealScheduler = (OS = 'android') => {
  const { notifeeModule, controls } = createSimulatedNotifee();
  const scheduler = createNotifeeScheduler({ notifeeModule, platform: { OS } });
  return { scheduler, controls };
};

let scheduler;
let controls;

const scheduleMonday = overrides =>
  scheduler.scheduleWeekly({ ...MONDAY, ...overrides }, 'Reminders');

const collectPresses = async () => {
  const presses = [];
  scheduler.onPress(profileId => presses.push(profileId));
  await flushPromises();
  return presses;
};

describe.each([
  ['the fake scheduler', createFakeScheduler],
  ['the Notifee scheduler', createRealScheduler],
])('%s', (_name, createScheduler) => {
  beforeEach(() => {
    ({ scheduler, controls } = createScheduler());
  });

  it.each(['mina', null])('lists what it scheduled for %p', async profileId => {
    expect(await scheduleMonday({ profileId })).toBe('scheduled');
    expect(await scheduler.listScheduled()).toEqual([
      { ...MONDAY, profileId, hasDrifted: false },
    ]);
  });

  it('replaces a notification with the same id', async () => {
    await scheduleMonday();
    await scheduleMonday({ time: '08:30' });
    expect(await scheduler.listScheduled()).toMatchObject([{ time: '08:30' }]);
  });

  it('cancels by id', async () => {
    await scheduleMonday();
    await scheduleMonday({ id: 'other' });
    await scheduler.cancel(MONDAY.id);
    expect(await scheduler.listScheduled()).toMatchObject([{ id: 'other' }]);
  });

  it('returns "denied" and schedules nothing without permission', async () => {
    controls.setPermission('denied');
    expect(await scheduleMonday()).toBe('denied');
    expect(await scheduler.listScheduled()).toEqual([]);
  });

  it.each(['mina', null])('reports a press for %p', async profileId => {
    await scheduleMonday({ profileId });
    const presses = await collectPresses();
    controls.tap(MONDAY.id);
    expect(presses).toEqual([profileId]);
  });

  it.each(['closed', 'background', 'foreground'])(
    'delivers once a press made before subscribing, with the app %s',
    async appState => {
      await scheduleMonday();
      controls.tap(MONDAY.id, appState);
      expect(await collectPresses()).toEqual(['mina']);
    },
  );

  it('reports a press on the same id a week later', async () => {
    await scheduleMonday();
    const presses = await collectPresses();
    controls.tap(MONDAY.id);
    jest.setSystemTime(Date.now() + 7 * 86400000);
    controls.tap(MONDAY.id);
    expect(presses).toHaveLength(2);
  });

  it('does not replay an old press to a later subscriber', async () => {
    await scheduleMonday();
    controls.tap(MONDAY.id, 'closed');
    await collectPresses();
    jest.setSystemTime(Date.now() + 60000);
    expect(await collectPresses()).toEqual([]);
  });
});

describe('only the Notifee scheduler', () => {
  beforeEach(() => {
    ({ scheduler, controls } = createRealScheduler());
  });

  it('treats a blocked channel as denied', async () => {
    controls.blockChannel();
    expect(await scheduler.getPermission()).toBe('denied');
  });

  it.each([
    ['android', 'Time to measure &lt;b&gt;Mina&lt;/b&gt; &amp; co'],
    ['ios', MONDAY.title],
  ])('keeps markup in a name as text on %s', async (OS, expected) => {
    ({ scheduler, controls } = createRealScheduler(OS));
    await scheduleMonday();
    expect(controls.getNotification(MONDAY.id).title).toBe(expected);
  });

  describe('in London, where summer time starts on 28 March 2027', () => {
    const reopenAppAt = async time => {
      setTimeZone('Europe/London');
      const standIns = await createTestStandIns({
        reminders: [{ id: 'weekly', time: '19:00', weekdays: [1] }],
      });
      standIns.services.reminderScheduler = scheduler;
      await launchStore(standIns);
      jest.setSystemTime(new Date(time));
      standIns.controls.system.setForeground(true);
      await flushPromises();
    };

    it('fires at 19:00 local time on 29 March', async () => {
      await reopenAppAt('2027-03-28T12:00+01:00');
      expect(controls.getNextFireTime(MONDAY.id)).toBe(
        Date.parse('2027-03-29T19:00+01:00'),
      );
    });

    it('does not cancel an alarm that is due but may be undelivered', async () => {
      const cancel = jest.spyOn(scheduler, 'cancel');
      await reopenAppAt('2027-03-22T19:05Z');
      expect(cancel).not.toHaveBeenCalled();
    });
  });
});
