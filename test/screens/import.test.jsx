import { createHousehold } from '../support/fixtures';
import {
  advanceTime,
  expectText,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

let controls;

const pressAndWait = async name => {
  await pressControl(name);
  await advanceTime(100);
};

const openFile = async text => {
  controls.files.offer('heights.csv', text);
  await pressAndWait('Import CSV');
};

beforeEach(async () => {
  controls = await renderApp(createHousehold({ profiles: [] }));
});

describe('Import', () => {
  it('stays on Home when the picker is cancelled', async () => {
    await pressAndWait('Import CSV');
    expectText('Add your first family member');
  });

  it('names the fix for text that is not UTF-8', async () => {
    await openFile('J\uFFFDrg');
    expectText(/save it as CSV UTF-8/);
  });

  it('lists bad rows before anything is saved', async () => {
    await openFile('name,date,cm\nAda,2025-03-14,112.4\nAda,2025-02-30,113');
    ['1 measurement', 'Line 3', 'No such date: 2025-02-30'].forEach(expectText);
    expect((await controls.dump()).profiles).toEqual([]);
  });

  it('asks one question at a time, then saves', async () => {
    await openFile('date,height\n03/04/2025,33');
    await typeText('Name', 'Noa');
    for (const name of ['Continue', '3 April 2025', 'Inches', 'Import']) {
      await pressAndWait(name);
    }
    ['Noa', '83.8 cm', '3 Apr 2025'].forEach(expectText);
  });

  it('leaves out a person who is unticked', async () => {
    await openFile('Date,Ada,Door\n2025-03-14,112.4,200');
    await pressControl(/Door/, 'checkbox');
    await pressAndWait('Import');
    expect((await controls.dump()).profiles).toMatchObject([{ name: 'Ada' }]);
  });

  it('shows progress while saving', async () => {
    await openFile('Date,Ada\n2025-03-14,112.4');
    await pressControl('Import');
    expectText('Importing…');
  });
});
