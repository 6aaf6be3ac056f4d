import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.TEST_PORT ?? 8090);
const SCREENSHOT_DIRECTORY = 'e2e/screenshots';

/** Set PREVIEW_URL to test a running `npm run dev` in place of a fresh build. */
const previewUrl = process.env.PREVIEW_URL;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: ['--disable-gpu', '--use-fake-device-for-media-stream'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/build --port ${PORT} --host localhost --quiet`,
        port: PORT,
        timeout: 900_000,
      },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: `${SCREENSHOT_DIRECTORY}/**` },
    { name: 'timing', testDir: 'bench/screens', timeout: 1_800_000 },
    { name: 'light', testDir: SCREENSHOT_DIRECTORY, use: { deviceScaleFactor: 2 } },
    {
      name: 'dark',
      testDir: SCREENSHOT_DIRECTORY,
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'small',
      testDir: SCREENSHOT_DIRECTORY,
      grep: /@main/,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
    {
      name: 'large-text',
      testDir: SCREENSHOT_DIRECTORY,
      grep: /@main/,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
