import { createBleDeviceLink } from '../../../src/services/deviceLink/createBleDeviceLink';
import { DeviceLinkError } from '../../../src/services/deviceLink/DeviceLink';
import { createSimulatedBleManager } from '../../support/createSimulatedBleManager';

export const DEVICE_ID = 'hall-sensor';
export const OTHER_DEVICE_ID = 'sensor-7f21';
export const WITH_PROMPT = { canPrompt: true };
export const WITHOUT_PROMPT = { canPrompt: false };
export const READING_INTERVAL_MS = 500;
export const PROPERTY_OPTIONS = { seed: 1198, numRuns: 300 };

export const setUpBleLink = options => {
  const { dependencies, manager, controls } =
    createSimulatedBleManager(options);
  return {
    deviceLink: createBleDeviceLink(dependencies),
    permissionsAndroid: dependencies.permissionsAndroid,
    manager,
    controls,
  };
};

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

export const flushPromises = () => advanceTime(0);

export const createPendingPromise = () => new Promise(() => {});

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/** Returns an object whose `status`, `value` and `error` follow `promise`. */
export const trackPromise = promise => {
  const outcome = { status: 'pending' };
  promise.then(
    value => Object.assign(outcome, { status: 'resolved', value }),
    error => Object.assign(outcome, { status: 'rejected', error }),
  );
  return outcome;
};

/** Runs every timer and returns the outcome of `promise`. */
export const settlePromise = async promise => {
  const outcome = trackPromise(promise);
  await jest.runAllTimersAsync();
  return outcome;
};

export const expectFailure = async (promise, expectedReason) => {
  const { error } = await settlePromise(promise);
  expect(error).toBeInstanceOf(DeviceLinkError);
  expect(error.reason).toBe(expectedReason);
};

/** Subscribes a mock function through `subscribe` and returns it. */
export const addListener = subscribe => {
  const listener = jest.fn();
  subscribe(listener);
  return listener;
};

/** Begins a run as the store does. `readings` collects what it delivers. */
export const startRun = async deviceLink => {
  const readings = [];
  const unsubscribe = deviceLink.onReading(reading => readings.push(reading));
  await deviceLink.start();
  return { readings, unsubscribe };
};
