import fc from 'fast-check';
import { resetMeasure } from '../../src/store/measure/measureSlice';
import {
  startMeasurement,
  switchProfile,
} from '../../src/store/measure/measureThunks';
import { cancelRun } from '../../src/store/run/runThunks';
import { createTestStore } from '../support/createTestStore';
import {
  createHousehold,
  MINA,
  PROPERTY_SEED,
  THEO,
} from '../support/fixtures';
import { flushPromises, installFakeTimers } from '../support/timers';

installFakeTimers();

const RUN_COUNT = 10000;
// RTK Query keeps a short timer of its own after each refetch.
const QUERY_CACHE_TIMER_MS = 500;

const pickWeighted = (...entries) =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const packetArbitrary = pickWeighted(
  [24, fc.record({ distanceMm: fc.integer({ min: 997, max: 1003 }) })],
  [1, fc.record({ distanceMm: fc.constantFrom(0, 1010, 1900, 1901, 2200) })],
  [1, fc.record({ status: fc.constantFrom('no_target', 'unstable', 'error') })],
  [2, fc.record({ seqStep: fc.constantFrom(0, 2, -3) })],
  [1, fc.constant(null)],
);

const eventArbitrary = pickWeighted(
  [8, fc.record({ packets: fc.array(packetArbitrary, { maxLength: 7 }) })],
  [3, fc.constant({ type: 'start' })],
  [2, fc.record({ type: fc.constantFrom('drop', 'cancel', 'background') })],
  [1, fc.constantFrom(MINA, THEO).map(({ id }) => ({ type: 'switch', id }))],
  [1, fc.constantFrom(500, 9500, 20000).map(ms => ({ type: 'wait', ms }))],
);

/** Expands packet bursts into reading events whose seq is about to wrap. */
const expandEvents = events => {
  let seq = 65530;
  const createReading = ({ seqStep = 1, ...fields }) => {
    seq = (seq + seqStep + 65536) % 65536;
    return { seq, distanceMm: 1000, status: 'ok', battery: 82, ...fields };
  };
  return [{ type: 'start' }, ...events].flatMap(
    event =>
      event.packets?.map(packet => ({
        type: 'reading',
        reading: packet && createReading(packet),
      })) ?? [event],
  );
};

/** The stability rule, stated on a run's full log without the app's code. */
const getExpectedHeight = log => {
  const lastFive = log.slice(-5);
  const isCountable = (reading, index) =>
    reading?.status === 'ok' &&
    reading.distanceMm > 0 &&
    2200 - reading.distanceMm >= 300 &&
    reading.seq === (lastFive[0].seq + index) % 65536;
  if (lastFive.length < 5 || !lastFive.every(isCountable)) {
    return null;
  }
  const sorted = lastFive.map(r => r.distanceMm).sort((a, b) => a - b);
  return sorted[4] - sorted[0] <= 5 ? (2200 - sorted[2]) / 10 : null;
};

const runReferenceModel = events => {
  const saves = [];
  let profileId = MINA.id;
  let run = null;

  for (const { type, id, ms, reading } of events) {
    if (type === 'start') {
      run ??= { log: [], elapsedMs: 0 };
    } else if (type === 'switch') {
      run = id === profileId ? run : null;
      profileId = id;
    } else if (type === 'wait' && run) {
      run.elapsedMs += ms;
      run = run.elapsedMs < 20000 ? run : null;
    } else if (type === 'reading' && run) {
      if (!reading || reading.seq !== run.log.findLast(Boolean)?.seq) {
        run.log.push(reading);
      }
      const heightCm = getExpectedHeight(run.log);
      if (heightCm !== null) {
        saves.push({ profileId, heightCm });
        run = null;
      }
    } else {
      run = null;
    }
  }
  return { saves, isRunning: run !== null };
};

const playEvents = async ({ controls, dispatch }, events) => {
  const handlers = {
    reading: ({ reading }) => controls.device.emitReading(reading),
    switch: ({ id }) => dispatch(switchProfile(id)),
    wait: ({ ms }) => jest.advanceTimersByTime(ms),
    drop: () => controls.device.drop(),
    cancel: () => dispatch(cancelRun()),
    background: () => controls.system.setForeground(false),
  };
  for (const event of events) {
    if (event.type === 'start') {
      await flushPromises();
      controls.device.script([]);
      await dispatch(startMeasurement());
    } else {
      // Not awaited, so these events also land during a write.
      handlers[event.type](event);
    }
  }
  await flushPromises();
};

it('matches the reference model and releases its resources in any interleaving', async () => {
  const store = await createTestStore(
    createHousehold({ profiles: [MINA, THEO] }),
  );
  const database = await store.services.openDatabase();
  let saveCount = 0;

  const checkInterleaving = async events => {
    await database.execute('DELETE FROM measurements');
    store.dispatch(resetMeasure());
    store.dispatch(switchProfile(MINA.id));
    const expected = runReferenceModel(events);
    saveCount += expected.saves.length;

    await playEvents(store, events);
    if (expected.isRunning) {
      store.dispatch(cancelRun());
    }
    jest.advanceTimersByTime(QUERY_CACHE_TIMER_MS);

    expect({
      saves: await database.execute(
        'SELECT profileId, heightCm FROM measurements ORDER BY sequence',
      ),
      timerCount: jest.getTimerCount(),
      ...store.controls.device.getState(),
    }).toMatchObject({
      saves: expected.saves,
      timerCount: 0,
      isStreaming: false,
      readingListenerCount: 0,
      // The store's own listener, which lasts as long as the app.
      disconnectListenerCount: 1,
    });
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: 10 }).map(expandEvents),
      checkInterleaving,
    ),
    { seed: PROPERTY_SEED, numRuns: RUN_COUNT },
  );
  expect(saveCount).toBeGreaterThan(RUN_COUNT / 5);
});
