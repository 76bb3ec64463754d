import {
  openReady,
  photographQr,
  pill,
  playFault,
  setPrinter,
  toast,
} from "../printing/browserSteps";
import { expect, test } from "./support/test";

const TICKET_QR = /^PKT1\|PK-260312-0001\|\d{10}$/;

async function reachFirstRunStep(gate, faults = []) {
  await gate.install();
  for (const fault of faults) await playFault(gate, fault);
  await gate.field("Site name").fill("Pasar Minggu");
  await gate.button("Continue").click();
  await expect(gate.heading(gate.t("settings.tariffs"))).toBeVisible();
  await gate.button("Continue").click();
  await expect(gate.heading("Printer setup")).toBeVisible();
}

test("a new phone is led through permission, Bluetooth and pairing", async ({ gate }) => {
  await reachFirstRunStep(gate, ["permissionUnasked", "bluetoothOff", "unpaired"]);
  await expect(gate.button("Back")).toBeHidden();
  await expect(gate.text("never for your location")).toBeVisible();
  await gate.button("Allow").click();
  await gate.button("Turn on Bluetooth").click();
  await expect(gate.text("Its PIN is usually 0000 or 1234")).toBeVisible();
  await gate.button("Open Bluetooth settings").click();
  await gate.returnToApp();

  await expect(gate.chip(/^RPP02N/)).toBeChecked();
  await gate.button("Save").click();
  await expect(pill(gate, "Ready")).toBeVisible();
  await expect(gate.slips).toHaveCount(0);
});

test("a refused permission offers system settings, and is checked again on return", async ({
  gate,
}) => {
  await reachFirstRunStep(gate, ["permissionRefused"]);
  await gate.button("Allow").click();
  await gate.button("Open settings").click();
  await expect(gate.workbench.getByTestId("phone-activity")).toContainText("Android opened");

  await playFault(gate, "permissionRefused", false);
  await gate.returnToApp();
  await expect(gate.chip(/^RPP02N/)).toBeChecked();
  await expect(gate.button("Open settings")).toBeHidden();
});

test("after Skip, a ticket's toast leads to Printer setup, and Save returns to it", async ({
  gate,
}) => {
  await reachFirstRunStep(gate);
  await gate.button("Skip").click();
  await expect(pill(gate, "No printer")).toBeVisible();
  await gate.checkIn("B1AA");
  await toast(gate).getByText("No printer set").click();
  await gate.button("Save").click();
  await gate.button("Reprint").click();
  await expect(gate.slips).toContainText(["B1AA"]);
});

test("the answers about a test print are stored, and fix the width and the QR", async ({
  gate,
}) => {
  await openReady(gate);
  await playFault(gate, "noQrCommand");
  await setPrinter(gate, "80 mm roll");
  await pill(gate, "Ready").click();
  await gate.button("Test print").click();
  await gate.chip("Too short").click();
  await expect(gate.slips.getByRole("img")).toHaveCount(1);
  await gate.chip("Only B").click();
  await gate.button("Done").click();
  await expect(gate.chip("80 mm")).toBeChecked();

  await gate.button("Back").click();
  await gate.checkIn("B1AA");
  await expect(gate.slips.first()).toContainText(
    /Keep this ticket\. If lost, show the vehicle's\n/,
  );
  expect(await photographQr(gate.slips.first())).toMatch(TICKET_QR);
});

test("a failed test print says what to do, and can be retried", async ({ gate }) => {
  await reachFirstRunStep(gate, ["off"]);
  await gate.button("Test print").click();
  await expect(gate.text("Switch it on and bring it near")).toBeVisible();
  await playFault(gate, "off", false);
  await gate.button("Retry").click();
  await expect(gate.text("Which QR codes came out?")).toBeVisible();
  await expect(gate.slips.getByRole("img")).toHaveCount(2);
});

test("feed and cut survive a restart", async ({ gate, page }) => {
  const cut = gate.app.getByRole("switch", { name: "Cut the paper" });
  await openReady(gate);
  await pill(gate, "Ready").click();
  await gate.button("Feed more").click();
  await cut.click();
  await gate.button("Save").click();
  await expect(pill(gate, "Ready")).toBeVisible();

  await page.reload();
  await pill(gate, "Ready").click();
  await expect(gate.text("4 blank lines")).toBeVisible();
  await expect(cut).toBeChecked();
});

for (const width of [58, 80]) {
  test(`both kinds of QR are read back from the drawn ${width} mm paper`, async ({ gate }) => {
    await openReady(gate);
    await setPrinter(gate, `${width} mm roll`);
    for (const number of ["0001", "0002"]) {
      await pill(gate, "Ready").click();
      await gate.chip(`${width} mm`).click();
      await gate.app.getByRole("switch", { name: "Print QR as a picture" }).click();
      await gate.button("Save").click();
      await gate.checkIn(`B${number}`);
      await expect(gate.slips.first()).toContainText(`B${number}`);
      expect(await photographQr(gate.slips.first())).toContain(`PKT1|PK-260312-${number}|`);
    }
    await gate.scan("B0001");
  });
}
