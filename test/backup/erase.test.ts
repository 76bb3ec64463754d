import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { defaultTariffs } from "@/rules/tariff";
import { eraseAllData } from "@/services/erase";
import { setUpSite } from "@/services/site";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { nodeFiles } from "../support/nodeFiles";
import { PROFILE } from "../support/testSite";
import { allRows, exportText, scratchPath } from "./support";
import { openVariedSite } from "./variedSite";

const NOTHING = { sites: [], tariffs: [], printers: [], sessions: [], auditEntries: [] };

let path, site, files;
beforeEach(async () => {
  path = scratchPath("priwit.db");
  site = await openVariedSite({ path });
  files = nodeFiles(scratchPath("exports"));
});
afterEach(() => site.core.db.close());

test("every row and exported file goes, and a new site can be set up", async () => {
  await exportText(site, { files });

  await eraseAllData(site.core, files);

  expect(allRows(site)).toEqual(NOTHING);
  expect(existsSync(files.shared[0].path)).toBe(false);
  const tariffs = defaultTariffs({ motorbike: "Motor", car: "Mobil" });
  await setUpSite(site.core, { profile: PROFILE, language: "id", tariffs });
  expect((await site.park("A1", { tariff: allRows(site).tariffs[0] })).ticketCode).toMatch("-0001");
});

test("no plate can be read from the database file or its log", async () => {
  await addSampleSessions(site.core, { sessions: 300, parked: 20, seed: 1 });
  const plates = allRows(site).sessions.map((session) => session.plate);
  function readablePlates() {
    const folder = dirname(path);
    const bytes = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(join(folder, name))),
    );
    return plates.filter((plate) => bytes.includes(plate));
  }
  expect(readablePlates()).toEqual(plates);

  expect(await eraseAllData(site.core, files)).toEqual({ scrubbed: true });

  expect(readablePlates()).toEqual([]);
});

test("a failure after the rows are gone does not claim that nothing changed", async () => {
  jest.spyOn(site.core.db, "scrub").mockRejectedValue(new Error("database or disk is full"));
  expect(await eraseAllData(site.core, files)).toEqual({ scrubbed: false });
  expect(allRows(site)).toEqual(NOTHING);
});
