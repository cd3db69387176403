import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'ru-RU',
    // Not Moscow's, so that a screen that reads the device's zone shows a wrong time.
    timezoneId: 'Asia/Novosibirsk',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // With E2E_URL, and E2E_API_URL if the API is elsewhere, journeys use a demo that already runs.
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: 'npm run demo',
        cwd: '..',
        env: { PORT: '0', RATE_LIMIT: '1000000', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
        // Playwright puts the named group into the environment, as E2E_URL.
        wait: { stdout: /(?<e2e_url>http:\/\/(?:localhost|127\.0\.0\.1):\d+)/ },
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
        timeout: 600_000,
      },
});
