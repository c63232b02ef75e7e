const { defineConfig } = require('@playwright/test');
const { chromiumPath } = require('./e2e/support/chromium');

const PORT = Number(process.env.E2E_PORT ?? 4319);

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.js' },
    { name: 'bench', testDir: 'bench', testMatch: 'browser.js', timeout: 1_800_000 },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: {
    command: `sirv dist --single --etag --quiet --host localhost --port ${PORT}`,
    port: PORT,
  },
});
