const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const { createLaunchOptions } = require('./e2e/support/browser');
const {
  API_PORT,
  API_URL,
  PREVIEW_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  WORK_DIRECTORY,
} = require('./e2e/support/environment');

const STARTUP_TIMEOUT_MS = 600_000;
const API_LOG_PATH = path.join(WORK_DIRECTORY, 'api.log');
const WORKER_LOG_PATH = path.join(WORK_DIRECTORY, 'worker.log');

fs.mkdirSync(WORK_DIRECTORY, { recursive: true });

const exportPreviewCommand = `expo export --platform web --no-minify --output-dir "${PREVIEW_DIRECTORY}" -- dev`;
const servePreviewCommand = `serve --single --no-request-logging --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT} "${PREVIEW_DIRECTORY}"`;

module.exports = defineConfig({
  outputDir: path.join(WORK_DIRECTORY, 'artifacts'),
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  // The tests share one catalog and change its stock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['camera'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: [
    {
      name: 'api',
      command: `poetry run python -m dev.prepare --reset && poetry run flask --app dev.e2e_app run --port ${API_PORT} 2> "${API_LOG_PATH}"`,
      cwd: 'server',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/ready`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'worker',
      command: `poetry run celery --app dev.worker worker --pool solo --without-mingle 2> "${WORKER_LOG_PATH}"`,
      cwd: 'server',
      env: SERVER_ENVIRONMENT,
    },
    {
      name: 'preview',
      // E2E_REUSE_PREVIEW skips the export when only a test has changed.
      command: process.env.E2E_REUSE_PREVIEW
        ? servePreviewCommand
        : `${exportPreviewCommand} && ${servePreviewCommand}`,
      env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
