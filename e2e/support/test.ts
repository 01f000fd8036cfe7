import { expect, test as base } from '@playwright/test';

import { App } from './app';

export { expect };

/** `app` is the build with the fake store, and `release` is what ships. Every test also requires a clean console. */
export const test = base.extend<{ app: App; release: App }>({
  page: async ({ page }, run) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(String(error.stack)));
    page.on('console', (message) => {
      // The browser itself reports each request to the backend that a test makes fail.
      const isFailedCall =
        message.location().url.includes('/functions/v1/') ||
        message.text().includes('ERR_INTERNET_DISCONNECTED');
      if (['error', 'warning'].includes(message.type()) && !isFailedCall) complaints.push(message.text());
    });
    await run(page);
    expect(complaints).toEqual([]);
  },
  app: ({ page }, run) => run(new App(page, process.env.TEST_URL)),
  release: ({ page }, run) => run(new App(page, process.env.RELEASE_URL)),
});
