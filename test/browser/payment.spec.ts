import { expect, test } from "./support/test";

const COLLECT = "Collect & print receipt";
const history = (gate) => gate.app.getByRole("listitem");

test("change shows live, and too little or unclear cash cannot be collected", async ({ gate }) => {
  await gate.returnAfter(150);
  const status = gate.app.getByRole("status");
  await expect(gate.chip("Exact")).toBeChecked();
  await expect(gate.app.getByRole("radio")).toHaveText([
    "Exact",
    "5.000",
    "10.000",
    "20.000",
    "50.000",
    "100.000",
  ]);
  await gate.field("Amount received").fill("Rp 7.000,-");
  await expect(status).toHaveText("ChangeRp 3.000");
  await gate.field("Amount received").fill("3500");
  await expect(status).toHaveText("Short byRp 500");
  await expect(gate.button(COLLECT)).toBeDisabled();
  await gate.field("Amount received").fill("45,50");
  await expect(gate.text("Type a whole amount")).toBeVisible();
  await expect(gate.button(COLLECT)).toBeDisabled();
  await gate.chip("Exact").click();
  await expect(gate.button(COLLECT)).toBeEnabled();
});

test("a double tap charges once and leaves the change on screen", async ({ gate }) => {
  await gate.returnAfter(150);
  await gate.chip("10.000").click();
  await gate.button(COLLECT).dblclick({ delay: 90 });
  await expect(gate.slips).toHaveCount(2);
  await expect(gate.group("Change")).toHaveText("ChangeRp 6.000");
  await expect(history(gate)).toHaveText([/Checked in/, /Payment collected/]);
  await gate.button("Next vehicle").click();
  await expect(gate.group("Camera")).toBeVisible();
});

test("collecting without a receipt prints nothing", async ({ gate }) => {
  await gate.returnAfter(30);
  await gate.button("Collect without receipt").click();
  await expect(gate.group("Payment")).toContainText("TotalRp 2.000");
  await gate.button("Next vehicle").click();
  await gate.checkIn("D1");
  await expect(gate.slips).toHaveText([/-0002/, /-0001/]);
});

test("a quote holds for two minutes, also across Lost ticket", async ({ gate }) => {
  await gate.returnAfter(59);
  await gate.moveClock(1.2);
  await gate.button("Lost ticket").click();
  await gate.button("Ticket found").click();
  await gate.collect();
  await expect(gate.group("Payment")).toContainText("TotalRp 2.000");
  await expect(gate.group("Duration")).toHaveText(/^(59\smin|1\sh)Duration/);
});

test("a fee that changed is announced, and must be accepted first", async ({ gate }) => {
  await gate.returnAfter(58);
  await gate.moveClock(3);
  await expect(gate.text("The fee changed from Rp 2.000 to Rp 3.000.")).toBeVisible();
  await expect(gate.button(COLLECT)).toHaveCount(0);
  await expect(gate.button("Collect without receipt")).toBeDisabled();
  await gate.button("Accept the new fee").click();
  await gate.collect();
  await expect(gate.group("Payment")).toContainText("TotalRp 3.000CashRp 3.000");
});

test("a refresh that leaves the fee alone asks nothing", async ({ gate }) => {
  await gate.returnAfter(20);
  await gate.moveClock(10);
  await expect(gate.group("Now")).toContainText("14:5");
  await expect(gate.button(COLLECT)).toBeEnabled();
});

test("dates appear once the stay crosses midnight", async ({ gate }) => {
  await gate.returnAfter(30);
  await expect(gate.group("In")).not.toContainText("2026");
  await gate.moveClock(600);
  await expect(gate.group("In")).toContainText("12/03/2026");
  await expect(gate.group("Now")).toContainText("13/03/2026");
});

test("a clock before the entry blocks payment until it is put right", async ({ gate }) => {
  await gate.returnAfter(-60);
  await expect(gate.text("clock is earlier than the entry time")).toBeVisible();
  await expect(gate.button(COLLECT)).toBeDisabled();
  await gate.button("Set the phone's clock").click();
  await expect(gate.phoneActivity).toContainText("Date & time");
  await gate.moveClock(90);
  await gate.collect();
  await expect(gate.group("Payment")).toContainText("TotalRp 2.000");
});

test("a clock behind the last record is warned of beside the fee", async ({ gate }) => {
  await gate.returnAfter(185);
  await gate.button("Back").click();
  await gate.checkIn("D1");
  await gate.moveClock(-183);
  await gate.scan("B1234XY");
  await expect(gate.row("The phone's clock is behind")).toBeVisible();
});

test("a toast about the last receipt leaves the next plate in sight", async ({ gate, page }) => {
  await gate.open();
  await gate.checkIn("B1111AA");
  await gate.checkIn("B2222BB");
  await gate.scan("B2222BB");
  await page.getByLabel("Printer on").uncheck();
  await gate.collect();
  await expect(gate.text("No receipt was printed.")).toBeVisible();
  await gate.scan("B1111AA");
  const [toast, plate] = [
    await gate.button("Retry").boundingBox(),
    await gate.heading("B1111AA").boundingBox(),
  ];
  expect(toast.y + toast.height).toBeLessThanOrEqual(plate.y);
});

test("a lost ticket adds the penalty, reminds of the papers, and can be undone", async ({
  gate,
}) => {
  await gate.returnAfter(150);
  await gate.button("Lost ticket").click();
  await expect(gate.group("Fee due")).toHaveText(/Rp 14\.000.*Lost ticket penaltyRp 10\.000$/);
  await expect(gate.text("Check the vehicle's papers")).toBeVisible();
  await expect(gate.text("No ticket was ever printed")).toHaveCount(0);
  await gate.button("Ticket found").click();
  await expect(gate.group("Fee due")).toContainText("ParkedRp 4.000");
  await gate.button("Lost ticket").click();
  await gate.collect();
  await expect(gate.slips.first()).toHaveText(
    /Lost ticket penalty\s+Rp 10\.000\s+TOTAL\s+Rp 14\.000/,
  );
});

test("a lost ticket says so when none was ever printed", async ({ gate, page }) => {
  await gate.open();
  await page.getByLabel("Printer on").uncheck();
  await gate.checkIn("B1234XY");
  await gate.openParked("B1234XY");
  await gate.button("Lost ticket").click();
  await expect(gate.text("No ticket was ever printed")).toBeVisible();
});

test("a payment that cannot be stored keeps the cash typed and prints nothing", async ({
  gate,
}) => {
  await gate.returnAfter(150);
  await gate.field("Amount received").fill("6000");
  await gate.diskFull.check();
  await gate.button(COLLECT).click();
  await expect(gate.text("storage is full")).toBeVisible();
  await gate.diskFull.uncheck();
  await gate.collect();
  await expect(gate.slips).toHaveText([/Change\s+Rp 2\.000/, /-0001/]);
});

test("a payment on the wrong vehicle can be undone, on that day only", async ({ gate }) => {
  await gate.returnAfter(150);
  await gate.collect();
  await gate.button("Undo payment").click();
  await gate.chip("Wrong vehicle").click();
  await gate.dialog.getByRole("button", { name: "Undo payment" }).click();
  await expect(history(gate).last()).toHaveText(/Payment of Rp 4\.000 undone.*Wrong vehicle/);
  await gate.collect();
  await gate.moveClock(600);
  await expect(gate.button("Undo payment")).toHaveCount(0);
});
