import { expect, test } from "./support/test";

// Slow enough for the screen to change between the two taps.
const doubleTap = (control, position = undefined) => control.dblclick({ delay: 90, position });

test("a double tap on Save in a correction does not reach Collect beneath it", async ({ gate }) => {
  await gate.returnAfter(150);
  await gate.button("More actions").click();
  await doubleTap(gate.row("Correct details"));
  await gate.field("Note").fill("Red");
  await doubleTap(gate.button("Save"));
  await gate.button("Back").click();
  await gate.tab("On site");
  await expect(gate.row("B1234XY")).toBeVisible();
});

test("a double tap on a dialog's button types nothing on the keypad beneath it", async ({
  gate,
}) => {
  await gate.open();
  await gate.checkIn("B77");
  await gate.field("Plate number").fill("B77");
  await doubleTap(gate.button("Add note"));
  await expect(gate.field("Note")).toHaveValue("");
  await doubleTap(gate.button("Done"));
  await expect(gate.field("Plate number")).toHaveValue("B77");
  await doubleTap(gate.button("Save & print"));
  await doubleTap(gate.button("Continue"));
  await expect(gate.text("2 on site")).toBeVisible();
  await expect(gate.field("Plate number")).toHaveValue("");
});

test("a double tap on Lost ticket adds the penalty, and on a dialog above it does not", async ({
  gate,
}) => {
  await gate.returnAfter(150);
  await gate.button("More actions").click();
  await gate.row("Show QR").click();
  await doubleTap(gate.button("Done"), { x: 30, y: 40 });
  await expect(gate.group("Fee due")).toContainText("ParkedRp 4.000");
  await doubleTap(gate.button("Lost ticket"));
  await expect(gate.group("Fee due")).toContainText("ParkedRp 14.000");
});

test("a double tap on Next vehicle returns to the camera, not to the tab beneath it", async ({
  gate,
}) => {
  await gate.returnAfter(30);
  await gate.collect();
  await doubleTap(gate.button("Next vehicle"));
  await expect(gate.group("Camera")).toBeVisible();
});
