import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { createSampleFamily } from '../../dev/sampleData/createSampleFamily';
import { ROUTES } from '../../src/constants/routes';
import {
  computeNativeLayout,
  getTextContent,
} from '../support/computeNativeLayout';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { installFakeTimers } from '../support/timers';

installFakeTimers();

const WINDOW_SIZE = { width: 390, height: 844 };

/** The buttons that lead from Home to each screen. */
const PATHS = {
  [ROUTES.HOME]: [],
  [ROUTES.WELCOME]: ['Settings', 'Erase all data', 'Erase everything'],
  [ROUTES.DEVICE_SETUP]: [/^Wall device/],
  [ROUTES.PROFILE_EDIT]: [/^Mina/, 'Edit profile'],
  [ROUTES.PROFILE_DETAIL]: [/^Mina/],
  [ROUTES.RECORD_EDIT]: [/^Mina/, /Sensor/],
  [ROUTES.GROWTH]: [/^Mina/, /percentile/],
  [ROUTES.FAMILY]: ['Family'],
  [ROUTES.REMINDERS]: ['Reminders'],
  [ROUTES.REMINDER_EDIT]: ['Reminders', 'Add reminder'],
  [ROUTES.SETTINGS]: ['Settings'],
  [ROUTES.LANGUAGE]: ['Settings', /^Language/],
  [ROUTES.IMPORT]: ['Settings', 'Import CSV'],
  [ROUTES.MEASURE]: ['Measure', 'Mina'],
  [ROUTES.MANUAL_ENTRY]: ['Measure', 'Mina', 'Enter manually'],
  'a saved result': ['Measure', 'Theo', 'Start'],
  'an empty Home': ['Settings', 'Erase all data', 'Erase everything', 'Skip'],
  'a dialog': ['Settings', 'Erase all data'],
  'the profile sheet': ['Measure'],
  'the time sheet': [/^Mina/, /Sensor/, /^Time/],
};

const NATIVE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

const listLayers = element => [
  ...(['RNSScreen', 'Modal'].includes(element.type) ? [element] : []),
  ...(element.children ?? []).flatMap(listLayers),
];

const describeControls = async errata => {
  const frontLayer = listLayers(screen.toJSON()).at(-1);
  const sizes = await computeNativeLayout(frontLayer, WINDOW_SIZE, errata);
  return sizes
    .filter(
      ({ element }) =>
        element.props.role || /ScrollView|TextInput/.test(element.type),
    )
    .map(({ element, width, height }) => {
      const name = element.props.accessibilityLabel ?? getTextContent(element);
      return `${name.slice(0, 24)}: ${width} × ${height}`;
    });
};

const openPath = async path => {
  const controls = await renderApp(createSampleFamily({ recordCount: 20 }));
  controls.files.offer(
    'heights.csv',
    'Date,Ada\n2025-03-14,112\n2025-02-30,113',
  );
  for (const name of path) {
    await pressControl(name);
  }
  await advanceTime(5000);
};

beforeEach(() => {
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 1 } });
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
});

// On a phone, an auto-sized parent of a flexGrow child fills all available space.
// The preview cannot show that, so each screen is laid out both ways.
it.each(Object.entries(PATHS))(
  '%s has the same layout on a phone as under CSS',
  async (_name, path) => {
    await openPath(path);
    expect(await describeControls('ALL')).toEqual(
      await describeControls('NONE'),
    );
  },
);

it('applies the compiled classes to the layout', async () => {
  await openPath(PATHS[ROUTES.MEASURE]);
  expect(await describeControls('ALL')).toEqual(
    expect.arrayContaining(['Close: 44 × 44', 'Start: 354 × 54']),
  );
});

it('covers every route', () => {
  expect(Object.keys(PATHS)).toEqual(
    expect.arrayContaining(Object.values(ROUTES)),
  );
});
