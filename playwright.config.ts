import { createHash } from "node:crypto";
import { defineConfig } from "@playwright/test";
import { chromiumLaunch } from "./scripts/chromium";
import { VIEWPORT } from "./scripts/workbench";

// From the folder's name, so that two checkouts can test at once.
const port = 20_000 + (createHash("sha1").update(__dirname).digest().readUInt16BE() % 10_000);

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  webServer: {
    command: `npx sirv dev/dist --single --dev --quiet --port ${port}`,
    cwd: __dirname,
    port,
  },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: chromiumLaunch(),
    actionTimeout: 20_000,
    viewport: VIEWPORT,
    locale: "en-GB",
    timezoneId: "Asia/Jakarta",
    screenshot: "only-on-failure",
  },
});
