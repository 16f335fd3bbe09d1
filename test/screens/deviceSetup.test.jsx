import { screen } from '@testing-library/react-native';
import { LINK_FAILURE } from '../../src/constants/deviceLink';
import {
  createHousehold,
  createReadings,
  createRecord,
  DEVICE,
  repeatValue,
} from '../support/fixtures';
import {
  advanceTime,
  expectText,
  pressControl,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

let controls;

const openDeviceSetup = () => pressControl(/^Wall device/);

const saveAndReadDevice = async () => {
  await pressControl('Save');
  return (await controls.dump()).device;
};

describe('pairing', () => {
  beforeEach(async () => {
    const measurements = [createRecord(181, '2026-12-01')];
    controls = await renderApp(createHousehold({ device: null, measurements }));
  });

  it('lists devices with their signal strength', async () => {
    await openDeviceSetup();
    ['Hall sensor', 'Strong signal', 'Sensor 7F21', 'Weak signal'].forEach(
      expectText,
    );
  });

  it('shows "No device found" after 15 s', async () => {
    controls.device.setNearbyDevices([]);
    await openDeviceSetup();
    await advanceTime(15000);
    expectText('No device found');
    await pressControl('Retry');
    expectText('Looking for devices…');
  });

  it('resumes the scan when Bluetooth is turned on', async () => {
    controls.device.setFailure(LINK_FAILURE.BLUETOOTH_OFF);
    await openDeviceSetup();
    expectText(/Turn on Bluetooth/);
    await runAndFlush(() => controls.device.setFailure(null));
    expectText('Hall sensor');
  });

  it('links to settings when permission is denied', async () => {
    controls.device.setFailure(LINK_FAILURE.PERMISSION_DENIED);
    await openDeviceSetup();
    await pressControl('Open settings');
    expect(controls.system.getState().openSettingsCount).toBe(1);
  });

  it('explains a failed connection', async () => {
    await openDeviceSetup();
    controls.device.setFailure(LINK_FAILURE.UNREACHABLE);
    await pressControl(/Hall sensor/);
    expectText("Couldn't connect");
  });

  it('warns when the mount is lower than someone on record', async () => {
    await openDeviceSetup();
    await pressControl(/Hall sensor/);
    await typeText('Mount height', '180');
    expectText('Too low for Mina');
  });

  it('blocks a mount height outside the range', async () => {
    await openDeviceSetup();
    await pressControl(/Hall sensor/);
    await typeText('Mount height', '251');
    expect(await saveAndReadDevice()).toBeNull();
    expectText('Enter a height between 150 cm and 250 cm.');
  });

  it('stops scanning when the screen is left', async () => {
    await openDeviceSetup();
    await pressControl('Back');
    expect(controls.device.getState().isScanning).toBe(false);
  });
});

describe('the mount height in feet and inches', () => {
  beforeEach(async () => {
    controls = await renderApp(
      createHousehold({
        device: { ...DEVICE, mountHeightCm: 220.1 },
        settings: { unit: 'ftin' },
      }),
    );
    await openDeviceSetup();
  });

  it('is unchanged when saved untouched', async () => {
    expect((await saveAndReadDevice()).mountHeightCm).toBe(220.1);
  });

  it('is stored in centimetres when edited', async () => {
    await typeText('Mount height, inches', '0');
    expect((await saveAndReadDevice()).mountHeightCm).toBe(213.4);
  });
});

describe('calibration', () => {
  const calibrateWith = async distances => {
    controls = await renderApp();
    await openDeviceSetup();
    controls.device.script(createReadings(distances), 100);
    await pressControl('Calibrate');
    await advanceTime(500);
  };

  it('stores the median floor distance as the mount height', async () => {
    await calibrateWith([2184, 2180, 2183, 2181, 2185]);
    const calibratedAt = new Date().toISOString();
    expect(await saveAndReadDevice()).toMatchObject({
      mountHeightCm: 218.3,
      calibratedAt,
    });
  });

  it('clears calibratedAt when the height is then typed over', async () => {
    await calibrateWith(repeatValue(2183, 5));
    await typeText('Mount height', '219');
    expect((await saveAndReadDevice()).calibratedAt).toBeNull();
  });

  it.each([
    [1002, 'Something is in the way'],
    [2700, 'The floor is too far away'],
  ])('refuses %d mm and keeps the old height', async (distanceMm, cause) => {
    await calibrateWith(repeatValue(distanceMm, 5));
    expectText(cause);
    await pressControl('Cancel');
    expect(screen.getByLabelText('Mount height')).toHaveDisplayValue('220.0');
  });

  it.each([
    ['Use 190.0 cm', 190],
    ['Keep 220.0 cm', 220],
  ])('applies "%s" to a result over 5 cm away', async (choice, expectedCm) => {
    await calibrateWith(repeatValue(1900, 5));
    await pressControl(choice);
    expect((await saveAndReadDevice()).mountHeightCm).toBe(expectedCm);
  });

  it('times out after 20 s', async () => {
    await calibrateWith([]);
    await advanceTime(19500);
    expectText('No steady reading');
  });
});
