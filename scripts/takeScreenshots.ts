import { chromium } from "@playwright/test";
import { chromiumLaunch } from "./chromium";
import { prepareFirstLoad, serveWorkbench, VIEWPORT } from "./workbench";

async function takeScreenshots() {
  const address = await serveWorkbench();
  const browser = await chromium.launch(chromiumLaunch());
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    locale: "en",
    timezoneId: "Asia/Jakarta",
  });
  const tap = (name: string, role: "button" | "tab" | "radio" = "button") =>
    page.getByRole(role, { name, exact: true }).click();
  async function save(name: string, selector = "#root") {
    await page.waitForTimeout(700);
    await page.locator(selector).screenshot({ path: `docs/images/${name}.png` });
  }

  await prepareFirstLoad(page, { kind: "sample", sessions: 1500, parked: 128, seed: 1 });
  await page.goto(address);
  for (const key of "B1234XY") await tap(key);
  await save("check-in");
  await tap("Save & print");
  await page.getByTestId("slip").waitFor();
  for (const step of ["+1 hour", "+1 hour", "+30 min"]) await tap(step);
  await tap("On site", "tab");
  await save("on-site");
  await tap("Scan this ticket");
  await tap("5.000", "radio");
  await save("fee");
  await tap("Collect & print receipt");
  await page.waitForTimeout(700);
  await page.screenshot({ path: "docs/images/workbench.png", scale: "css" });
  await tap("Next vehicle");
  await page.emulateMedia({ colorScheme: "dark" });
  await tap("Reports", "tab");
  await save("reports");
  await browser.close();
}

void takeScreenshots();
