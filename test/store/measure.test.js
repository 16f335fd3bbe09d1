import {
  retrySave,
  startMeasurement,
  switchProfile,
} from '../../src/store/measure/measureThunks';
import { selectMeasurePhase } from '../../src/store/measure/selectMeasurePhase';
import { selectNotice } from '../../src/store/notice/noticeSlice';
import { cancelRun } from '../../src/store/run/runThunks';
import { undoLastWrite } from '../../src/store/undo/undoThunks';
import { createTestStore } from '../support/createTestStore';
import {
  createHousehold,
  createReadings,
  MINA,
  repeatValue,
  STEADY_READINGS,
  THEO,
} from '../support/fixtures';
import { flushPromises, installFakeTimers } from '../support/timers';

installFakeTimers();

let store;

const getPhase = () => selectMeasurePhase(store.getState());

const emitReadings = readings =>
  readings.forEach(store.controls.device.emitReading);

const runWithReadings = async readings => {
  await store.dispatch(startMeasurement());
  emitReadings(readings);
  await flushPromises();
};

beforeEach(async () => {
  store = await createTestStore(createHousehold({ profiles: [MINA, THEO] }));
  store.dispatch(switchProfile(MINA.id));
});

describe('a run', () => {
  it('saves the median with its device and raw distance', async () => {
    await runWithReadings(STEADY_READINGS);
    expect((await store.controls.dump()).measurements).toEqual([
      {
        id: expect.any(String),
        profileId: MINA.id,
        heightCm: 119.8,
        measuredAt: new Date().toISOString(),
        source: 'device',
        deviceId: 'hall-sensor',
        rawDistanceCm: 100.2,
        editedAt: null,
      },
    ]);
  });

  it('saves one record from twenty steady readings', async () => {
    await runWithReadings(createReadings(repeatValue(1000, 20)));
    expect(await store.getStoredHeights()).toEqual([120]);
  });

  it('sends one start command when started twice', async () => {
    store.dispatch(startMeasurement());
    await runWithReadings([]);
    expect(store.controls.device.getState().startCount).toBe(1);
  });

  it('does not count the readings of an earlier run', async () => {
    await runWithReadings(STEADY_READINGS.slice(0, 4));
    store.dispatch(cancelRun());
    await runWithReadings(STEADY_READINGS.slice(4));
    expect(await store.getStoredHeights()).toEqual([]);
  });

  it('connects first when the device has dropped', async () => {
    store.controls.device.drop();
    await runWithReadings(STEADY_READINGS);
    expect(await store.getStoredHeights()).toEqual([119.8]);
  });

  it('sends no start command when cancelled while connecting', async () => {
    store.controls.device.drop();
    store.dispatch(startMeasurement());
    store.dispatch(cancelRun());
    await flushPromises();
    expect(store.controls.device.getState().startCount).toBe(0);
  });

  it('fails when the start command is rejected', async () => {
    jest
      .spyOn(store.services.deviceLink, 'start')
      .mockRejectedValue(new Error());
    await runWithReadings([]);
    expect(getPhase()).toBe('failed');
  });

  it('is not reported as saved before the commit', async () => {
    await store.dispatch(startMeasurement());
    emitReadings(STEADY_READINGS);
    expect(getPhase()).toBe('saving');
  });
});

describe.each([
  ['a disconnect', () => store.controls.device.drop()],
  ['a profile switch', () => store.dispatch(switchProfile(THEO.id))],
  ['backgrounding', () => store.controls.system.setForeground(false)],
  ['a cancel', () => store.dispatch(cancelRun())],
])('%s', (_name, interruptRun) => {
  it('after the fourth reading saves nothing', async () => {
    await runWithReadings(STEADY_READINGS.slice(0, 4));
    interruptRun();
    emitReadings(STEADY_READINGS.slice(4));
    expect(await store.getStoredHeights()).toEqual([]);
  });

  it('after the fifth reading lets the write finish', async () => {
    await store.dispatch(startMeasurement());
    emitReadings(STEADY_READINGS);
    interruptRun();
    expect((await store.controls.dump()).measurements).toMatchObject([
      { profileId: MINA.id, heightCm: 119.8 },
    ]);
  });
});

describe('a failed write', () => {
  beforeEach(() => store.controls.database.failWrite(1));

  it('saves one record when retried twice at once', async () => {
    await runWithReadings(STEADY_READINGS);
    await Promise.all([
      store.dispatch(retrySave()),
      store.dispatch(retrySave()),
    ]);
    expect(await store.getStoredHeights()).toEqual([119.8]);
  });

  it('blocks a new run until it is retried or discarded', async () => {
    await runWithReadings(STEADY_READINGS);
    await store.dispatch(startMeasurement());
    expect(getPhase()).toBe('unsaved');
  });

  it('shows a notice when its result is no longer on screen', async () => {
    await store.dispatch(startMeasurement());
    emitReadings(STEADY_READINGS);
    store.dispatch(switchProfile(THEO.id));
    await flushPromises();
    expect(selectNotice(store.getState()).key).toBe('notice.writeFailed');
  });
});

describe('undo', () => {
  beforeEach(() => runWithReadings(STEADY_READINGS));

  it('removes the record during the next run', async () => {
    await store.dispatch(startMeasurement());
    await store.dispatch(undoLastWrite());
    expect(await store.getStoredHeights()).toEqual([]);
  });

  it('removes only the newest record, however often it is called', async () => {
    await runWithReadings(createReadings(repeatValue(1000, 5)));
    await store.dispatch(undoLastWrite());
    await store.dispatch(undoLastWrite());
    expect(await store.getStoredHeights()).toEqual([119.8]);
  });

  it('expires by the clock, even if no timer has fired', async () => {
    jest.setSystemTime(Date.now() + 10001);
    await store.dispatch(undoLastWrite());
    expect(await store.getStoredHeights()).toEqual([119.8]);
  });
});
