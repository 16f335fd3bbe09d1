const { defineConfig } = require('@playwright/test');
const launchOptions = require('./dev/server/chromiumLaunchOptions');

const PORT = process.env.TEST_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  // The tests mostly wait, so three share two cores well.
  workers: 3,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    baseURL,
    launchOptions,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: 'node dev/server/main.js --no-watch',
    env: { PORT },
    wait: { stdout: /Tallsprig is running/ },
    timeout: 300000,
  },
});
