import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on any uncaught error in the app. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      console.error(`console.error in the app: ${message.text()} (${message.location().url})`);
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
