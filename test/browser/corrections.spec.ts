import { expect, test } from "./support/test";

test.beforeEach(({ gate }) => gate.returnAfter(30));

async function openCorrection(gate) {
  await gate.button("More actions").click();
  await gate.row("Correct details").click();
}

test("a void needs a reason, survives a full disk, and its ticket then scans as voided", async ({
  gate,
}) => {
  await gate.diskFull.check();
  await gate.button("Void").click();
  await gate.button("Void ticket").click();
  await expect(gate.text("Fill this in.")).toBeVisible();
  await gate.chip("Entered twice").click();
  await gate.button("Void ticket").click();
  await expect(gate.dialog).toContainText("storage is full");
  await expect(gate.field("Reason")).toHaveValue("Entered twice");
  await gate.diskFull.uncheck();
  await gate.button("Void ticket").click();
  await gate.button("Next vehicle").click();
  await gate.scan("B1234XY");
  await expect(gate.app.getByRole("alert")).toHaveText(
    /Ticket voided at 14:5\dReason: Entered twice/,
  );
  await expect(gate.row("Collect")).toHaveCount(0);
});

test("plate, type, note and entry time are corrected, and the old ticket still scans", async ({
  gate,
  page,
}) => {
  await openCorrection(gate);
  await gate.field("Plate number").fill("b 1243 xy");
  await gate.chip("Car").click();
  await gate.field("Note").fill("Silver");
  await gate.row("Entry time").click();
  await gate.pick("13:00");
  await gate.button("Save").click();

  await expect(gate.group("Fee due")).toContainText("ParkedRp 8.000");
  await expect(gate.text("PK-260312-0001 · Car")).toBeVisible();
  await expect(gate.app.getByRole("listitem").last()).toHaveText(
    /Corrected.*B1234XY → B1243XY.*Motorbike → Car.*none → Silver.*14:2\d → 12\/03\/2026 13:00/,
  );
  await gate.button("Back").click();
  await page.getByRole("button", { name: "Scan this ticket" }).click();
  await expect(gate.heading("B1243XY")).toBeVisible();
});

test("a corrected type keeps the lost-ticket penalty, and offers a new ticket", async ({
  gate,
}) => {
  await gate.button("Lost ticket").click();
  await openCorrection(gate);
  await gate.chip("Car").click();
  await gate.button("Save").click();
  await expect(gate.group("Fee due")).toContainText("ParkedRp 30.000");
  await gate.button("Reprint").click();
  await expect(gate.slips.first()).toContainText("Car 12/03/2026");
});

test("confirming the picker without a change corrects nothing", async ({ gate, page }) => {
  await gate.button("Back").click();
  await gate.moveClock(0.5);
  await gate.checkIn("D1");
  await gate.scan("D1");
  await openCorrection(gate);
  await gate.row("Entry time").click();
  await page.getByRole("button", { name: "OK" }).click();
  await gate.field("Note").fill("Red");
  await gate.button("Save").click();
  await expect(gate.app.getByRole("listitem").last()).toHaveText(/Corrected.*none → Red$/);
});

test("a future entry time is refused, and going back asks before it loses the edit", async ({
  gate,
}) => {
  await openCorrection(gate);
  await gate.row("Entry date").click();
  await gate.pick("2026-03-13");
  await gate.button("Save").click();
  await expect(gate.text("cannot be later than now")).toBeVisible();
  await gate.button("Back").click();
  await gate.button("Keep editing").click();
  await expect(gate.row("Entry date")).toHaveText("13/03/2026");
  await gate.button("Back").click();
  await gate.button("Discard").click();
  await expect(gate.group("Fee due")).toContainText("ParkedRp 2.000");
});
