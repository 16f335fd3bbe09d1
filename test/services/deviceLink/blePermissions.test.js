import {
  LINK_FAILURE,
  SCAN_TIMEOUT_MS,
} from '../../../src/constants/deviceLink';
import {
  ANDROID_11,
  ANDROID_12,
  IOS,
} from '../../support/createSimulatedBleManager';
import {
  advanceTime,
  createDeferred,
  DEVICE_ID,
  expectFailure,
  flushPromises,
  setUpBleLink,
  WITH_PROMPT,
  WITHOUT_PROMPT,
} from './linkFixtures';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const setUpLink = ({ platform = ANDROID_12, hasPermission = false } = {}) => {
  const { deviceLink, controls, permissionsAndroid } = setUpBleLink({
    platform,
    hasPermission,
  });
  const requestMultiple = jest.spyOn(permissionsAndroid, 'requestMultiple');
  return { deviceLink, controls, requestMultiple };
};

/** Keeps the dialog open until the returned function grants permission. */
const deferGrant = requestMultiple => {
  const dialog = createDeferred();
  requestMultiple.mockReturnValue(dialog.promise);
  return () => dialog.resolve({ [SCAN]: 'granted', [CONNECT]: 'granted' });
};

test.each([
  [ANDROID_12, [SCAN, CONNECT]],
  [ANDROID_11, [LOCATION]],
])('scan on %j requests %j', async (platform, expectedPermissions) => {
  const { deviceLink, requestMultiple } = setUpLink({ platform });
  deviceLink.scan(jest.fn());
  await flushPromises();

  expect(requestMultiple.mock.calls).toEqual([[expectedPermissions]]);
});

test.each([
  ['on iOS', { platform: IOS }],
  ['when permission is granted', { hasPermission: true }],
])('scan requests nothing %s', async (_name, options) => {
  const { deviceLink, requestMultiple } = setUpLink(options);
  deviceLink.scan(jest.fn());
  await flushPromises();

  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each(['denied', 'never_ask_again', undefined])(
  'scan rejects when one permission result is %s',
  async result => {
    const { deviceLink, requestMultiple } = setUpLink();
    requestMultiple.mockResolvedValue({ [SCAN]: 'granted', [CONNECT]: result });

    await expectFailure(
      deviceLink.scan(jest.fn()),
      LINK_FAILURE.PERMISSION_DENIED,
    );
  },
);

test('stopScan cancels a scan that is waiting for the dialog', async () => {
  const { deviceLink, controls, requestMultiple } = setUpLink();
  const grantPermission = deferGrant(requestMultiple);
  const scan = deviceLink.scan(jest.fn());
  await flushPromises();

  deviceLink.stopScan();
  await scan;
  grantPermission();
  await flushPromises();

  expect(controls.getState().isScanning).toBe(false);
});

test('the scan timeout excludes time spent in the dialog', async () => {
  const { deviceLink, controls, requestMultiple } = setUpLink();
  const grantPermission = deferGrant(requestMultiple);
  deviceLink.scan(jest.fn());
  await advanceTime(2 * SCAN_TIMEOUT_MS);
  grantPermission();
  await advanceTime(SCAN_TIMEOUT_MS - 1);

  expect(controls.getState().isScanning).toBe(true);
});

test('a concurrent scan and connect share one dialog', async () => {
  const { deviceLink, requestMultiple } = setUpLink();
  deferGrant(requestMultiple);
  deviceLink.scan(jest.fn());
  deviceLink.connect(DEVICE_ID, WITH_PROMPT);
  await flushPromises();

  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

test('connect requests permission when canPrompt is true', async () => {
  const { deviceLink, requestMultiple } = setUpLink();
  await deviceLink.connect(DEVICE_ID, WITH_PROMPT);

  expect(requestMultiple).toHaveBeenCalledWith([SCAN, CONNECT]);
});

test('connect only checks permission when canPrompt is false', async () => {
  const { deviceLink, requestMultiple } = setUpLink();

  await expectFailure(
    deviceLink.connect(DEVICE_ID, WITHOUT_PROMPT),
    LINK_FAILURE.PERMISSION_DENIED,
  );
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a shared attempt prompts when any caller allows it', async () => {
  const { deviceLink, requestMultiple } = setUpLink();
  deviceLink.connect(DEVICE_ID, WITHOUT_PROMPT);
  await deviceLink.connect(DEVICE_ID, WITH_PROMPT);

  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

test('connect needs no location permission on Android 11', async () => {
  const { deviceLink, controls } = setUpLink({ platform: ANDROID_11 });
  await deviceLink.connect(DEVICE_ID, WITHOUT_PROMPT);

  expect(controls.getState().connectedId).toBe(DEVICE_ID);
});
