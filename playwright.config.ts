import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_URL, findChromium } from './e2e/support/environment';

const serverOptions = {
  cwd: 'server',
  env: {
    DJANGO_SETTINGS_MODULE: 'dev.e2e.settings',
    API_PORT: String(API_PORT),
    C_FORCE_ROOT: '1',
  },
  timeout: 180_000,
};

export default defineConfig({
  // Each test empties the one database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-MY',
    // Far from the company's time zone, so that a use of the phone's zone fails a test.
    timezoneId: 'America/Toronto',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: `.venv/bin/python manage.py prepare_database --recreate && .venv/bin/uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      name: 'worker',
      command:
        '.venv/bin/celery --app config worker --pool solo --purge --without-mingle --without-gossip --loglevel warning',
      wait: { stdout: /\[queues\]/ },
    },
    {
      name: 'app',
      command: `npx serve .data/e2e-app --single --no-request-logging --no-clipboard --no-compression --listen ${APP_URL.replace('http', 'tcp')}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: APP_URL,
    },
  ],
});
