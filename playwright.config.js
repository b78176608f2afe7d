const { defineConfig } = require("@playwright/test");
const { chromiumPath } = require("./test/support/chromium");

const port = Number(process.env.PREVIEW_PORT ?? 8091);

module.exports = defineConfig({
  testDir: "test/browser",
  outputDir: "build/test-results",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 1100, height: 900 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: { command: `sirv dev/build --single --quiet --port ${port}`, port },
});
