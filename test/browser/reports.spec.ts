import { readWorkbook, sumOf } from "../reports/readWorkbook";
import { expect, test } from "./support/test";

const FIGURES = ["Vehicles in", "Vehicles out", "Still parked", "Voided", "Revenue"];

/** In the order of FIGURES. */
async function figuresOnScreen(gate) {
  const texts = await Promise.all(FIGURES.map((name) => gate.group(name).innerText()));
  return texts.map((text) => Number(/\d[\d.]*/.exec(text)[0].replaceAll(".", "")));
}

const expectFigures = (gate, figures) => expect.poll(() => figuresOnScreen(gate)).toEqual(figures);

async function exportExcel(page, gate) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    gate.button("Export Excel").click(),
  ]);
  return { name: download.suggestedFilename(), ...(await readWorkbook(await download.path())) };
}

async function collect(gate, plate) {
  await gate.scan(plate);
  await gate.button("Collect & print receipt").click();
  await gate.button("Next vehicle").click();
}

test("acceptance 9: the exported workbook has the screen's totals", async ({ page, gate }) => {
  await gate.open({ sessions: 1500, parked: 40 });
  await gate.tab("Reports");
  const figures = await figuresOnScreen(gate);
  expect(Math.min(...figures)).toBeGreaterThan(0);

  const workbook = await exportExcel(page, gate);
  expect(workbook.name).toBe("priwit-2026-03-12.xlsx");
  expect(workbook.sheetNames).toEqual(["Sessions", "Summary"]);
  expect(FIGURES.map(workbook.figure)).toEqual(figures);
  expect(sumOf(workbook.sessions, "Revenue")).toBe(figures.at(-1));
  await expect(gate.dialog).toBeHidden();
});

test("acceptance 10: check-in, exit and a report work offline", async ({ page, context, gate }) => {
  await gate.open();
  // Chromium would fetch the tab's icon again at each change of screen.
  await page.evaluate(() =>
    document.querySelector("link[rel=icon]")?.setAttribute("href", "data:,"),
  );
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await gate.checkIn("B1234XY");
  await gate.moveClock(150);
  await collect(gate, "B1234XY");
  await gate.tab("Reports");
  await expectFigures(gate, [1, 1, 0, 0, 4000]);
  await expect(gate.group("Revenue per type")).toContainText("MotorbikeRp 4.000");
  expect((await exportExcel(page, gate)).figure("Revenue")).toBe(4000);

  await gate.button("Print summary").click();
  await expect(gate.slips.first()).toContainText(
    /PARKING REPORT.*Vehicles out +1.*REVENUE +Rp 4\.000/s,
  );
});

test("acceptance 12: a voided session leaves On site and counts as voided", async ({ gate }) => {
  await gate.open();
  await gate.checkIn("B1234XY");
  await gate.openParked("B1234XY");
  await gate.button("Void").click();
  await gate.field("Reason").fill("wrong plate");
  await gate.button("Void ticket").click();
  await gate.button("Next vehicle").click();

  await gate.tab("On site");
  await expect(gate.text("No vehicles parked")).toBeVisible();
  await gate.tab("Reports");
  await expectFigures(gate, [1, 0, 0, 1, 0]);
  await gate.row("B1234XY").click();
  await expect(gate.text("wrong plate").first()).toBeVisible();
});

test("the period and the type choose what is counted, and Today follows midnight", async ({
  gate,
}) => {
  await gate.open();
  await gate.checkIn("B1AA");
  await gate.checkIn("B2BB", "Car");
  await gate.tab("Reports");
  await expectFigures(gate, [2, 0, 2, 0, 0]);

  await gate.moveClock(10 * 60);
  await expect(gate.text("13/03/2026")).toBeVisible();
  await expect(gate.text("No sessions in this period")).toBeVisible();
  await expectFigures(gate, [0, 0, 2, 0, 0]);

  await gate.chip("Yesterday").click();
  await gate.chip("Car").click();
  await expectFigures(gate, [1, 0, 1, 0, 0]);
  await expect(gate.row("B\\d")).toHaveText([/^B2BB/]);

  await gate.chip("This month").click();
  await expect(gate.text("01/03/2026 – 31/03/2026")).toBeVisible();
  await gate.chip("Custom").click();
  await gate.button("To 31/03/2026").click();
  await gate.pick("2026-03-11");
  await expect(gate.text("01/03/2026 – 11/03/2026")).toBeVisible();
  await expect(gate.text("No sessions in this period")).toBeInViewport();

  await gate.button("From 01/03/2026").click();
  await gate.pick("2026-03-12");
  await expect(gate.button("To 12/03/2026")).toBeVisible();
  await expectFigures(gate, [1, 0, 1, 0, 0]);
});

test("the list reads further pages, down to the first arrival", async ({ page, gate }) => {
  await gate.open({ sessions: 130 });
  await gate.moveClock(-10 * 60);
  await gate.field("Plate number").fill("FIRST1");
  await gate.button("Save & print").click();
  await gate.dialog.getByRole("button", { name: /^Continue/ }).click();
  await expect(gate.slips).toContainText("FIRST1");
  await gate.moveClock(10 * 60);

  await gate.tab("Reports");
  await gate.group("Revenue").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(gate.row("FIRST1")).toBeVisible({ timeout: 300 });
  }).toPass();
});

test("a hidden report runs no query, and catches up when shown", async ({ page, gate }) => {
  await gate.open();
  await gate.tab("Reports");
  await expect(gate.text("No sessions in this period")).toBeVisible();
  await page.evaluate(() => {
    window.statements = [];
    addEventListener("workbench:sql", ({ detail }) => window.statements.push(detail));
  });
  const reportQueries = () =>
    page.evaluate(() => window.statements.filter((sql) => sql.includes('"entryAt" >=')).length);

  await gate.checkIn("B1AA");
  await gate.moveClock(24 * 60);
  await gate.checkIn("B2BB");
  await expect(gate.slips).toHaveCount(2);
  expect(await reportQueries()).toBe(0);

  await gate.tab("Reports");
  await expectFigures(gate, [1, 0, 2, 0, 0]);
  expect(await reportQueries()).toBeGreaterThan(0);
});

test("an export shows progress, and can be cancelled for an arriving vehicle", async ({
  page,
  gate,
}) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await page.clock.install();
  await gate.open({ sessions: 600 });
  await gate.tab("Reports");
  await expect(gate.group("Revenue")).toBeVisible();

  // With timers stopped, the export cannot get past its first pause.
  await page.clock.pauseAt(Date.now() + 60_000);
  await gate.button("Export Excel").click();
  await expect(gate.dialog.getByRole("progressbar")).toBeVisible();
  // By key, because the hold against double taps is stopped too.
  await gate.button("Cancel").press("Enter");
  await page.clock.resume();

  await gate.checkIn("NEXT1");
  await expect(gate.slips.first()).toContainText("NEXT1");
  expect(downloads).toEqual([]);
});
