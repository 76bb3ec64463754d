import { expect, test } from "./support/test";

test.beforeEach(({ gate }) => gate.install());

test("setup needs a site name, and keeps an edited tariff and currency", async ({ gate }) => {
  await gate.button("Continue").click();
  await expect(gate.text("Fill this in.")).toBeVisible();
  await gate.field("Site name").fill("Jalan Alor");
  await gate.chip("MYR").click();
  await gate.button("Continue").click();
  await expect(gate.text("Set your own in MYR")).toBeVisible();
  await gate.row("Motorbike").click();
  await gate.fill({ "First fee": "2", "Further fee": "1" });
  await gate.button("Save").click();
  await gate.button("Continue").click();
  await gate.button("Save").click();
  await gate.checkIn("WXY1234");
  await expect(gate.slips).toHaveText([/Jalan Alor[^]*1 h RM 2, \+RM 1\/h/]);
});

test("choosing a language translates the default footer, but not one that was typed", async ({
  gate,
}) => {
  await gate.chip("Bahasa Indonesia").click();
  await expect(gate.field("Pesan di bawah karcis")).toHaveValue(
    "Simpan karcis ini. Karcis hilang: tunjukkan STNK.",
  );
  await gate.field("Pesan di bawah karcis").fill("Terima kasih");
  await gate.chip("English").click();
  await expect(gate.field("Ticket footer")).toHaveValue("Terima kasih");
});

test.describe("on an Indonesian phone", () => {
  test.use({ locale: "id-ID" });

  test("the app starts in Indonesian and names the tariffs in it", async ({ gate }) => {
    await expect(gate.heading("Selamat datang di Priwit")).toBeVisible();
    await gate.setUp();
    await expect(gate.app.getByRole("radio")).toHaveText(["Motor", "Mobil"]);
  });
});
