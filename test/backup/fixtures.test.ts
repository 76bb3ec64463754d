import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { findPrinter } from "@/database/queries/printer";
import { presetRange } from "@/rules/reportRange";
import { resolveScan } from "@/services/lookup";
import { readReport } from "@/services/reports/report";
import { checkIn } from "@/services/checkIn";
import { openEmptyCore } from "../support/testSite";
import { allRows, restoreText, scratchPath } from "./support";

// Phones hold files like these, so a failure here is fixed in the app and never in the fixtures.
const V1 = join(__dirname, "../fixtures/v1");
const backup = readFileSync(join(V1, "backup.json"), "utf8");
const at = "2026-03-12T17:00:00+07:00";

const OPENERS = {
  async backup() {
    const site = await openEmptyCore({ at });
    await restoreText(site, backup);
    return site;
  },
  database() {
    const path = scratchPath("priwit.db");
    copyFileSync(join(V1, "priwit.db"), path);
    return openEmptyCore({ path, at });
  },
};

describe.each(Object.keys(OPENERS))("the version 1 %s", (kind) => {
  let site;
  beforeEach(async () => (site = await OPENERS[kind]()));
  afterEach(() => site.core.db.close());

  test("opens with every field of every record", () => {
    const asStored = (key, value) => {
      if (key === "tariffSnapshot") return { ...value, flatFee: Boolean(value.flatFee) };
      return typeof value === "boolean" ? Number(value) : value;
    };
    const { tariffs, printers, sessions, auditEntries, ...header } = JSON.parse(backup, asStored);
    const sites = [{ ...header.site, lastBackupAt: "2026-03-12T09:50:00Z" }];

    expect(allRows(site)).toMatchObject({ sites, tariffs, printers, sessions, auditEntries });
    expect([sessions.length, auditEntries.length]).toEqual([6, 13]);
  });

  test("reports its day, knows its tickets and printer, and goes on counting", async () => {
    const { core } = site;
    const filter = { range: presetRange("today", core.now()), tariffId: null };
    const { totals } = await core.db.read((orm) => readReport(orm, filter));
    expect(totals).toEqual({
      vehiclesIn: 6,
      vehiclesOut: 2,
      voided: 1,
      stillParked: 3,
      revenue: 41_000,
    });
    expect(await core.db.read(findPrinter)).toMatchObject({ paperWidth: 80, cut: true });

    const printedBeforeCorrection = "PKT1|PK-260312-0005|1773300000";
    const { session } = await resolveScan(core, printedBeforeCorrection);
    expect(session).toMatchObject({ plate: "B7777EF", entryAt: "2026-03-12T07:10:00Z" });

    const next = await checkIn(core, { plate: "B1", tariffId: session.tariffId, note: "" });
    expect(next.session.ticketCode).toBe("PK-260312-0007");
  });
});
