import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { OUTPUT_DIRECTORY } from './e2e/support/outputDirectory';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  globalSetup: './e2e/support/servePreview.js',
  // These are ES modules, which Node loads itself. Playwright would transpile them to CommonJS.
  build: { external: ['**/domain/**', '**/server/**'] },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
