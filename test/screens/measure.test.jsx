import { screen } from '@testing-library/react-native';
import {
  createHousehold,
  createReadings,
  createRecord,
  getDaysAgo,
  MINA,
  repeatValue,
  STEADY_READINGS,
  THEO,
} from '../support/fixtures';
import {
  advanceTime,
  expectNoText,
  expectText,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

const TIMEOUT_MESSAGE =
  "Couldn't get a steady reading — stand still under the sensor";

let controls;

const openMeasure = async overrides => {
  controls = await renderApp(createHousehold(overrides));
  await pressControl('Measure');
};

const emitReadings = readings =>
  runAndFlush(() => readings.forEach(controls.device.emitReading));

const runWithReadings = async readings => {
  controls.device.script([]);
  await pressControl('Start');
  await emitReadings(readings);
};

const getRecords = async () => (await controls.dump()).measurements;

describe('Measure for one person', () => {
  beforeEach(() => openMeasure());

  it('shows the live height and the count of steady readings', async () => {
    await runWithReadings(STEADY_READINGS.slice(0, 3));
    expectText('119.8 cm');
    expectText('3 of 5 steady readings · 20 s left');
  });

  it.each([
    ['no_target', 'Step under the sensor'],
    ['unstable', 'Too much movement'],
    ['error', 'The sensor is having trouble'],
    [2200, 'Reading out of range'],
  ])('coaches on %p with "%s"', async (value, advice) => {
    await runWithReadings(createReadings([1000, value]));
    expectText(advice);
  });

  it('saves a person who steps in after floor readings', async () => {
    await runWithReadings(
      createReadings([...repeatValue(2200, 6), ...repeatValue(1002, 5)]),
    );
    expect(await getRecords()).toMatchObject([{ heightCm: 119.8 }]);
  });

  it.each([
    ['silence', [], [TIMEOUT_MESSAGE]],
    ['the floor', repeatValue(2200, 40), ['Reading out of range']],
    ['errors', repeatValue('error', 40), [TIMEOUT_MESSAGE, /reports a fault/]],
  ])('explains 20 s of %s and offers Retry', async (_name, values, texts) => {
    await runWithReadings(createReadings(values));
    await advanceTime(20000);
    [...texts, 'Retry'].forEach(expectText);
  });

  it('vibrates and announces a save', async () => {
    await runWithReadings(STEADY_READINGS);
    expect(controls.system.getState()).toMatchObject({
      vibrationCount: 1,
      announcements: expect.arrayContaining(['Saved 119.8 cm for Mina']),
    });
  });

  it('offers Undo for 10 s', async () => {
    await runWithReadings(STEADY_READINGS);
    await advanceTime(9900);
    expectText('Undo');
    await advanceTime(100);
    expectNoText('Undo');
  });

  it('prompts to reconnect after a disconnect during a run', async () => {
    await runWithReadings(STEADY_READINGS.slice(0, 4));
    await runAndFlush(controls.device.drop);
    expectText('Device disconnected');
    await pressControl('Reconnect');
    expectText('Stand tall first');
  });

  it('keeps a height whose write failed, and saves it on retry', async () => {
    controls.database.failWrite(1);
    await runWithReadings(STEADY_READINGS);
    expectText('Not saved');
    expectText('119.8 cm');
    await pressControl('Retry saving');
    expect(await getRecords()).toMatchObject([{ heightCm: 119.8 }]);
  });

  it('asks before closing on an unsaved height', async () => {
    controls.database.failWrite(1);
    await runWithReadings(STEADY_READINGS);
    await pressControl('Close');
    expectText('Leave without saving?');
  });

  it.each(['Close', 'Enter manually', /Change person/])(
    'cancels the run when %s is pressed',
    async name => {
      await runWithReadings(STEADY_READINGS.slice(0, 4));
      await pressControl(name);
      await emitReadings(STEADY_READINGS.slice(4));
      expect(await getRecords()).toEqual([]);
    },
  );

  it('keeps the screen awake only while it is in front', async () => {
    expect(controls.system.getState().isKeptAwake).toBe(true);
    await pressControl('Enter manually');
    expect(controls.system.getState().isKeptAwake).toBe(false);
  });

  it('warns when a reading reports a low battery', async () => {
    await runWithReadings([{ ...STEADY_READINGS[0], battery: 9 }]);
    expectText('Device battery is low');
  });
});

describe('Measure with an earlier record', () => {
  it('shows the change since that record', async () => {
    await openMeasure({ measurements: [createRecord(119.3, getDaysAgo(4))] });
    await runWithReadings(STEADY_READINGS);
    expectText('+0.5 cm');
  });

  it('saves a large jump and queries it with its time span', async () => {
    await openMeasure({ measurements: [createRecord(113.7, getDaysAgo(365))] });
    await runWithReadings(STEADY_READINGS);
    expectText('Check this reading?');
    expectText(/\+6\.1 cm in 12 months/);
    expect(await getRecords()).toHaveLength(2);
  });
});

describe('Measure for siblings', () => {
  it('stops offering Next once everyone is measured', async () => {
    await openMeasure({ profiles: [MINA, THEO] });
    await pressControl('Theo');
    await runWithReadings(STEADY_READINGS);
    await pressControl('Next: Mina');
    await runWithReadings(STEADY_READINGS);
    expectNoText(/^Next/);
  });
});

describe('Measure before setup', () => {
  it('leads to Device setup when no device is paired', async () => {
    await openMeasure({ device: null });
    await pressControl('Set up device');
    expectText('Hall sensor');
  });

  it('leads to the profile form when the household is empty', async () => {
    await openMeasure({ profiles: [] });
    await pressControl('Add family member');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});
