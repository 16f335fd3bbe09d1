import {
  LINK_FAILURE,
  SCAN_TIMEOUT_MS,
} from '../../../../src/constants/deviceLink';
import {
  advanceTime,
  expectFailure,
  flushPromises,
  trackPromise,
} from '../linkFixtures';

const NEW_DEVICE = { id: 'attic', name: 'Attic sensor', rssi: -70 };

export const describeScanContract = setUpLink =>
  describe('scanning', () => {
    let deviceLink;
    let controls;
    let onDevice;

    beforeEach(() => {
      ({ deviceLink, controls } = setUpLink());
      onDevice = jest.fn();
    });

    test('reports each nearby device', async () => {
      deviceLink.scan(onDevice);
      await flushPromises();

      expect(onDevice).toHaveBeenCalledWith({
        id: 'hall-sensor',
        name: 'Hall sensor',
        rssi: -52,
      });
      expect(onDevice).toHaveBeenCalledWith({
        id: 'sensor-7f21',
        name: 'Sensor 7F21',
        rssi: -86,
      });
    });

    test('reports a missing name and rssi as null', async () => {
      controls.setNearbyDevices([{ id: 'a' }]);
      deviceLink.scan(onDevice);
      await flushPromises();

      expect(onDevice).toHaveBeenCalledWith({
        id: 'a',
        name: null,
        rssi: null,
      });
    });

    test('reports a device that appears during the scan', async () => {
      deviceLink.scan(onDevice);
      await advanceTime(5000);
      controls.setNearbyDevices([NEW_DEVICE]);
      await flushPromises();

      expect(onDevice).toHaveBeenLastCalledWith(NEW_DEVICE);
    });

    test('ends exactly at the timeout', async () => {
      const scan = trackPromise(deviceLink.scan(onDevice));
      await advanceTime(SCAN_TIMEOUT_MS - 1);
      expect(scan.status).toBe('pending');

      await advanceTime(1);
      expect(scan.status).toBe('resolved');
      expect(controls.getState().isScanning).toBe(false);
    });

    test('ends on stopScan', async () => {
      const scan = trackPromise(deviceLink.scan(onDevice));
      await flushPromises();
      deviceLink.stopScan();
      await flushPromises();

      expect(scan.status).toBe('resolved');
      expect(controls.getState().isScanning).toBe(false);
      expect(jest.getTimerCount()).toBe(0);
    });

    test('reports nothing when stopped immediately', async () => {
      deviceLink.scan(onDevice);
      deviceLink.stopScan();
      await flushPromises();

      expect(onDevice).not.toHaveBeenCalled();
    });

    test('a second scan replaces the first', async () => {
      const firstScan = trackPromise(deviceLink.scan(onDevice));
      await flushPromises();
      const onSecondScanDevice = jest.fn();
      deviceLink.scan(onSecondScanDevice);
      controls.setNearbyDevices([NEW_DEVICE]);
      await flushPromises();

      expect(firstScan.status).toBe('resolved');
      expect(onDevice).not.toHaveBeenCalledWith(NEW_DEVICE);
      expect(onSecondScanDevice).toHaveBeenCalledWith(NEW_DEVICE);
    });

    test('a second scan has its own timeout', async () => {
      deviceLink.scan(onDevice);
      await advanceTime(10000);
      deviceLink.scan(onDevice);
      await advanceTime(SCAN_TIMEOUT_MS - 1);

      expect(controls.getState().isScanning).toBe(true);
    });

    test('omits unreachable devices', async () => {
      controls.setFailure(LINK_FAILURE.UNREACHABLE);
      deviceLink.scan(onDevice);
      await advanceTime(SCAN_TIMEOUT_MS);

      expect(onDevice).not.toHaveBeenCalled();
    });

    test.each([
      LINK_FAILURE.BLUETOOTH_OFF,
      LINK_FAILURE.PERMISSION_DENIED,
      LINK_FAILURE.LOCATION_OFF,
      LINK_FAILURE.UNSUPPORTED,
      LINK_FAILURE.SCAN_FAILED,
    ])('rejects with %s', async reason => {
      controls.setFailure(reason);

      await expectFailure(deviceLink.scan(onDevice), reason);
      expect(controls.getState().isScanning).toBe(false);
    });

    test('rejects when Bluetooth is turned off during the scan', async () => {
      const scan = deviceLink.scan(onDevice);
      await advanceTime(1000);
      controls.setFailure(LINK_FAILURE.BLUETOOTH_OFF);

      await expectFailure(scan, LINK_FAILURE.BLUETOOTH_OFF);
    });
  });
