import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from '../../dev/browser/createAppDriver';

/** Adds `app`, a loaded preview. A test fails on any console or page error. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });

    const app = createAppDriver(page);
    await app.loadPage();
    await provideFixture(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
