import { version } from "../../package.json";
import { expect, test } from "./support/test";

test.beforeEach(({ gate }) => gate.open());

test("the site profile reaches the next ticket, and the currency is locked", async ({ gate }) => {
  await gate.checkIn("B1234XY");
  await gate.tab("Settings");
  await gate.row("Site profile").click();
  await expect(gate.chip("USD")).toBeDisabled();
  await gate.field("Site name").fill("Pasar Baru");
  await gate.field("Ticket prefix").fill("p1");
  await gate.button("Save").click();
  await expect(gate.text("Use 2 to 4 letters")).toBeVisible();
  await gate.field("Ticket prefix").fill("pb");
  await gate.diskFull.check();
  await gate.button("Save").click();
  await expect(gate.text("storage is full")).toBeVisible();
  await gate.diskFull.uncheck();
  await gate.button("Save").click();
  await gate.checkIn("D1");
  await expect(gate.slips.first()).toHaveText(/Pasar Baru\s+PB-260312-0002/);
  await gate.scan("B1234XY");
});

test("a new type is validated, shows example fees, and can be deleted while unused", async ({
  gate,
}) => {
  await gate.tab("Settings");
  await gate.row("Tariffs").click();
  await gate.button("Add vehicle type").click();
  await gate.fill({ "First period": "0", "First fee": "2,5" });
  await gate.button("Save").click();
  await expect(gate.app.getByRole("alert")).toHaveText([
    /Fill this in/,
    /1 or more/,
    /whole amount/,
  ]);
  await gate.fill({
    Name: "Truck",
    "First period": "60",
    "First fee": "Rp 10.000",
    "Daily cap": "15.000",
  });
  await expect(gate.group("Example fees")).toContainText(
    "30 minRp 10.0002 h 30 minRp 12.0008 hRp 15.0001 d 1 hRp 30.000",
  );
  await gate.button("Save").click();

  await gate.row("Truck").click();
  await gate.field("Further fee").fill("oops");
  await gate.chip("Flat fee").click();
  await gate.button("Save").click();
  await gate.row("Truck Flat fee Rp\\s10.000").click();
  await gate.row("Delete this type").click();
  await gate.button("Delete").click();
  await expect(gate.row("(Motorbike|Car|Truck) ")).toHaveCount(2);
});

test("a type in use is deactivated, never deleted, and one stays active", async ({ gate }) => {
  const active = gate.app.getByRole("switch");
  await gate.checkIn("B1234XY");
  await gate.tab("Settings");
  await gate.row("Tariffs").click();
  await gate.row("Motorbike").click();
  await expect(gate.text("can only be deactivated")).toBeVisible();
  await expect(gate.row("Delete this type")).toHaveCount(0);
  await active.click();
  await expect(active).not.toBeChecked();
  await gate.button("Back").click();
  await gate.row("Car").click();
  await active.click();
  await expect(gate.text("must stay active")).toBeVisible();
  await gate.button("Back").click();
  await expect(gate.row("Motorbike")).toContainText("Inactive");
  await gate.button("Back").click();
  await gate.tab("Check-in");
  await expect(gate.app.getByRole("radio")).toHaveText(["Car"]);
  await gate.scan("B1234XY");
});

test("language and keep-awake apply at once and survive a restart", async ({ gate, page }) => {
  await gate.tab("Settings");
  await expect(gate.text(`Priwit version ${version}`)).toBeVisible();
  await expect(gate.phoneActivity).toContainText("Wake lock: held");
  await gate.app.getByRole("switch", { name: "Keep screen awake" }).click();
  await expect(gate.phoneActivity).toContainText("Wake lock: released");
  await gate.chip("Bahasa Indonesia").click();
  await expect(gate.app.getByRole("tab")).toHaveText([
    "Masuk",
    "Keluar",
    "Terparkir",
    "Laporan",
    "Pengaturan",
  ]);
  await page.reload();
  await expect(gate.app.getByRole("switch", { name: "Layar tetap menyala" })).not.toBeChecked();
});
