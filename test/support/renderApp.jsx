import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import { createTestStandIns } from './createTestStandIns';
import { createHousehold } from './fixtures';
import { flushPromises } from './timers';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `callback`, then lets promises and the renders they cause complete. */
export const runAndFlush = async callback => {
  await act(async () => {
    await callback?.();
    await flushPromises();
  });
  await act(flushPromises);
};

export const advanceTime = durationMs =>
  runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));

export const launchApp = async services => {
  render(<App services={services} safeAreaMetrics={SAFE_AREA_METRICS} />);
  await runAndFlush();
};

/** Renders the whole app on seeded stand-ins, and returns their controls. */
export const renderApp = async (data = createHousehold()) => {
  const { services, controls } = await createTestStandIns(data);
  await launchApp(services);
  return controls;
};

/** Presses the last match, which is the one in an open dialog, if any. */
export const pressControl = (name, role = 'button') =>
  runAndFlush(() => {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  });

export const typeText = (label, text) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const expectText = text =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectNoText = text =>
  expect(screen.queryAllByText(text)).toHaveLength(0);

export const pickWheelItem = (wheelLabel, name) =>
  runAndFlush(() =>
    fireEvent.press(within(screen.getByLabelText(wheelLabel)).getByText(name)),
  );
