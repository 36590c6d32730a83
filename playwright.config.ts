import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  // A journey spends much of its time waiting for frames.
  workers: '100%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Colombo',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
