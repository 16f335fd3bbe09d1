import { createFakeDeviceLink } from '../../../dev/standIns/createFakeDeviceLink';
import { READING_SCRIPTS } from '../../../dev/standIns/readingSequences';
import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import {
  addListener,
  advanceTime,
  DEVICE_ID,
  startRun,
  trackPromise,
  WITH_PROMPT,
} from './linkFixtures';

const WINDOW_SIZE = 5;
const MAX_SPREAD_MM = 5;
const RUN_TIMEOUT_MS = 20000;

let deviceLink;
let controls;

const collectReadings = async (durationMs = RUN_TIMEOUT_MS) => {
  const { readings, unsubscribe } = await startRun(deviceLink);
  await advanceTime(durationMs);
  unsubscribe();
  return readings;
};

const findStableWindow = readings => {
  for (let end = WINDOW_SIZE; end <= readings.length; end += 1) {
    const distances = readings
      .slice(end - WINDOW_SIZE, end)
      .filter(reading => reading?.status === 'ok')
      .map(reading => reading.distanceMm)
      .sort((first, second) => first - second);
    const spreadMm = distances.at(-1) - distances[0];
    if (distances.length === WINDOW_SIZE && spreadMm <= MAX_SPREAD_MM) {
      return { readingCount: end, medianMm: distances[2] };
    }
  }
  return null;
};

jest.useFakeTimers();
beforeEach(async () => {
  ({ deviceLink, controls } = createFakeDeviceLink());
  await deviceLink.connect(DEVICE_ID, WITH_PROMPT);
});
afterEach(() => jest.clearAllTimers());

describe('without a script', () => {
  test('the default person is stable at the eighth reading', async () => {
    const stableWindow = findStableWindow(await collectReadings());

    expect(stableWindow).toEqual({ readingCount: 8, medianMm: 1002 });
  });

  test.each([
    [91.7, 220, 1283],
    [30, 150.2, 1202],
    [null, 231.4, 2314],
  ])(
    'a height of %s cm under %s cm has a median of %i mm',
    async (personHeightCm, mountHeightCm, expectedMm) => {
      controls.setPersonHeight(personHeightCm);
      controls.setMountHeight(mountHeightCm);

      expect(findStableWindow(await collectReadings()).medianMm).toBe(
        expectedMm,
      );
    },
  );
});

describe('a script', () => {
  test('gets defaults for missing fields', async () => {
    controls.setBattery(9);
    controls.script([{ seq: 65535, distanceMm: 1000 }, { distanceMm: 1001 }]);

    expect(await collectReadings()).toEqual([
      { seq: 65535, distanceMm: 1000, status: 'ok', battery: 9 },
      { seq: 0, distanceMm: 1001, status: 'ok', battery: 9 },
    ]);
  });

  test('streams at its own interval', async () => {
    controls.script(READING_SCRIPTS.steady, 10);

    expect(await collectReadings(30)).toHaveLength(3);
  });

  test('applies to the next run only', async () => {
    controls.script(READING_SCRIPTS.silence);

    expect(await collectReadings(1000)).toHaveLength(0);
    expect(await collectReadings(1000)).toHaveLength(2);
  });

  test.each([
    ['steady', 1002],
    ['floorOnly', 2200],
    ['floorThenPerson', 1002],
  ])('%s ends stable at %i mm', async (name, expectedMm) => {
    controls.script(READING_SCRIPTS[name]);
    const lastReadings = (await collectReadings()).slice(-WINDOW_SIZE);

    expect(findStableWindow(lastReadings).medianMm).toBe(expectedMm);
  });

  test.each([
    'noTarget',
    'unstable',
    'fidgeting',
    'deviceFault',
    'corruptPackets',
  ])('%s streams for 20 s without a stable window', async name => {
    controls.script(READING_SCRIPTS[name]);
    const readings = await collectReadings();

    expect(readings).toHaveLength(40);
    expect(findStableWindow(readings)).toBeNull();
  });
});

test('emitReading delivers its argument synchronously', () => {
  const onReading = addListener(deviceLink.onReading);
  controls.emitReading({ distanceMm: 7 });

  expect(onReading.mock.calls).toEqual([[{ distanceMm: 7 }]]);
});

test('addNearbyDevice makes the device reachable', async () => {
  controls.addNearbyDevice({ id: 'attic', name: 'Attic sensor', rssi: -70 });
  await deviceLink.connect('attic', WITH_PROMPT);

  expect(controls.getState().connectedId).toBe('attic');
});

test('reset restores the initial state and clears every timer', async () => {
  deviceLink.scan(jest.fn());
  await deviceLink.start();
  controls.setFailure(LINK_FAILURE.INCOMPATIBLE);
  controls.reset();

  expect(controls.getState()).toEqual(
    createFakeDeviceLink().controls.getState(),
  );
  expect(jest.getTimerCount()).toBe(0);
});

test('latencyMs delays connecting', async () => {
  const slowLink = createFakeDeviceLink({ latencyMs: 300 }).deviceLink;
  const attempt = trackPromise(slowLink.connect(DEVICE_ID, WITH_PROMPT));
  await advanceTime(299);
  expect(attempt.status).toBe('pending');

  await advanceTime(1);
  expect(attempt.status).toBe('resolved');
});
