// Usage: npm run screenshots [-- VARIANT_NAME_PATTERN]
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { createAppDriver } from '../browser/createAppDriver';
import launchOptions from '../server/chromiumLaunchOptions';
import { startPreviewServer } from '../server/startPreviewServer';
import { runTour } from '../tours/runTour';
import { LONGEST_NAME, TOURS } from '../tours/tours';

const PORT = Number(process.env.PORT ?? 8094);
const OUTPUT_DIRECTORY = 'build/screenshots';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

const VARIANTS = {
  'light-390': { viewport: PHONE, language: 'en' },
  'dark-390': { viewport: PHONE, language: 'en', colorScheme: 'dark' },
  'german-320': {
    viewport: SMALL_PHONE,
    language: 'de',
    unit: 'ftin',
    firstName: LONGEST_NAME,
  },
  'korean-dark-320': {
    viewport: SMALL_PHONE,
    language: 'ko',
    colorScheme: 'dark',
  },
  tablet: { viewport: TABLET, language: 'en' },
};

const README_VARIANT = 'light-390';
const README_STATES = ['home', 'measure-saved', 'profile', 'growth', 'family'];

const getImagePath = (variantName, stateName) =>
  `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png`;

const captureVariant = async (browser, baseURL, variantName) => {
  const { viewport, colorScheme, ...variant } = VARIANTS[variantName];
  for (const tour of Object.values(TOURS)) {
    const page = await browser.newPage({
      baseURL,
      viewport,
      colorScheme,
      locale: 'en-GB',
    });
    const app = createAppDriver(page);
    await app.loadPage();
    await runTour(tour, app, variant, stateName =>
      page.screenshot({ path: getImagePath(variantName, stateName) }),
    );
    await page.close();
  }
};

const writeReadmeImage = () =>
  sharp(
    README_STATES.map(stateName => getImagePath(README_VARIANT, stateName)),
    { join: { across: README_STATES.length, shim: 16, background: '#DFE5DC' } },
  ).toFile('docs/screens.png');

const takeScreenshots = async namePattern => {
  const baseURL = await startPreviewServer({ port: PORT });
  const browser = await chromium.launch(launchOptions);
  const variantNames = Object.keys(VARIANTS).filter(name =>
    namePattern.test(name),
  );
  await Promise.all(
    variantNames.map(name => captureVariant(browser, baseURL, name)),
  );
  await browser.close();
  if (variantNames.includes(README_VARIANT)) {
    await writeReadmeImage();
  }
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
};

// Metro's server and workers would keep the process alive.
takeScreenshots(new RegExp(process.argv[2] ?? '')).then(() => process.exit());
