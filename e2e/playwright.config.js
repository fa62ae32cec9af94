import { defineConfig } from '@playwright/test'

import {
  API_URL,
  findChromium,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  SERVER_ENVIRONMENT
} from './support/environment'

const STARTUP_TIMEOUT_MS = 300_000
const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --logLevel error'

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  italian: { locale: 'it-IT', viewport: { width: 320, height: 640 } }
}

export default defineConfig({
  outputDir: '../build/e2e',
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the region's zone, which the app must use on any phone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() }
  },
  projects: [
    { name: 'checks', testDir: 'checks' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, ...use }
    }))
  ],
  webServer: [
    {
      command: [
        `"${PYTHON_PATH}" -m flask prepare-database --reset`,
        `"${PYTHON_PATH}" -m gunicorn --config server/gunicorn.conf.py --log-level warning --bind 127.0.0.1:${SERVER_ENVIRONMENT.API_PORT} dev.server.wsgi:app`
      ].join(' && '),
      url: `${API_URL}/health`,
      cwd: PROJECT_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      timeout: STARTUP_TIMEOUT_MS
    },
    {
      // A development build, so that React's warnings reach the console and fail the test.
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: PREVIEW_URL,
      cwd: PROJECT_DIRECTORY,
      env: { ...SERVER_ENVIRONMENT, NODE_ENV: 'development' },
      timeout: STARTUP_TIMEOUT_MS
    }
  ]
})
