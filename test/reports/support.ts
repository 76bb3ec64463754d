import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { strFromU8, unzipSync } from "fflate";
import { presetRange } from "@/rules/reportRange";
import { exportWorkbook, WORKBOOK_TYPE } from "@/services/workbook/exportWorkbook";
import { unwatched } from "../backup/jobControl";
import { nodeFiles } from "../support/nodeFiles";
import { readWorkbook } from "./readWorkbook";

export const filterFor = (core, preset = "today", tariffId = null) => ({
  range: presetRange(preset, core.now()),
  tariffId,
});

/** Exports into a folder that is emptied after each test. */
export function workbookExports() {
  const folder = mkdtempSync(join(tmpdir(), "priwit-reports-"));
  const list = () => readdirSync(folder);
  afterEach(() => list().forEach((name) => rmSync(join(folder, name))));
  afterAll(() => rmSync(folder, { recursive: true }));
  const files = nodeFiles(folder);

  async function run(core, filter = filterFor(core), control = {}) {
    const file = await exportWorkbook(core, files, filter, { ...unwatched(), ...control });
    await file.share(WORKBOOK_TYPE);
    const { path } = files.shared.at(-1);
    const parts = unzipSync(readFileSync(path));
    const xml = Object.fromEntries(
      Object.entries(parts).map(([name, bytes]) => [name, strFromU8(bytes)]),
    );
    return { ...(await readWorkbook(path)), xml };
  }
  return { run, list, files };
}
