import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/constants/limits';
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

/**
 * Presses the last match, which is the one in an open dialog, if any. It waits
 * first, as a person would, so that the press is not a double tap.
 */
export const pressControl = async (name, role = 'button') => {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await runAndFlush(() =>
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)),
  );
};

export const typeText = (label, text) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const expectText = text =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectNoText = text =>
  expect(screen.queryAllByText(text)).toHaveLength(0);

/** Moves a wheel by `stepCount` items, as a screen reader does. */
export const adjustWheel = async (label, stepCount) => {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    await runAndFlush(() =>
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
  }
};
