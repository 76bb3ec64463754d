import { openReady, photographQr, pill, playFault, prompt, toast } from "../printing/browserSteps";
import { expect, test } from "./support/test";

async function failTickets(gate, ...plates) {
  await playFault(gate, "off");
  for (const plate of plates) {
    await gate.checkIn(plate);
    await expect(toast(gate)).toContainText(plate);
  }
  await playFault(gate, "off", false);
}

test.beforeEach(({ gate }) => openReady(gate));

for (const [fault, cause, fix, status] of [
  ["off", "Printer unreachable", "Switch it on and bring it near", "Unreachable"],
  ["outOfPaper", "Printer out of paper", "Load a new roll", "No paper"],
  ["permissionRefused", "No Bluetooth permission", "Allow Nearby devices", "No permission"],
  ["linkLostMidSlip", "Printer unreachable", "Switch it on and bring it near", "Ready"],
]) {
  test(`${fault}: the toast names the cause and leads to its fix`, async ({ gate }) => {
    await playFault(gate, fault);
    await gate.checkIn("B1AA");
    await expect(toast(gate).getByRole("button")).toHaveText([
      `${cause}No ticket for B1AA`,
      "Retry",
      "Skip",
    ]);
    await toast(gate).getByText(cause).click();
    await expect(gate.text(fix)).toBeVisible();

    await gate.button("Back").click();
    await expect(pill(gate, status)).toBeVisible();
    await playFault(gate, fault, false);
    await gate.button("Reprint").click();
    await expect(gate.slips.first()).toContainText("the vehicle's papers.");
    await expect(gate.slips.first()).not.toContainText("COPY");
    await expect(pill(gate, "Ready")).toBeVisible();
    await expect(prompt(gate)).toBeHidden();
  });
}

test("a slow printer holds nobody up, and its waiting tickets time out together", async ({
  gate,
}) => {
  await playFault(gate, "slow");
  await gate.checkIn("B1AA");
  await expect(pill(gate, "Printing")).toBeVisible();
  await gate.checkIn("B2BB");
  await expect(toast(gate)).toContainText("Printer timed out");
  await expect(prompt(gate)).toContainText("2 saved, not printed");
  await toast(gate).getByText("Printer timed out").click();
  await expect(gate.text("Clear any jammed paper")).toBeVisible();
  await expect(gate.slips).toHaveCount(0);
});

test("with Bluetooth off, the pill and Retry both ask to turn it on", async ({ gate }) => {
  await playFault(gate, "bluetoothOff");
  await gate.returnToApp();
  await pill(gate, "Bluetooth off").click();
  await expect(pill(gate, "Ready")).toBeVisible();

  await playFault(gate, "bluetoothOff");
  await gate.checkIn("B1AA");
  await expect(toast(gate)).toContainText("Bluetooth is off");
  await gate.button("Retry").click();
  await expect(gate.slips).toContainText(["B1AA"]);
});

test("a stale link, a silent printer and a small buffer go unnoticed", async ({ gate }) => {
  for (const [number, fault] of ["staleLink", "silent", "smallBuffer"].entries()) {
    await playFault(gate, fault);
    await gate.checkIn(`B${number}AA`);
    await expect(gate.text(`no. 000${number + 1} printed`)).toBeVisible();
  }
  await expect(gate.slips).toHaveText([/B2AA/, /B1AA/, /B0AA/]);
});

test("Retry covers only its own ticket, and the prompt lists the rest by plate", async ({
  gate,
}) => {
  await failTickets(gate, "B1AA", "B2BB", "B3CC");
  await gate.button("Retry").click();
  await expect(gate.slips).toHaveText([/B3CC/]);
  await expect(prompt(gate)).toContainText("B2BBB1AA2 saved, not printed");
  expect((await prompt(gate).boundingBox()).height).toBe(48);

  await gate.button("Reprint").click();
  await gate.button("Reprint B1AA").dblclick({ delay: 100 });
  await expect(gate.text("Sent")).toBeVisible();
  await expect(gate.slips).toHaveText([/B1AA/, /B3CC/]);
  await gate.button("Close").click();
  await expect(prompt(gate)).toContainText("B2BB 0002saved, not printed");
});

