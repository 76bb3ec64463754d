import { expect, test } from "./support/test";

test.use({ hasTouch: true });

/** Counts the touches that the app's own screen receives while `work` runs. */
async function touchesDuring(page, work) {
  const counter = await page.locator("#root").evaluateHandle((root) => {
    const seen = { touches: 0 };
    root.addEventListener("pointerdown", () => seen.touches++, true);
    return seen;
  });
  await work();
  return (await counter.jsonValue()).touches;
}

test("a ticket takes the plate's characters and one touch", async ({ gate, page }) => {
  await gate.open();
  for (const plate of ["B1234XY", "D7A"]) {
    const touches = await touchesDuring(page, async () => {
      for (const character of plate) await gate.button(character).tap();
      await gate.button("Save & print").tap();
      await expect(gate.slips.first()).toHaveText(new RegExp(`\\s${plate}\\s`));
    });
    expect(touches).toBe(plate.length + 1);
  }
});

for (const [banknote, change, expected] of [
  [null, "0", 1],
  ["50.000", "46.000", 2],
]) {
  test(`a receipt with ${change} change takes a scan and ${expected} more`, async ({
    gate,
    page,
  }) => {
    await gate.open();
    await gate.checkIn("B1234XY");
    await gate.moveClock(150);
    await gate.tab("Exit");
    const touches = await touchesDuring(page, async () => {
      await gate.scan("B1234XY");
      if (banknote) await gate.chip(banknote).tap();
      await gate.button("Collect & print receipt").tap();
      await expect(gate.slips.first()).toHaveText(new RegExp(`Change\\s+Rp ${change}`));
    });
    expect(touches).toBe(expected);
  });
}

test("two thumbs that overlap lose no key, type or save", async ({ gate, page, context }) => {
  await gate.open();
  await gate.button("A").tap({ trial: true });
  const input = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send("Input.dispatchTouchEvent", { type, touchPoints });
  let previous;
  for (const [id, name] of [..."AB1029", "Car", ..."XKZ", "Save & print"].entries()) {
    const { x, y } = await gate.app.getByLabel(name, { exact: true }).boundingBox();
    const finger = { id, x: x + 15, y: y + 20 };
    await touch("touchStart", previous ? [previous, finger] : [finger]);
    if (previous) await touch("touchEnd", [previous]);
    previous = finger;
  }
  await touch("touchEnd", []);
  await expect(gate.slips).toHaveText([/\sAB1029XKZ\s+Car /]);
});
