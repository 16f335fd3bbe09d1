import { LINK_FAILURE } from '../../../../src/constants/deviceLink';
import {
  addListener,
  DEVICE_ID,
  expectFailure,
  flushPromises,
  OTHER_DEVICE_ID,
  settlePromise,
  WITH_PROMPT,
} from '../linkFixtures';

const DEVICE_INFO = { firmware: '1.2.0', battery: 82 };

export const describeConnectionContract = setUpLink =>
  describe('connecting', () => {
    let deviceLink;
    let controls;
    let onDisconnect;

    const connect = (deviceId = DEVICE_ID) =>
      deviceLink.connect(deviceId, WITH_PROMPT);

    const applyFailure = async failure => {
      controls.setFailure(failure);
      await flushPromises();
    };

    beforeEach(() => {
      ({ deviceLink, controls } = setUpLink());
      onDisconnect = addListener(deviceLink.onDisconnect);
    });

    test('resolves with the firmware and battery', async () => {
      await expect(connect()).resolves.toEqual(DEVICE_INFO);
      expect(controls.getState().connectedId).toBe(DEVICE_ID);
    });

    test('concurrent calls for one id both resolve', async () => {
      const results = await Promise.all([connect(), connect()]);

      expect(results).toEqual([DEVICE_INFO, DEVICE_INFO]);
    });

    test('connecting again does not interrupt a run', async () => {
      await connect();
      await deviceLink.start();

      await expect(connect()).resolves.toEqual(DEVICE_INFO);
      expect(controls.getState().isStreaming).toBe(true);
    });

    test('another id replaces the connection without onDisconnect', async () => {
      await connect();
      await connect(OTHER_DEVICE_ID);

      expect(controls.getState().connectedId).toBe(OTHER_DEVICE_ID);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test('another id aborts a pending attempt', async () => {
      const firstAttempt = connect();
      connect(OTHER_DEVICE_ID);

      await expectFailure(firstAttempt, LINK_FAILURE.DISCONNECTED);
      expect(controls.getState().connectedId).toBe(OTHER_DEVICE_ID);
    });

    test.each([
      LINK_FAILURE.BLUETOOTH_OFF,
      LINK_FAILURE.PERMISSION_DENIED,
      LINK_FAILURE.UNSUPPORTED,
      LINK_FAILURE.UNREACHABLE,
      LINK_FAILURE.INCOMPATIBLE,
    ])('rejects with %s without onDisconnect', async reason => {
      controls.setFailure(reason);

      await expectFailure(connect(), reason);
      expect(controls.getState().connectedId).toBeNull();
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test('an unknown id is unreachable', async () => {
      await expectFailure(connect('unknown'), LINK_FAILURE.UNREACHABLE);
    });

    test('does not need location services', async () => {
      controls.setFailure(LINK_FAILURE.LOCATION_OFF);

      await expect(connect()).resolves.toEqual(DEVICE_INFO);
    });

    test('succeeds after a failed attempt', async () => {
      controls.setFailure(LINK_FAILURE.UNREACHABLE);
      await settlePromise(connect());
      controls.setFailure(null);

      await expect(connect()).resolves.toEqual(DEVICE_INFO);
    });

    test('disconnect closes the connection without onDisconnect', async () => {
      await connect();
      await deviceLink.disconnect();
      await flushPromises();

      expect(controls.getState().connectedId).toBeNull();
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test('disconnect resolves without a connection', async () => {
      await expect(deviceLink.disconnect()).resolves.toBeUndefined();
    });

    test('disconnect aborts a pending attempt', async () => {
      const attempt = connect();
      deviceLink.disconnect();

      await expectFailure(attempt, LINK_FAILURE.DISCONNECTED);
      expect(controls.getState().connectedId).toBeNull();
    });

    test('reconnects without awaiting disconnect', async () => {
      await connect();
      deviceLink.disconnect();
      await settlePromise(connect());

      expect(controls.getState().connectedId).toBe(DEVICE_ID);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test.each([
      [LINK_FAILURE.UNREACHABLE, LINK_FAILURE.DISCONNECTED],
      [LINK_FAILURE.BLUETOOTH_OFF, LINK_FAILURE.BLUETOOTH_OFF],
    ])('%s fires onDisconnect once with %s', async (failure, reason) => {
      await connect();
      await applyFailure(failure);

      expect(onDisconnect.mock.calls).toEqual([[reason]]);
    });

    test('an onDisconnect listener can reconnect immediately', async () => {
      await connect();
      onDisconnect.mockImplementation(() => connect());
      controls.drop();
      await flushPromises();

      expect(controls.getState().connectedId).toBe(DEVICE_ID);
      expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    test('onBluetoothEnabled fires once when Bluetooth turns on', async () => {
      const onEnabled = addListener(deviceLink.onBluetoothEnabled);
      await applyFailure(LINK_FAILURE.BLUETOOTH_OFF);
      await settlePromise(connect());
      await applyFailure(null);

      expect(onEnabled).toHaveBeenCalledTimes(1);
    });

    test('onBluetoothEnabled does not fire for the initial state', async () => {
      const onEnabled = addListener(deviceLink.onBluetoothEnabled);
      await connect();

      expect(onEnabled).not.toHaveBeenCalled();
    });
  });
