import { inspect } from 'node:util';
import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import { WRITE_TIMEOUT_MS } from '../../../src/services/deviceLink/createBleConnection';
import { CHARACTERISTIC } from '../../../src/services/deviceLink/protocol';
import { IOS } from '../../support/createSimulatedBleManager';
import {
  createBleError,
  ERROR_CODE,
} from '../../support/simulatedBle/nativeBridge';
import {
  addListener,
  advanceTime,
  createPendingPromise,
  DEVICE_ID,
  expectFailure,
  flushPromises,
  settlePromise,
  setUpBleLink,
  startRun,
  trackPromise,
  WITH_PROMPT,
} from './linkFixtures';

const WRITE_METHOD = 'writeCharacteristicWithResponseForDevice';

let deviceLink;
let controls;
let manager;

const connect = () => deviceLink.connect(DEVICE_ID, WITH_PROMPT);

const rejectCalls = (method, errorName) =>
  jest
    .spyOn(manager, method)
    .mockRejectedValue(createBleError(ERROR_CODE[errorName], DEVICE_ID));

jest.useFakeTimers();
beforeEach(() => {
  ({ deviceLink, controls, manager } = setUpBleLink({ platform: IOS }));
});
afterEach(() => jest.clearAllTimers());

describe('error mapping', () => {
  test.each([
    ['UNSUPPORTED', LINK_FAILURE.UNSUPPORTED],
    ['UNAUTHORIZED', LINK_FAILURE.PERMISSION_DENIED],
    ['POWERED_OFF', LINK_FAILURE.BLUETOOTH_OFF],
    ['CANCELLED', LINK_FAILURE.UNREACHABLE],
    ['TIMED_OUT', LINK_FAILURE.UNREACHABLE],
    ['DISCONNECTED', LINK_FAILURE.UNREACHABLE],
    ['DEVICE_NOT_FOUND', LINK_FAILURE.UNREACHABLE],
    ['SERVICE_NOT_FOUND', LINK_FAILURE.INCOMPATIBLE],
    ['CHARACTERISTIC_NOT_FOUND', LINK_FAILURE.INCOMPATIBLE],
  ])('connect maps %s to %s', async (errorName, expectedReason) => {
    rejectCalls('connectToDevice', errorName);

    await expectFailure(connect(), expectedReason);
  });

  test('scan maps an error without a code to scanFailed', async () => {
    jest.spyOn(manager, 'startDeviceScan').mockRejectedValue(new TypeError());

    await expectFailure(deviceLink.scan(jest.fn()), LINK_FAILURE.SCAN_FAILED);
  });

  test('an error does not contain the device id', async () => {
    rejectCalls('connectToDevice', 'CONNECTION_FAILED');
    const { error } = await settlePromise(connect());

    expect(error).toBeDefined();
    expect(inspect(error)).not.toContain(DEVICE_ID);
  });
});

describe('the GATT table', () => {
  test.each(['COMMAND', 'READING'])(
    'is incompatible with only the %s characteristic',
    async name => {
      jest
        .spyOn(manager, 'characteristicsForDevice')
        .mockResolvedValue([{ uuid: CHARACTERISTIC[name].uuid }]);

      await expectFailure(connect(), LINK_FAILURE.INCOMPATIBLE);
    },
  );

  test.each(['SERVICE_NOT_FOUND', 'CHARACTERISTIC_NOT_FOUND', 'READ_FAILED'])(
    'gives null device info after %s',
    async errorName => {
      rejectCalls('readCharacteristicForDevice', errorName);

      await expect(connect()).resolves.toEqual({
        firmware: null,
        battery: null,
      });
    },
  );
});

describe('an established connection', () => {
  let onDisconnect;

  const expectConnectionLost = () => {
    expect(onDisconnect.mock.calls).toEqual([[LINK_FAILURE.DISCONNECTED]]);
    expect(controls.getState().connectedId).toBeNull();
  };

  beforeEach(async () => {
    onDisconnect = addListener(deviceLink.onDisconnect);
    await connect();
  });

  test.each(['NOTIFY_CHANGE_FAILED', 'CANCELLED'])(
    'is lost when the monitor fails with %s',
    async errorName => {
      controls.failMonitor(ERROR_CODE[errorName]);
      await flushPromises();

      expectConnectionLost();
    },
  );

  test('is reported lost even when the state query fails', async () => {
    rejectCalls('state', 'CANCELLED');
    controls.drop();
    await flushPromises();

    expectConnectionLost();
  });

  test('is lost when the start command is rejected', async () => {
    rejectCalls(WRITE_METHOD, 'WRITE_FAILED');

    await expectFailure(deviceLink.start(), LINK_FAILURE.DISCONNECTED);
    expectConnectionLost();
  });

  test('is lost when the start command times out', async () => {
    jest.spyOn(manager, WRITE_METHOD).mockImplementation(createPendingPromise);
    const start = trackPromise(deviceLink.start());
    await advanceTime(WRITE_TIMEOUT_MS);

    expect(start.error.reason).toBe(LINK_FAILURE.DISCONNECTED);
    expectConnectionLost();
  });

  test('writes one command at a time', async () => {
    const write = jest
      .spyOn(manager, WRITE_METHOD)
      .mockImplementation(createPendingPromise);
    deviceLink.stop();
    deviceLink.start();
    await flushPromises();

    expect(write).toHaveBeenCalledTimes(1);
  });

  test('delivers a notification without a value as null', async () => {
    const { readings } = await startRun(deviceLink);
    controls.emitPacket(null);
    await flushPromises();

    expect(readings).toEqual([null]);
  });
});
