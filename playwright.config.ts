import { defineConfig } from "@playwright/test";
import which from "which";
import { DEV_ENVIRONMENT, PREVIEW_URL } from "./e2e/support/addresses";

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    which.sync("chromium", { nothrow: true }) ??
    which.sync("chromium-browser", { nothrow: true });
  if (!path) throw new Error("chromium is not on PATH; install it or set CHROMIUM_PATH");
  return path;
}

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  // The tests share one clock, one market and one relay.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 1000, height: 1010 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  webServer: {
    // A production bundle is what ships, and it loads much faster.
    command: "npm run dev -- --no-dev",
    cwd: __dirname,
    env: DEV_ENVIRONMENT,
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
  globalSetup: require.resolve("./e2e/support/globalSetup"),
});
