import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStandIns } from '../support/createTestStandIns';
import { createHousehold } from '../support/fixtures';
import {
  expectText,
  launchApp,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

describe('Welcome', () => {
  it('leads through three steps to Device setup', async () => {
    await renderApp({});
    fireEvent(screen.getByTestId('welcome-pager'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 560 } },
    });
    expectText('Mount it on the wall');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Start');
    expectText('Device setup');
  });

  it('skips to an empty Home', async () => {
    await renderApp({});
    await pressControl('Skip');
    expectText('Add your first family member');
    expectText('Not set up');
  });
});

describe('a database that cannot be used', () => {
  it('is left untouched when it is corrupt', async () => {
    const { services, controls } = await createTestStandIns(null, {
      bytes: new Uint8Array(4096).fill(7),
    });
    await launchApp(services);
    expectText("Your records couldn't be opened");
    expect(controls.database.getWriteCount()).toBe(0);
  });

  it('asks for an update when it is from a newer version', async () => {
    const { services } = await createTestStandIns(createHousehold());
    await (await services.openDatabase()).execute('PRAGMA user_version = 99');
    await launchApp(services);
    expectText('Update Tallsprig to continue');
  });

  it('does not leave the splash screen up', async () => {
    const { services, controls } = await createTestStandIns(createHousehold());
    const hideSplash = jest.spyOn(services.system, 'hideSplash');
    controls.database.setReadsFailing(true);
    await launchApp(services);
    expect(hideSplash).toHaveBeenCalled();
  });

  it('opens on retry once the fault has passed', async () => {
    const { services, controls } = await createTestStandIns(createHousehold());
    controls.database.setReadsFailing(true);
    await launchApp(services);
    controls.database.setReadsFailing(false);
    await pressControl('Try again');
    expectText('Mina');
  });
});

describe('a render error', () => {
  it('is reported, and the app recovers on retry', async () => {
    const { services } = await createTestStandIns(createHousehold());
    const error = new Error('setKeepAwake failed');
    const reportError = jest.spyOn(services.crashReporter, 'reportError');
    jest.spyOn(services.system, 'setKeepAwake').mockImplementationOnce(() => {
      throw error;
    });
    await launchApp(services);
    await pressControl('Measure');
    // React logs the error that the boundary catches.
    console.error.mockClear();

    expect(reportError).toHaveBeenCalledWith(error);
    await pressControl('Try again');
    expectText('Your family');
  });
});
