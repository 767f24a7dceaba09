import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: require.resolve("./e2e/support/global-setup"),
  forbidOnly: Boolean(process.env.CI),
  // A reload races with writes to the browser's storage; the report names a test that was retried.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
