import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.check.ts',
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results',
});
