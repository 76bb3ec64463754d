import { expect } from "@playwright/test";
import { CLOCK_OFFSET_KEY } from "../../../dev/devices/clock";
import { OPENING_TIME, prepareFirstLoad } from "../../../scripts/workbench";
import { translator } from "../../../src/i18n/translate";

/** The attendant's hands on the app, and the workbench around it. */
export function gateOn(page, language = "en") {
  const t = translator(language);
  // The app and its dialogs, without the workbench. Screens behind the front one are aria-hidden.
  const app = page.locator("#root, body > div:not([id])");
  const inFront = page.locator(':not([aria-hidden="true"] *):visible');
  const role = (kind) => (name) => app.getByRole(kind, { name, exact: true });
  const workbench = page.locator("#workbench");

  const gate = {
    t,
    app,
    workbench,
    button: role("button"),
    field: role("textbox"),
    chip: role("radio"),
    group: role("group"),
    heading: role("heading"),
    text: (text) => app.getByText(text).and(inFront),
    /** A list or menu row, by how its text starts. */
    row: (start) => app.getByRole("button", { name: new RegExp(`^${start}`) }),
    dialog: page.getByRole("dialog"),
    /** Newest first. */
    slips: page.getByTestId("slip"),
    phoneActivity: page.getByTestId("phone-activity"),
    diskFull: workbench.getByLabel("Disk full"),

    /** A fresh install, at OPENING_TIME. */
    async install({ at = OPENING_TIME, task = null } = {}) {
      await prepareFirstLoad(page, task, at);
      await page.goto("/");
    },

    /** Past setup, with the virtual printer saved and optionally a sample history. */
    async open({ at = OPENING_TIME, sessions = 0, parked = 0, seed = 1 } = {}) {
      await gate.install({ at, task: { kind: "sample", sessions, parked, seed } });
      await expect(gate.field(t("checkIn.plate"))).toBeVisible({ timeout: 100_000 });
    },

    /** First-run setup through its screens. */
    async setUp({ name = "Pasar Minggu", printer = true } = {}) {
      await gate.field(t("settings.siteName")).fill(name);
      await gate.button(t("common.continue")).click();
      await expect(gate.heading(t("settings.tariffs"))).toBeVisible();
      await gate.button(t("common.continue")).click();
      await gate.button(t(printer ? "common.save" : "common.skip")).click();
      await expect(gate.field(t("checkIn.plate"))).toBeVisible();
    },

    tab: (name) => role("tab")(name).click(),

    async checkIn(plate, type = undefined) {
      await gate.tab(t("common.tabCheckIn"));
      if (type) await gate.chip(type).click();
      await gate.field(t("checkIn.plate")).fill(plate);
      await gate.button(t("checkIn.save")).click();
      await expect(gate.field(t("checkIn.plate"))).toHaveValue("");
    },

    /** Shows the newest printed ticket with this plate to the virtual camera. */
    async scan(plate) {
      const ticket = workbench.getByRole("listitem").filter({ hasText: plate });
      await ticket.getByRole("button", { name: "Scan this ticket" }).first().click();
      await expect(gate.heading(plate)).toBeVisible();
    },

    /** From nothing to Session detail, for B1234XY that has been parked this long. */
    async returnAfter(minutes) {
      await gate.open();
      await gate.checkIn("B1234XY");
      await gate.moveClock(minutes);
      await gate.scan("B1234XY");
    },

    async collect() {
      await gate.button(t("session.collect")).click();
      await expect(gate.group(t("session.change"))).toBeVisible();
    },

    /** Fills fields by their labels. */
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await gate.field(label).fill(value);
    },

    async editTariff(name, values) {
      await gate.tab(t("common.tabSettings"));
      await gate.row(t("settings.tariffs")).click();
      await gate.row(name).click();
      await gate.fill(values);
      await gate.button(t("common.save")).click();
      await expect(gate.heading(t("settings.tariffs"))).toBeVisible();
      await gate.button(t("common.back")).click();
    },

    setCamera: (label) => workbench.getByLabel("Camera source").selectOption({ label }),

    /** Gives a function that returns the SQL run since it was last called. */
    async recordSql() {
      const log = await page.evaluateHandle(() => {
        const statements = [];
        addEventListener("workbench:sql", ({ detail }) => statements.push(detail));
        return statements;
      });
      return () => log.evaluate((statements) => statements.splice(0));
    },

    async openParked(plate) {
      await gate.tab(t("common.tabOnSite"));
      await gate.row(plate).first().click();
      await expect(gate.heading(plate)).toBeVisible();
    },

    /** The clock also runs, so a stay is a few seconds longer than the minutes moved. */
    moveClock: (minutes) =>
      page.evaluate(
        ([key, ms]) => localStorage.setItem(key, String(Number(localStorage.getItem(key)) + ms)),
        [CLOCK_OFFSET_KEY, minutes * 60_000],
      ),

    /** Answers the open date or time picker with "2026-03-12" or "14:20". */
    async pick(value) {
      await workbench.getByRole("dialog").locator("input").fill(value);
      await workbench.getByRole("button", { name: "OK" }).click();
    },

    /** As when the attendant comes back from the phone's settings. */
    returnToApp: () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),

    screenshot: async (path) =>
      page.screenshot({ path, clip: await page.locator("#root").boundingBox() }),
  };
  return gate;
}
