import { expect, test } from "./support/test";

const rows = (gate) => gate.row("[A-Z]+\\d.* · ");

test("lists newest first, counts and filters by type, and searches", async ({ gate }) => {
  await gate.open();
  await gate.checkIn("B11AA");
  await gate.checkIn("B55BB");
  await gate.checkIn("D77CC", "Car");
  await gate.tab("On site");
  await expect(rows(gate)).toHaveText([/D77CC/, /B55BB/, /B11AA/]);
  await expect(gate.app.getByRole("radio")).toHaveText(["All 3", "Motorbike 2", "Car 1"]);
  await gate.chip("Motorbike 2").click();
  await expect(rows(gate)).toHaveText([/B55BB/, /B11AA/]);
  await gate.field("Ticket code or plate").fill("0003");
  await expect(rows(gate)).toHaveText([/D77CC/]);
  await gate.row("D77CC").click();
  await gate.collect();
  await gate.button("Next vehicle").click();
  await expect(rows(gate)).toHaveText([/B55BB/, /B11AA/]);
  await gate.field("Ticket code or plate").fill("zz");
  await expect(gate.text("No match")).toBeVisible();
  await expect(gate.text("No vehicles parked")).toHaveCount(0);
});

test("running fees advance by themselves, with no query", async ({ gate }) => {
  await gate.open();
  await gate.checkIn("B1234XY");
  await expect(gate.row("B1234XY no. 0001 printed")).toBeVisible();
  await gate.tab("On site");
  await expect(rows(gate)).toContainText("Rp 0");
  const statements = await gate.recordSql();
  await gate.moveClock(150);
  await expect(rows(gate)).toContainText("Rp 4.000");
  expect(await statements()).toEqual([]);
});

test("hidden tabs neither query nor redraw during a check-in, and catch up on return", async ({
  gate,
  page,
}) => {
  await gate.open({ sessions: 60, parked: 20 });
  const statements = await gate.recordSql();
  async function statementsOfCheckIn(plate) {
    await statements();
    await gate.checkIn(plate);
    await expect(gate.row(`${plate} no. \\d+ printed`)).toBeVisible();
    await page.waitForTimeout(700);
    return new Set(await statements());
  }
  const alone = await statementsOfCheckIn("ZZ1");

  for (const name of ["Exit", "Reports", "Settings", "On site"]) await gate.tab(name);
  await expect(rows(gate).first()).toContainText("ZZ1");
  const topRow = await rows(gate).first().elementHandle();
  await gate.tab("Check-in");
  await page.waitForTimeout(700);
  const drawn = await topRow.textContent();
  await gate.moveClock(90);
  expect(await statementsOfCheckIn("ZZ2")).toEqual(alone);
  expect(await topRow.textContent()).toBe(drawn);

  await gate.tab("On site");
  await expect(gate.row("ZZ2")).toBeInViewport();
  await expect(gate.row("ZZ1")).toContainText("Rp 3.000");
});

test("with 2,000 parked, it draws a screenful and scrolls on", async ({ gate, page }) => {
  await gate.open({ sessions: 2000, parked: 2000 });
  await gate.tab("On site");
  await expect(gate.text("2.000 vehicles")).toBeVisible();
  await rows(gate).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(gate.text("11/03/2026").first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await rows(gate).count()).toBeLessThan(40);

  await gate.text("11/03/2026").first().click();
  await gate.button("Back").click();
  await expect(gate.text("11/03/2026").first()).toBeVisible();
  expect(await rows(gate).count()).toBeLessThan(40);
});
