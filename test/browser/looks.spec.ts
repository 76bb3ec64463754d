import AxeBuilder from "@axe-core/playwright";
import { layoutFaults } from "./support/layoutFaults";
import { expect, test } from "./support/test";

const SITE = "Parkir Pasar Induk Sayur dan Buah Kramat Jati Pintu Barat II";
const PLATE = "AB8888WWW888";
const NOTE = "Merah, 2 helm, jaket kulit di jok, spion kiri retak";
const LONG_TYPE = "Truk gandeng enam sumbu";
const MORE_TYPES = ["Sepeda", "Pikap", "Minibus", "Bus", "Bajaj", LONG_TYPE];

/** Checks the screen at both sizes and in both themes, and leaves pictures in test-results/. */
async function inspect({ gate, page }, name) {
  await page.waitForTimeout(300);
  for (const [width, height] of [
    [412, 915],
    [360, 640],
  ]) {
    await page.addStyleTag({
      content: `:root { --phone-width: ${width}px; --phone-height: ${height}px }`,
    });
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await gate.screenshot(test.info().outputPath(`${width}-${colorScheme}-${name}.png`));
      if (width !== 360) continue;
      const { violations } = await new AxeBuilder({ page })
        .exclude("#workbench")
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    }
    expect.soft(await page.evaluate(layoutFaults), `${name} at ${width}`).toEqual([]);
  }
}

for (const locale of ["en-GB", "id-ID"]) {
  test.describe(`nothing clips, overlaps or fails axe in ${locale}`, () => {
    test.use({ locale, viewport: { width: 1200, height: 950 } });
    test.describe.configure({ timeout: 600_000 });

    test("at the gate, with a nine-digit fee", async ({ gate, page }) => {
      const { t } = gate;
      const look = (name) => inspect({ gate, page }, name);
      const press = (key) => gate.button(t(key)).click();

      await gate.install();
      await gate.setUp({ name: SITE });
      await gate.editTariff(t("settings.car"), {
        [t("settings.firstPeriodFee")]: "400000000",
        [t("settings.nextPeriodFee")]: "20000000",
        [t("settings.dailyCap")]: "400000000",
      });
      await gate.checkIn("B1");
      await gate.field(t("checkIn.plate")).fill(PLATE);
      await press("checkIn.addNote");
      await gate.field(t("checkIn.note")).fill(NOTE);
      await look("note");
      await press("common.done");
      await gate.checkIn(PLATE, t("settings.car"));
      await gate.field(t("checkIn.plate")).fill(PLATE);
      await look("check-in");
      await gate.moveClock(-60);
      await press("checkIn.save");
      await look("warnings");
      await press("common.cancel");
      await gate.scan(PLATE);
      await look("blocked");
      await press("common.back");

      await gate.moveClock(1650);
      await look("exit");
      await gate.field(t("onSite.search")).fill("B");
      await look("matches");
      await gate.tab(t("common.tabOnSite"));
      await look("on-site");
      await gate.scan(PLATE);
      await look("parked");
      for (const essential of [
        gate.group(t("session.feeDue")),
        gate.text(NOTE),
        gate.button(t("session.collect")),
      ]) {
        await expect(essential).toBeInViewport({ ratio: 1 });
      }
      await press("session.lostTicket");
      await gate.field(t("session.received")).fill("999999999");
      await look("lost-ticket");
      await press("session.more");
      await look("menu");
      await press("common.close");
      await press("session.collect");
      await look("change");
      await press("session.undo");
      await look("undo");
      await press("session.keepAsIs");
      await gate.scan(PLATE);
      await look("already-exited");

      await gate.scan("B1");
      await gate.moveClock(60);
      await expect(gate.button(t("session.acceptFee"))).toBeVisible();
      await look("fee-changed");
      await press("session.void");
      await gate.chip(t("session.leftUnpaid")).click();
      await look("void");
      await press("session.voidConfirm");
      await look("voided");
      await press("session.next");
      await gate.setCamera("Refused");
      await look("camera-refused");
      await gate.tab(t("common.tabOnSite"));
      await look("on-site-empty");
    });

    test("in setup and settings, with eight types", async ({ gate, page }) => {
      const { t } = gate;
      const look = (name) => inspect({ gate, page }, name);
      const press = (key) => gate.button(t(key)).click();

      await gate.install();
      await gate.field(t("settings.siteName")).fill(SITE);
      await look("setup");
      await press("common.continue");
      await look("setup-tariffs");
      await press("common.continue");
      await look("setup-printer");
      await press("common.save");
      await gate.checkIn(PLATE);
      await gate.tab(t("common.tabSettings"));
      await look("settings");
      await gate.row(t("settings.siteProfile")).click();
      await look("site");
      await press("common.back");
      await gate.row(t("settings.tariffs")).click();
      for (const name of MORE_TYPES) {
        await press("settings.addTariff");
        await gate.field(t("settings.tariffName")).fill(name);
        if (name === LONG_TYPE) await look("tariff");
        await press("common.save");
      }
      await look("tariffs");
      await press("common.back");
      await gate.tab(t("common.tabReports"));
      await look("reports");
      await gate.tab(t("common.tabCheckIn"));
      await look("eight-types");
      for (const control of [
        gate.chip(LONG_TYPE),
        gate.button("Z"),
        gate.button(t("checkIn.save")),
      ]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
    });
  });
}
