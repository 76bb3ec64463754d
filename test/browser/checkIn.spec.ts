import { expect, test } from "./support/test";

test.beforeEach(({ gate }) => gate.open());

test("delete takes one character, and holding it clears the plate", async ({ gate, page }) => {
  for (const key of ["B", "1", "1", "1", "Delete"]) await gate.button(key).click();
  await expect(gate.field("Plate number")).toHaveValue("B11");
  await gate.button("Delete").hover();
  await page.mouse.down();
  await expect(gate.field("Plate number")).toHaveValue("");
});

test("a hardware keyboard mixes with the keypad, and Enter saves", async ({ gate, page }) => {
  await expect(gate.field("Plate number")).toBeFocused();
  await expect(gate.field("Plate number")).toHaveAttribute("inputmode", "none");
  await page.keyboard.type("b 12");
  await gate.button("3").click();
  await page.keyboard.type("4-xy\n");
  await expect(gate.slips).toHaveText([/\sB1234XY\s/]);
});

test("keys typed while a save is under way start the next plate", async ({ gate, page }) => {
  await expect(gate.field("Plate number")).toBeFocused();
  await page.keyboard.type("b1234xy\nd77ab");
  await expect(gate.slips).toHaveText([/\sB1234XY\s/]);
  await expect(gate.field("Plate number")).toHaveValue("D77AB");
});

test("a pasted plate is tidied", async ({ gate, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText(" b\u00a04821–kta\n"));
  await gate.field("Plate number").press("ControlOrMeta+v");
  await expect(gate.field("Plate number")).toHaveValue("B4821KTA");
});

test("a plate that cannot be right is kept, with the reason", async ({ gate }) => {
  const reasons = {
    "": "Type the plate number.",
    "B12!4": "only letters and digits",
    AB1234XYZ0528: "at most 12 characters",
  };
  for (const [plate, reason] of Object.entries(reasons)) {
    await gate.field("Plate number").fill(plate);
    await gate.button("Save & print").click();
    await expect(gate.text(reason)).toBeVisible();
    await expect(gate.field("Plate number")).toHaveValue(plate);
  }
  await expect(gate.text("0 on site")).toBeVisible();
});

test("after a save the type stays, the note clears, the phone ticks and the strip opens the ticket", async ({
  gate,
}) => {
  await gate.button("Add note").click();
  for (const name of ["Red", "2 helmets", "Done"]) await gate.button(name).click();
  await gate.checkIn("D1408ABM", "Car");
  await expect(gate.chip("Car")).toBeChecked();
  await expect(gate.button("Add note")).toBeVisible();
  await expect(gate.phoneActivity).toContainText("ticks: 1.");
  await gate.row("D1408ABM no. 0001").click();
  await expect(gate.text("Red, 2 helmets")).toBeVisible();
});

test("a double tap makes one session and shows no error", async ({ gate }) => {
  for (const [index, delay] of [0, 60].entries()) {
    await gate.field("Plate number").fill(`B${index}`);
    await gate.button("Save & print").dblclick({ delay });
    await expect(gate.row(`B${index} no. 000${index + 1} printed`)).toBeVisible();
    await expect(gate.dialog).toHaveCount(0);
  }
  await expect(gate.text("2 on site")).toBeVisible();
  await expect(gate.slips).toHaveCount(2);
});

test("a duplicate shows when the other came in, and can be cancelled or continued", async ({
  gate,
}) => {
  await gate.checkIn("B1234XY");
  await gate.moveClock(60);
  await gate.field("Plate number").fill("b 1234 xy");
  await gate.button("Save & print").click();
  await expect(gate.dialog).toContainText(
    /B1234XY is already parked.*came in at 14:2\d on ticket 0001/,
  );
  await gate.button("Cancel").click();
  await expect(gate.field("Plate number")).toHaveValue("B1234XY");
  await expect(gate.text("1 on site")).toBeVisible();
  await gate.button("Save & print").click();
  await gate.button("Continue").click();
  await expect(gate.row("B1234XY no. 0002")).toBeVisible();
});

test("a clock behind the last record is warned of", async ({ gate }) => {
  await gate.checkIn("A1");
  await gate.moveClock(-60);
  await gate.row("The phone's clock is behind").click();
  await expect(gate.phoneActivity).toContainText("Date & time");
  await gate.field("Plate number").fill("A2");
  await gate.button("Save & print").click();
  await expect(gate.dialog).toContainText(/last record was made at 12\/03\/2026 14:2\d/);
  await gate.button("Continue").click();
  await expect(gate.text("2 on site")).toBeVisible();
  await expect(gate.text("clock is behind")).toHaveCount(0);
});

test("a failed write shows its cause and keeps the form", async ({ gate }) => {
  await gate.button("Add note").click();
  await gate.field("Note").fill("Blue box");
  await gate.button("Done").click();
  await gate.field("Plate number").fill("B1234XY");
  await gate.diskFull.check();
  await gate.button("Save & print").click();
  await expect(gate.text("storage is full")).toBeVisible();
  await expect(gate.field("Plate number")).toHaveValue("B1234XY");
  await expect(gate.text("Blue box")).toBeVisible();
  await gate.diskFull.uncheck();
  await gate.button("Save & print").click();
  await expect(gate.slips).toHaveText([/PK-260312-0001/]);
});
