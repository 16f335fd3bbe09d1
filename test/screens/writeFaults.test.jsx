import { screen } from '@testing-library/react-native';
import {
  createHousehold,
  createRecord,
  REMINDER,
  STEADY_READINGS,
} from '../support/fixtures';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { installFakeTimers, TEST_NOW } from '../support/timers';

installFakeTimers();

const FAILURE_PATTERN = /couldn't|not saved/i;

const HOUSEHOLD = createHousehold({
  measurements: [createRecord(119, '2027-01-04T09:00')],
  reminders: [REMINDER],
});

// A step is the name of a button, or a function of the stand-ins' controls.
const createTypeStep = (label, text) => () => typeText(label, text);
const createPressStep = (name, role) => () => pressControl(name, role);
const loadSteadyScript = ({ device }) => device.script(STEADY_READINGS, 1);
const dropConnection = ({ device }) => runAndFlush(device.drop);
const offerSpreadsheet = ({ files }) =>
  files.offer('a.csv', 'Date,Mina,Ben\n2025-03-14,110,149');

/** In each flow, the last step is the one that writes. */
const FLOWS = {
  'finishing Welcome': [
    'Settings',
    'Erase all data',
    'Erase everything',
    'Skip',
  ],
  'saving the device': [
    /^Wall device/,
    createTypeStep('Mount height', '210'),
    'Save',
  ],
  reconnecting: ['Measure', dropConnection, 'Reconnect'],
  'forgetting the device': ['Settings', 'Forget device', 'Forget'],
  'adding a profile': ['Add person', createTypeStep('Name', 'Theo'), 'Save'],
  'editing a profile': [
    /^Mina/,
    'Edit profile',
    createTypeStep('Name', 'Mia'),
    'Save',
  ],
  'deleting a profile': [/^Mina/, 'Edit profile', 'Delete', 'Delete'],
  measuring: [loadSteadyScript, 'Measure', 'Start'],
  'undoing a measurement': [loadSteadyScript, 'Measure', 'Start', 'Undo'],
  'entering a height': [
    'Measure',
    'Enter manually',
    createTypeStep('Height', '120'),
    'Save',
  ],
  'editing a record': [
    /^Mina/,
    /Manual/,
    createTypeStep('Height', '120'),
    'Save',
  ],
  'deleting a record': [/^Mina/, /Manual/, 'Delete'],
  'undoing a deletion': [/^Mina/, /Manual/, 'Delete', 'Undo'],
  'adding a reminder': [
    'Reminders',
    'Add reminder',
    createPressStep('Friday', 'checkbox'),
    'Save',
  ],
  'switching a reminder': ['Reminders', createPressStep(/19:00/, 'switch')],
  'deleting a reminder': ['Reminders', /^19:00/, 'Delete', 'Delete'],
  'changing the unit': ['Settings', createPressStep('ft/in', 'radio')],
  'changing the language': [
    'Settings',
    /^Language/,
    createPressStep('Deutsch', 'radio'),
  ],
  exporting: ['Settings', /^Export CSV/],
  importing: [offerSpreadsheet, 'Settings', 'Import CSV', 'Import'],
  erasing: ['Settings', 'Erase all data', 'Erase everything'],
};

// New ids are random, and scheduledIds mirror the system rather than user input.
const readUserData = async controls =>
  JSON.stringify(await controls.dump(), (key, value) =>
    key === 'scheduledIds' ? undefined : value,
  ).replace(/[0-9a-f-]{36}/g, 'uuid');

const runFlow = async (steps, failingWriteNumber = Infinity) => {
  jest.setSystemTime(new Date(TEST_NOW));
  const controls = await renderApp(HOUSEHOLD);
  const runStep = async step => {
    await (typeof step === 'function' ? step(controls) : pressControl(step));
    await advanceTime(50);
  };
  for (const step of steps.slice(0, -1)) {
    await runStep(step);
  }

  const dataBefore = await readUserData(controls);
  const writeCountBefore = controls.database.getWriteCount();
  controls.database.failWrite(failingWriteNumber);
  await runStep(steps.at(-1));

  const outcome = {
    dataBefore,
    dataAfter: await readUserData(controls),
    writeCount: controls.database.getWriteCount() - writeCountBefore,
    isFailureShown: screen.queryAllByText(FAILURE_PATTERN).length > 0,
  };
  screen.unmount();
  return outcome;
};

it.each(Object.entries(FLOWS))(
  'any failed write while %s is reported and leaves nothing half saved',
  async (_name, steps) => {
    const success = await runFlow(steps);
    expect(success.writeCount).toBeGreaterThan(0);
    expect(success.isFailureShown).toBe(false);

    for (let number = 1; number <= success.writeCount; number += 1) {
      const failure = await runFlow(steps, number);
      expect(failure.isFailureShown).toBe(true);
      expect([failure.dataBefore, success.dataAfter]).toContain(
        failure.dataAfter,
      );
    }
  },
);
