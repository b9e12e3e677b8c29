import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.check.ts',
  globalSetup: ['../support/global-setup.ts', './certificate.ts'],
  outputDir: '../../test-results',
  use: { ...baseConfig.use, ignoreHTTPSErrors: true },
});
