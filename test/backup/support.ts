import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { wordingFor } from "@/i18n/wording";
import { exportBackup } from "@/services/backup/export";
import { restoreBackup } from "@/services/backup/restore";
import { describeFailure } from "@/services/failures";
import { inputFileAt, nodeFiles } from "../support/nodeFiles";
import { unwatched } from "./jobControl";

const root = mkdtempSync(join(tmpdir(), "priwit-"));
afterAll(() => rmSync(root, { recursive: true }));

/** A path in a new folder, which is deleted after the test file. */
export const scratchPath = (name) => join(mkdtempSync(join(root, "case-")), name);

/** Taps Cancel when progress is reported for the given time. */
export function cancelAtStep(step) {
  const controller = new AbortController();
  const onProgress = jest.fn(() => onProgress.mock.calls.length === step && controller.abort());
  return { signal: controller.signal, onProgress };
}

export async function exportText(
  { core },
  { files = nodeFiles(scratchPath("exports")), control = unwatched() } = {},
) {
  await exportBackup(core, { files, appVersion: "1.0.0" }, control);
  return readFileSync(files.shared.at(-1).path, "utf8");
}

function fileOf(content, chunkBytes) {
  const path = scratchPath("picked");
  writeFileSync(path, content);
  return inputFileAt(path, chunkBytes);
}

export function restoreText(
  { core },
  content,
  { confirm = async () => true, control = unwatched(), chunkBytes } = {},
) {
  return restoreBackup(core, { file: fileOf(content, chunkBytes), confirm }, control);
}

const JSON_COLUMNS = ["tariffSnapshot", "detail"];

/** Every row of every table, read without the backup's own code. */
export function allRows({ sqlite }) {
  const tables = sqlite
    .prepare("select name from sqlite_master where type = 'table' and name not glob '*_*'")
    .pluck()
    .all();
  const parsed = (row) =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        JSON_COLUMNS.includes(column) ? JSON.parse(value) : value,
      ]),
    );
  const rowsOf = (table) => sqlite.prepare(`select * from ${table} order by rowid`).all();
  return Object.fromEntries(tables.map((table) => [table, Array.from(rowsOf(table), parsed)]));
}

/** What the attendant reads when the work fails. */
export const failureOf = (work, language = "en") =>
  work.then(
    () => "It did not fail.",
    (error) => describeFailure(error, wordingFor({ language, currency: "IDR" })),
  );
