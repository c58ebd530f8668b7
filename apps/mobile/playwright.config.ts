import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  getDatabaseUrl,
  previewPort,
  previewUrl,
  runDirectory,
  serverDirectory,
} from './e2e/support/environment';

/** `server` reuses a running API server; `all` also skips the web export. */
const reuse = process.env.E2E_REUSE;

const exportDirectory = path.join(runDirectory, 'web');
const exportCommand = `npx expo export --platform web --output-dir "${exportDirectory}" dev`;
const serveCommand = `npx sirv "${exportDirectory}" --single --quiet --dev --etag --port ${previewPort}`;

/** CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own download. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(runDirectory, 'results'),
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: [
    {
      command: `${path.join('.venv', 'bin', 'python')} -m dev.server --reset`,
      cwd: serverDirectory,
      env: { PORT: String(apiPort), DATABASE_URL: getDatabaseUrl() },
      url: `${apiUrl}/health`,
      reuseExistingServer: reuse !== undefined,
      timeout: 600_000,
    },
    {
      command: reuse === 'all' ? serveCommand : `${exportCommand} && ${serveCommand}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      port: previewPort,
      timeout: 600_000,
    },
  ],
});
