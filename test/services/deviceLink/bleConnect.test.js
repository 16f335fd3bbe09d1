import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import {
  CLOSE_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  OPEN_TIMEOUT_MS,
} from '../../../src/services/deviceLink/createBleConnection';
import { RETRY_DELAY_MS } from '../../../src/services/deviceLink/createBleConnector';
import {
  createBleError,
  ERROR_CODE,
} from '../../support/simulatedBle/nativeBridge';
import {
  addListener,
  advanceTime,
  createDeferred,
  createPendingPromise,
  DEVICE_ID,
  expectFailure,
  flushPromises,
  settlePromise,
  setUpBleLink,
  trackPromise,
  WITH_PROMPT,
} from './linkFixtures';

const DISCOVERY_METHOD = 'discoverAllServicesAndCharacteristicsForDevice';

let deviceLink;
let controls;
let manager;

const connect = () => deviceLink.connect(DEVICE_ID, WITH_PROMPT);

/** Delays the next call of `method` until the returned function is called. */
const deferNextCall = method => {
  const implementation = manager[method];
  const deferred = createDeferred();
  jest.spyOn(manager, method).mockImplementationOnce(async (...parameters) => {
    await deferred.promise;
    return implementation(...parameters);
  });
  return deferred.resolve;
};

jest.useFakeTimers();
beforeEach(() => {
  ({ deviceLink, controls, manager } = setUpBleLink());
});
afterEach(() => jest.clearAllTimers());

test('repeated calls make one native connection', async () => {
  const connectToDevice = jest.spyOn(manager, 'connectToDevice');
  await Promise.all([connect(), connect()]);
  await connect();

  expect(connectToDevice).toHaveBeenCalledTimes(1);
});

test('an existing native connection is reused', async () => {
  await manager.connectToDevice(DEVICE_ID);
  const onNativeDisconnect = jest.fn();
  manager.onDeviceDisconnected(DEVICE_ID, onNativeDisconnect);
  await connect();

  expect(onNativeDisconnect).not.toHaveBeenCalled();
});

describe('retry', () => {
  test.each([
    'CANCELLED',
    'TIMED_OUT',
    'CONNECTION_FAILED',
    'DISCONNECTED',
    'ALREADY_CONNECTED',
  ])('recovers from one %s error', async errorName => {
    jest
      .spyOn(manager, 'connectToDevice')
      .mockRejectedValueOnce(createBleError(ERROR_CODE[errorName]));
    const attempt = await settlePromise(connect());

    expect(attempt.status).toBe('resolved');
  });

  test.each([
    DISCOVERY_METHOD,
    'monitorCharacteristicForDevice',
    'readCharacteristicForDevice',
  ])('recovers silently from a drop before %s', async method => {
    const onDisconnect = addListener(deviceLink.onDisconnect);
    const implementation = manager[method];
    jest.spyOn(manager, method).mockImplementationOnce((...parameters) => {
      controls.drop();
      return implementation(...parameters);
    });
    await settlePromise(connect());

    expect(controls.getState().connectedId).toBe(DEVICE_ID);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test.each([
    [LINK_FAILURE.UNREACHABLE, 2],
    [LINK_FAILURE.INCOMPATIBLE, 1],
  ])('the attempt count for %s is %i', async (failure, expectedCount) => {
    const connectToDevice = jest.spyOn(manager, 'connectToDevice');
    controls.setFailure(failure);
    await settlePromise(connect());

    expect(connectToDevice).toHaveBeenCalledTimes(expectedCount);
  });

  test('closes the failed connection first', async () => {
    jest
      .spyOn(manager, DISCOVERY_METHOD)
      .mockRejectedValueOnce(createBleError(ERROR_CODE.TIMED_OUT));
    connect();
    await advanceTime(RETRY_DELAY_MS - 1);

    expect(controls.getState().connectedId).toBeNull();
  });

  test('is cancelled by disconnect', async () => {
    const connectToDevice = jest.spyOn(manager, 'connectToDevice');
    controls.setFailure(LINK_FAILURE.UNREACHABLE);
    const attempt = connect();
    await advanceTime(CONNECT_TIMEOUT_MS + 1);
    deviceLink.disconnect();

    await expectFailure(attempt, LINK_FAILURE.DISCONNECTED);
    expect(connectToDevice).toHaveBeenCalledTimes(1);
  });
});

describe('timeouts', () => {
  test('an absent device fails after two connect timeouts', async () => {
    controls.setFailure(LINK_FAILURE.UNREACHABLE);
    const attempt = trackPromise(connect());
    await advanceTime(2 * CONNECT_TIMEOUT_MS + RETRY_DELAY_MS - 1);
    expect(attempt.status).toBe('pending');

    await advanceTime(1);
    expect(attempt.error.reason).toBe(LINK_FAILURE.UNREACHABLE);
  });

  test('a discovery that never settles fails and disconnects', async () => {
    jest
      .spyOn(manager, DISCOVERY_METHOD)
      .mockImplementation(createPendingPromise);
    const attempt = trackPromise(connect());
    await advanceTime(2 * OPEN_TIMEOUT_MS + RETRY_DELAY_MS);

    expect(attempt.error.reason).toBe(LINK_FAILURE.UNREACHABLE);
    expect(controls.getState().connectedId).toBeNull();
  });

  test('disconnect resolves when the native cancel never settles', async () => {
    await connect();
    deferNextCall('cancelDeviceConnection');
    const disconnection = trackPromise(deviceLink.disconnect());
    await advanceTime(CLOSE_TIMEOUT_MS);

    expect(disconnection.status).toBe('resolved');
  });
});

describe('interruptions', () => {
  test('turning Bluetooth off aborts a pending attempt', async () => {
    controls.setFailure(LINK_FAILURE.UNREACHABLE);
    const attempt = trackPromise(connect());
    await advanceTime(1000);
    controls.setFailure(LINK_FAILURE.BLUETOOTH_OFF);
    await flushPromises();

    expect(attempt.error.reason).toBe(LINK_FAILURE.BLUETOOTH_OFF);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a native connect that succeeds after disconnect is closed', async () => {
    const resumeConnect = deferNextCall('connectToDevice');
    trackPromise(connect());
    await flushPromises();
    await settlePromise(deviceLink.disconnect());
    resumeConnect();
    await flushPromises();

    expect(controls.getState().connectedId).toBeNull();
  });

  test('a slow native cancel does not end the next connection', async () => {
    await connect();
    const resumeCancel = deferNextCall('cancelDeviceConnection');
    deviceLink.disconnect();
    const attempt = connect();
    await advanceTime(CLOSE_TIMEOUT_MS - 1);
    resumeCancel();
    await settlePromise(attempt);

    expect(controls.getState().connectedId).toBe(DEVICE_ID);
  });
});
