import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { TestOptions } from '../support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results',
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: {
      viewport,
      deviceScaleFactor: 2,
      forbiddenConsoleTypes: ['error', 'warning'],
    },
  })),
});
