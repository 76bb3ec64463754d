import { expect, test } from "./support/test";

test("acceptance 1: a fresh install has both tariffs and nothing parked", async ({ gate }) => {
  await gate.install();
  await gate.setUp();
  await expect(gate.app.getByRole("radio")).toHaveText(["Motorbike", "Car"]);
  await gate.tab("On site");
  await expect(gate.text("No vehicles parked")).toBeVisible();
});

test("acceptance 2: a check-in prints its ticket on 58 mm paper", async ({ gate }) => {
  await gate.install();
  await gate.setUp();
  await gate.checkIn("b 1234 xy", "Motorbike");
  await expect(gate.slips).toHaveText([
    /Pasar Minggu\s+PK-260312-0001\s+B1234XY\s+Motorbike 12\/03\/2026 14:2\d/,
  ]);
  await expect(gate.slips.getByRole("img", { name: "QR code" })).toBeVisible();
  await gate.row("B1234XY no. 0001 printed").click();
  await expect(gate.group("Fee due")).toContainText("Parked");
});

test("acceptance 3: with no printer the session is saved and offers Reprint", async ({ gate }) => {
  await gate.install();
  await gate.setUp({ printer: false });
  await gate.checkIn("B1234XY");
  await expect(gate.button("Reprint")).toBeVisible();
  await gate.tab("On site");
  await expect(gate.row("B1234XY")).toContainText("No ticket");
  await expect(gate.slips).toHaveCount(0);
});

test("acceptance 4: 150 minutes cost 4000", async ({ gate }) => {
  await gate.returnAfter(150);
  await expect(gate.group("Fee due")).toHaveText(
    "Fee dueParkedRp 4.000First 1 hRp 2.0002 × 1 h at Rp 1.000Rp 2.000",
  );
});

test("acceptance 5: 4 minutes cost nothing", async ({ gate }) => {
  await gate.returnAfter(4);
  await expect(gate.group("Fee due")).toHaveText("Fee dueParkedRp 0Free up to 5 minRp 0");
  await gate.collect();
  await expect(gate.group("Payment")).toContainText("TotalRp 0");
});

test("acceptance 6: 5000 against 4000 gives 1000 change and a receipt", async ({ gate }) => {
  await gate.returnAfter(150);
  await gate.field("Amount received").fill("5000");
  await gate.collect();
  await expect(gate.group("Change")).toHaveText("ChangeRp 1.000");
  await expect(gate.text(/^Paid$/)).toBeVisible();
  await expect(gate.slips.first()).toHaveText(
    /TOTAL\s+Rp 4\.000\s+Cash\s+Rp 5\.000\s+Change\s+Rp 1\.000/,
  );
});

test("acceptance 7: a paid ticket says Already exited and cannot be charged again", async ({
  gate,
}) => {
  await gate.returnAfter(150);
  await gate.collect();
  await gate.button("Next vehicle").click();
  await gate.scan("B1234XY");
  await expect(gate.text(/Already exited at 16:5\d/)).toBeVisible();
  await expect(gate.row("Collect")).toHaveCount(0);
  await gate.button("Reprint receipt").click();
  await expect(gate.slips.first()).toHaveText(/COPY[^]*TOTAL\s+Rp 4\.000/);
});

test("acceptance 8: a tariff change leaves an open session on its snapshot", async ({ gate }) => {
  await gate.open();
  await gate.checkIn("OLD1");
  await gate.editTariff("Motorbike", { "First fee": "7.000" });
  await gate.checkIn("NEW1");
  await gate.moveClock(30);
  await gate.tab("On site");
  await expect(gate.row("NEW1")).toContainText("Rp 7.000");
  await gate.scan("OLD1");
  await gate.collect();
  await expect(gate.group("Payment")).toContainText("TotalRp 2.000");
});

test("acceptance 11: with the camera refused, manual entry finds the session", async ({ gate }) => {
  await gate.open();
  await gate.checkIn("B1234XY");
  await gate.setCamera("Refused");
  await gate.tab("Exit");
  await gate.button("Open settings").click();
  await expect(gate.phoneActivity).toContainText("App info");
  await gate.field("Ticket code or plate").fill("pk-260312-0001");
  await gate.row("B1234XY").click();
  await expect(gate.button("Collect & print receipt")).toBeVisible();
});
