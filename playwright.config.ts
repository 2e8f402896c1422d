import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './dev/chromium';
import { OUTPUT_DIRECTORY } from './dev/paths';
import { PHONE, type CaptureOptions } from './e2e/support/capture';

// Workers load this file again and inherit the variable. It keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig<CaptureOptions>({
  testDir: 'e2e',
  outputDir: path.join(
    OUTPUT_DIRECTORY,
    'test-results',
    process.env.E2E_RUN_ID,
  ),
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE.viewport,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    {
      name: 'screenshots',
      testMatch: '*.scenes.ts',
      use: { captureMode: 'screenshots', deviceScaleFactor: 2 },
    },
  ],
});
