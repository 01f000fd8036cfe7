import { defineConfig } from '@playwright/test';

import browserTests from '../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: ['gallery.ts', 'store-screenshots.ts'],
  globalSetup: './support/global-setup.ts',
  reporter: 'dot',
  workers: '100%',
});
