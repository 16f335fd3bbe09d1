import fc from 'fast-check';
import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import { DeviceLinkError } from '../../../src/services/deviceLink/DeviceLink';
import { ANDROID_12, IOS } from '../../support/createSimulatedBleManager';
import {
  advanceTime,
  DEVICE_ID,
  flushPromises,
  OTHER_DEVICE_ID,
  PROPERTY_OPTIONS,
  READING_INTERVAL_MS,
  setUpBleLink,
  startRun,
  trackPromise,
  WITH_PROMPT,
} from './linkFixtures';

const ACTIONS = {
  scan: ({ deviceLink }) => deviceLink.scan(jest.fn()),
  stopScan: ({ deviceLink }) => deviceLink.stopScan(),
  connect: ({ deviceLink }) => deviceLink.connect(DEVICE_ID, WITH_PROMPT),
  connectOther: ({ deviceLink }) =>
    deviceLink.connect(OTHER_DEVICE_ID, WITH_PROMPT),
  connectAbsent: ({ deviceLink }) => deviceLink.connect('absent', WITH_PROMPT),
  disconnect: ({ deviceLink }) => deviceLink.disconnect(),
  start: ({ deviceLink }) => deviceLink.start(),
  stop: ({ deviceLink }) => deviceLink.stop(),
  drop: ({ controls }) => controls.drop(),
  disableBluetooth: ({ controls }) =>
    controls.setFailure(LINK_FAILURE.BLUETOOTH_OFF),
  enableBluetooth: ({ controls }) => controls.setFailure(null),
};

// `microtaskCount` lets the next action interrupt this one at any `await`.
const scenarios = fc.record({
  platform: fc.constantFrom(ANDROID_12, IOS),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      microtaskCount: fc.nat(80),
    }),
    { maxLength: 20, size: 'max' },
  ),
});

const runScenario = async ({ platform, steps }) => {
  jest.clearAllTimers();
  const { deviceLink, controls } = setUpBleLink({ platform });
  const outcomes = [];
  for (const { action, microtaskCount } of steps) {
    const result = ACTIONS[action]({ deviceLink, controls });
    outcomes.push(trackPromise(Promise.resolve(result)));
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }
  }
  return { deviceLink, controls, outcomes };
};

const assertAfterScenarios = assertion =>
  fc.assert(
    fc.asyncProperty(scenarios, async scenario => {
      await assertion(await runScenario(scenario));
    }),
    PROPERTY_OPTIONS,
  );

jest.useFakeTimers();

describe('after any interleaving of calls and failures', () => {
  test('every call resolves or rejects with a DeviceLinkError', () =>
    assertAfterScenarios(async ({ outcomes }) => {
      await jest.runAllTimersAsync();

      const unresolved = outcomes.filter(({ status }) => status !== 'resolved');
      for (const { error } of unresolved) {
        expect(error).toBeInstanceOf(DeviceLinkError);
        expect(Object.values(LINK_FAILURE)).toContain(error.reason);
      }
    }));

  test('stopScan and disconnect release every resource', () =>
    assertAfterScenarios(async ({ deviceLink, controls }) => {
      deviceLink.stopScan();
      deviceLink.disconnect();
      await flushPromises();

      expect(controls.getState()).toMatchObject({
        connectedId: null,
        isScanning: false,
        isStreaming: false,
      });
    }));

  test('a new run delivers each reading once', () =>
    assertAfterScenarios(async ({ deviceLink, controls }) => {
      controls.setFailure(null);
      await jest.runAllTimersAsync();
      await deviceLink.connect(DEVICE_ID, WITH_PROMPT);
      const { readings } = await startRun(deviceLink);
      await advanceTime(2 * READING_INTERVAL_MS);

      expect(readings.map(({ seq }) => seq)).toEqual([0, 1]);
    }));
});
