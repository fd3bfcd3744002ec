import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "../dev/server/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: `${import.meta.dirname}/test-results`,
  globalSetup: `${import.meta.dirname}/support/buildPage.ts`,
  fullyParallel: true,
  workers: Math.max(1, Math.min(4, availableParallelism() - 1)),
  reporter: "list",
  forbidOnly: true,
  // Generous, because a slow machine reads text and resizes photos slowly. Nothing here is timed.
  timeout: 360_000,
  expect: { timeout: 45_000 },
  use: {
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