test("the prompt outlasts Skip and the next ticket, until it is dismissed", async ({ gate }) => {
  await failTickets(gate, "B1AA");
  await gate.button("Skip").click();
  await gate.checkIn("B2BB");
  await expect(gate.slips).toHaveText([/B2BB/]);
  await expect(prompt(gate)).toContainText("B1AA");
  await gate.button("Dismiss").click();
  await expect(prompt(gate)).toBeHidden();
});

test("the prompt follows a corrected plate, and lets go of a vehicle that has left", async ({
  gate,
}) => {
  await failTickets(gate, "B1AA", "B2BB");
  await gate.button("Skip").click();
  await gate.openParked("B2BB");
  await gate.button("Collect & print receipt").click();
  await gate.button("Next vehicle").click();
  await gate.openParked("B1AA");
  await gate.button("More actions").click();
  await gate.row("Correct details").click();
  await gate.field("Plate number").fill("B7AA");
  await gate.button("Save").click();
  await expect(gate.heading("B7AA")).toBeVisible();
  await gate.button("Back").click();

  await gate.tab("Check-in");
  await expect(prompt(gate)).toHaveText(/^B7AA 0001saved, not printed/);
  await prompt(gate).getByRole("button", { name: "Reprint" }).click();
  await expect(gate.slips.first()).toContainText("B7AA");
});

test("a restore leaves no vanished ticket in the prompt", async ({ gate, page }) => {
  await gate.tab("Settings");
  const [backup] = await Promise.all([
    page.waitForEvent("download"),
    gate.row("Export backup").click(),
  ]);
  await failTickets(gate, "B1AA");

  await gate.tab("Settings");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    gate.row("Import backup").click(),
  ]);
  await chooser.setFiles(await backup.path());
  await gate.button("Replace all data").click();
  await gate.text("Backup restored").click();
  await gate.tab("Check-in");
  await expect(pill(gate, "Ready")).toBeVisible();
  await expect(prompt(gate)).toBeHidden();
});

test("the mark in On site survives a restart, and goes once the ticket prints", async ({
  gate,
  page,
}) => {
  await failTickets(gate, "B1AA");
  await page.reload();
  await gate.tab("On site");
  await expect(gate.row("B1AA")).toContainText("No ticket");
  await gate.row("B1AA").click();
  await gate.button("Reprint ticket").click();
  await expect(gate.slips).toHaveText([/B1AA/]);
  await gate.button("Back").click();
  await expect(gate.row("B1AA")).not.toContainText("No ticket");
});

test("a reprint is one audited COPY, also on a double tap", async ({ gate }) => {
  await gate.checkIn("B1AA");
  await expect(gate.text("no. 0001 printed")).toBeVisible();
  await gate.openParked("B1AA");
  await gate.button("Reprint ticket").dblclick({ delay: 100 });
  await expect(gate.slips.first()).toContainText("COPY");
  await expect(gate.text("Ticket reprinted")).toHaveCount(1);
  await expect(gate.slips).toHaveCount(2);
});

test("a failed receipt keeps the payment, and Retry prints it", async ({ gate }) => {
  await gate.checkIn("B1AA");
  await gate.scan("B1AA");
  await playFault(gate, "outOfPaper");
  await gate.button("Collect & print receipt").click();
  await expect(toast(gate)).toContainText("No receipt for B1AA");
  await expect(gate.button("Next vehicle")).toBeVisible();
  await playFault(gate, "outOfPaper", false);
  await gate.button("Retry").click();
  await expect(gate.slips.first()).toContainText("PARKING RECEIPT");
  await expect(gate.slips.first()).not.toContainText("COPY");
});

test("the QR on screen reads the same as the one on paper", async ({ gate }) => {
  await failTickets(gate, "B1AA");
  await prompt(gate).getByText("B1AA").click();
  await gate.button("Show QR for B1AA").click();
  const onScreen = await photographQr(gate.app.getByRole("img", { name: "Ticket QR code" }));
  expect(onScreen).toContain("PK-260312-0001");

  await gate.button("Done").click();
  await gate.button("Reprint").click();
  expect(await photographQr(gate.slips)).toBe(onScreen);
  await expect(toast(gate)).toBeHidden();
});
