import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_OPTIONS } from "./scripts/browser/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    ...PHONE_OPTIONS,
  },
});
