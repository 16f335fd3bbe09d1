import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import {
  IOS_PROMPT_TIMEOUT_MS,
  STATE_TIMEOUT_MS,
} from '../../../src/services/deviceLink/createBleAdapter';
import { IOS } from '../../support/createSimulatedBleManager';
import { SERVICE_UUID } from '../../support/simulatedBle/createSimulatedFirmware';
import {
  addListener,
  advanceTime,
  DEVICE_ID,
  flushPromises,
  settlePromise,
  setUpBleLink,
  trackPromise,
  WITH_PROMPT,
  WITHOUT_PROMPT,
} from './linkFixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('the manager', () => {
  test('is not constructed before a scan or connect', async () => {
    const { deviceLink, controls } = setUpBleLink({ platform: IOS });
    deviceLink.onReading(jest.fn());
    deviceLink.onDisconnect(jest.fn());
    deviceLink.onBluetoothEnabled(jest.fn());
    deviceLink.stopScan();
    await settlePromise(deviceLink.start());
    await deviceLink.stop();
    await deviceLink.disconnect();

    expect(controls.getState().managerCount).toBe(0);
  });

  test('is constructed once', async () => {
    const { deviceLink, controls } = setUpBleLink({ platform: IOS });
    deviceLink.scan(jest.fn());
    await deviceLink.connect(DEVICE_ID, WITH_PROMPT);

    expect(controls.getState().managerCount).toBe(1);
  });
});

describe('while the iOS state is Unknown', () => {
  let deviceLink;
  let controls;

  const enableAdapter = async () => {
    controls.setAdapterState('PoweredOn');
    await flushPromises();
  };

  beforeEach(() => {
    ({ deviceLink, controls } = setUpBleLink({ platform: IOS }));
    controls.setAdapterState('Unknown');
  });

  test('a scan waits for the permission prompt', async () => {
    deviceLink.scan(jest.fn());
    await advanceTime(IOS_PROMPT_TIMEOUT_MS - 1);
    expect(controls.getState().isScanning).toBe(false);

    await enableAdapter();
    expect(controls.getState().isScanning).toBe(true);
  });

  test('stopScan cancels the waiting scan', async () => {
    const scan = deviceLink.scan(jest.fn());
    await flushPromises();
    deviceLink.stopScan();
    await scan;
    await enableAdapter();

    expect(controls.getState().isScanning).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('an automatic connect times out with BLUETOOTH_OFF', async () => {
    const attempt = trackPromise(deviceLink.connect(DEVICE_ID, WITHOUT_PROMPT));
    await advanceTime(STATE_TIMEOUT_MS);

    expect(attempt.error.reason).toBe(LINK_FAILURE.BLUETOOTH_OFF);
  });

  test('onBluetoothEnabled fires when PoweredOn follows a timeout', async () => {
    const onEnabled = addListener(deviceLink.onBluetoothEnabled);
    await settlePromise(deviceLink.scan(jest.fn()));
    await enableAdapter();

    expect(onEnabled).toHaveBeenCalledTimes(1);
  });
});

describe('while the Android state is Resetting', () => {
  test('connect waits for the adapter to turn on', async () => {
    const { deviceLink, controls } = setUpBleLink();
    controls.setAdapterState('Resetting');
    const attempt = trackPromise(deviceLink.connect(DEVICE_ID, WITH_PROMPT));
    await advanceTime(STATE_TIMEOUT_MS - 1);
    controls.setAdapterState('PoweredOn');
    await flushPromises();

    expect(attempt.status).toBe('resolved');
  });

  test('a lost connection has the reason BLUETOOTH_OFF', async () => {
    const { deviceLink, controls } = setUpBleLink();
    const onDisconnect = addListener(deviceLink.onDisconnect);
    await deviceLink.connect(DEVICE_ID, WITH_PROMPT);
    controls.setAdapterState('Resetting');
    await flushPromises();

    expect(onDisconnect.mock.calls).toEqual([[LINK_FAILURE.BLUETOOTH_OFF]]);
  });
});

describe('the native scan', () => {
  test('filters by service in low-latency mode', async () => {
    const { deviceLink, manager } = setUpBleLink();
    const startDeviceScan = jest.spyOn(manager, 'startDeviceScan');
    await settlePromise(deviceLink.scan(jest.fn()));

    expect(startDeviceScan).toHaveBeenCalledWith(
      [SERVICE_UUID],
      { scanMode: 2 },
      expect.any(Function),
    );
  });

  test.each([
    [{ localName: 'Advertised', name: 'Cached' }, 'Advertised'],
    [{ localName: null, name: 'Cached' }, 'Cached'],
  ])('reports %j under the name %s', async (names, expectedName) => {
    const { deviceLink, manager } = setUpBleLink();
    jest
      .spyOn(manager, 'startDeviceScan')
      .mockImplementation(async (_uuids, _options, listener) =>
        listener(null, { id: DEVICE_ID, rssi: -60, ...names }),
      );
    const onDevice = jest.fn();
    await settlePromise(deviceLink.scan(onDevice));

    expect(onDevice).toHaveBeenCalledWith(
      expect.objectContaining({ name: expectedName }),
    );
  });
});
