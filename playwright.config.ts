import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import { METRO_URL, RUN_DIRECTORY } from './e2e/support/locations';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${RUN_DIRECTORY}/tests`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 480_000 },
  ],
  webServer: {
    command: 'npm start',
    url: `${METRO_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
