import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectText,
  pressControl,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

let controls;

const getNames = async () =>
  (await controls.dump()).profiles.map(({ name }) => name);

beforeEach(async () => {
  controls = await renderApp();
});

describe('the profile form', () => {
  it('blocks a name of spaces', async () => {
    await pressControl('Add person');
    await typeText('Name', '   ');
    await pressControl('Save');
    expectText('Enter a name.');
  });

  it('adds one profile on a double tap', async () => {
    await pressControl('Add person');
    await typeText('Name', ' Theo ');
    await runAndFlush(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    });
    expect(await getNames()).toEqual(['Mina', 'Theo']);
  });

  it('returns to a screen that shows the new name', async () => {
    await pressControl(/Mina/);
    await pressControl('Edit profile');
    await typeText('Name', "O'Neil & {{co}}");
    await pressControl('Save');
    expectText("O'Neil & {{co}}");
  });
});
