import { defineConfig } from '@playwright/test';

import { PORTS } from './dev/addresses';
import { findPrerequisite } from './dev/scripts/prerequisites';

const SCREEN_FILES = 'screens/*.screens.ts';
const SCREENSHOT_LANGUAGES = ['en', 'de', 'ar', 'ur', 'bn'];

export default defineConfig<{ language: string; textSize: string }>({
  testDir: 'tests/e2e',
  outputDir: '.local/test-results',
  globalSetup: './tests/e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORTS.staticPreview}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findPrerequisite('chromium') },
  },
  projects: [
    { name: 'behaviour', testMatch: '*.test.ts' },
    { name: 'accessibility', testMatch: SCREEN_FILES },
    ...SCREENSHOT_LANGUAGES.map((language) => ({
      name: `screenshots-${language}`,
      testMatch: SCREEN_FILES,
      use: { language },
    })),
    {
      name: 'screenshots-narrow',
      testMatch: SCREEN_FILES,
      use: { language: 'de', textSize: 'XL', viewport: { width: 320, height: 640 } },
    },
  ],
});
