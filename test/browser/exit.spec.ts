import { expect, test } from "./support/test";

test.beforeEach(({ gate }) => gate.open());
const search = (gate) => gate.field("Ticket code or plate");

test("the camera runs only while Exit is in front, and has a torch", async ({ gate, page }) => {
  const camera = page.getByTestId("virtual-camera");
  await gate.tab("Exit");
  await gate.button("Turn torch on").click();
  await expect(camera).toHaveAttribute("data-torch", "true");
  await gate.tab("On site");
  await expect(camera).toHaveCount(0);
});

test("the ticket just handled is ignored for three seconds, and the next one is not", async ({
  gate,
  page,
}) => {
  const show = (plate) =>
    gate.workbench.getByRole("listitem").filter({ hasText: plate }).getByRole("button").click();
  await gate.checkIn("FIRST1");
  await gate.checkIn("NEXT2");
  await gate.scan("FIRST1");
  // Stops the stopwatch that the app reads, so that the test decides when three seconds are up.
  const stopwatch = await page.evaluateHandle(() => {
    const watch = { at: performance.now() };
    performance.now = () => watch.at;
    return watch;
  });

  await gate.button("Back").click();
  await expect(gate.heading("Exit")).toBeVisible();
  await gate.scan("NEXT2");
  await gate.button("Back").click();
  await expect(page.getByTestId("virtual-camera")).toBeVisible();
  await stopwatch.evaluate((watch) => (watch.at += 2900));
  await show("NEXT2");
  await page.waitForTimeout(600);
  await expect(gate.heading("Exit")).toBeVisible();
  await stopwatch.evaluate((watch) => (watch.at += 200));
  await expect(gate.heading("NEXT2")).toBeVisible();
});

test("foreign and non-ticket codes each get their answer, and scanning goes on", async ({
  gate,
  page,
}) => {
  await gate.checkIn("B1234XY");
  await page.getByRole("button", { name: "Foreign QR" }).click();
  await expect(gate.text("Ticket not from this device")).toBeVisible();
  await page.getByRole("button", { name: "Payment QR" }).click();
  await expect(gate.text("This QR is not a parking ticket")).toBeVisible();
  await gate.scan("B1234XY");
});

test("the camera permission is explained before it is asked for", async ({ gate }) => {
  await gate.setCamera("Not asked yet");
  await gate.tab("Exit");
  await expect(gate.text("keeps no picture")).toBeVisible();
  await gate.button("Allow camera").click();
  await expect(gate.group("Camera")).toBeVisible();
});

test("a broken camera gives the screen to the keypad until it works again", async ({ gate }) => {
  await gate.checkIn("B1234XY");
  await gate.setCamera("Broken");
  await gate.tab("Exit");
  await expect(gate.text("The camera did not start")).toBeVisible();
  for (const key of "34X") await gate.button(key).click();
  await expect(gate.row("B1234XY")).toBeVisible();
  await gate.button("Clear").click();
  await gate.setCamera("Virtual");
  await expect(gate.group("Camera")).toBeVisible();
});

test("manual entry searches as you type, parked first", async ({ gate }) => {
  await gate.checkIn("B1234XY");
  await gate.scan("B1234XY");
  await gate.collect();
  await gate.button("Next vehicle").click();
  await gate.checkIn("D777AB", "Car");
  await gate.checkIn("B1234XY", "Motorbike");
  await gate.tab("Exit");

  const [parked, paid, car] = [
    /^B1234XYRp 00003 · Motorbike · 14:2\d/,
    /^B1234XYPaid/,
    /^D777AB.*Car · 14:2\d/,
  ];
  const searches = [
    ["b 1234 xy", [parked, paid]],
    ["77a", [car]],
    ["pk2603120001", [paid]],
    ["2", [car, parked]],
    ["%", []],
    ["PK-260312-0002", [car]],
    ["D_77AB", []],
  ];
  for (const [typed, rows] of searches) {
    await search(gate).fill(typed);
    await expect(gate.row("[BD]\\d")).toHaveText(rows);
  }
  await expect(gate.text("No match")).toBeVisible();
  await search(gate).fill("PK-260312-0099");
  await expect(gate.text("Ticket not from this device")).toBeVisible();

  await search(gate).fill("777");
  await search(gate).press("Enter");
  await expect(gate.heading("D777AB")).toBeVisible();
  await gate.button("Back").click();
  await expect(search(gate)).toHaveValue("777");
  await gate.row("D777AB").click();
  await gate.collect();
  await gate.button("Next vehicle").click();
  await expect(gate.group("Camera")).toBeVisible();
  await expect(search(gate)).toHaveValue("");
});
