import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export const PORT = Number(process.env.WEB_PORT ?? 4173);

export const serve = (folder: string, port: number) => ({
  command: `npx sirv ${folder} --dev --quiet --host 127.0.0.1 --port ${port}`,
  port,
});

export default defineConfig({
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
  webServer: serve('dist', PORT),
});
