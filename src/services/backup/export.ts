import { lightFormat } from "date-fns/lightFormat";
import type { Orm } from "@/database/connection";
import { readJsonPage } from "@/database/queries/backupExport";
import { lastRow, LIST_NAMES } from "@/database/queries/backupTables";
import { requireSite, updateSite } from "@/database/queries/site";
import { toStamp } from "@/rules/time";
import type { Core } from "../core";
import { writeFile, type Files, type OutputFile } from "../files";
import { checkpoint, type JobControl } from "../longJob";
import { APP_MARK, BACKUP_LIMITS, SCHEMA_VERSION, type HeaderKey } from "./format";
import { pastLimit } from "./problems";

const ROWS_PER_PAGE = 1000;

export interface BackupRequest {
  files: Files;
  appVersion: string;
}

type WriteText = (text: string) => Promise<void>;

function textWriter(file: OutputFile): WriteText {
  const encoder = new TextEncoder();
  let size = 0;
  return async (text) => {
    const bytes = encoder.encode(text);
    size += bytes.length;
    // A file that import would refuse must not pass for a backup.
    if (size > BACKUP_LIMITS.fileBytes) throw pastLimit("fileBytes");
    await file.write(bytes);
  };
}

async function writeLists(orm: Orm, write: WriteText, control: JobControl): Promise<void> {
  const lists = [];
  for (const list of LIST_NAMES) lists.push({ list, rows: await lastRow(orm, list) });
  const allRows = lists.reduce((total, { rows }) => total + rows, 0);

  let rowsBefore = 0;
  for (const { list, rows } of lists) {
    await write(`,\n"${list}":[`);
    for (let row = 0; row < rows;) {
      const page = await readJsonPage(orm, list, row, ROWS_PER_PAGE);
      await write(row === 0 ? "\n" : ",\n");
      await write(page.lines);
      row = page.endRow;
      await checkpoint(control, (rowsBefore + row) / allRows);
    }
    await write("\n]");
    rowsBefore += rows;
  }
}

/** Writes all data as one snapshot, opens the share sheet and notes the date. */
export async function exportBackup(
  core: Core,
  { files, appVersion }: BackupRequest,
  control: JobControl,
): Promise<void> {
  const now = core.now();
  const exportedAt = toStamp(now);
  const name = `priwit-backup-${lightFormat(now, "yyyy-MM-dd-HHmm")}.json`;

  const backup = await writeFile(files, name, (file) =>
    core.db.read(async (orm) => {
      const write = textWriter(file);
      const { lastBackupAt, ...site } = await requireSite(orm);
      const header: Record<HeaderKey, unknown> = {
        schemaVersion: SCHEMA_VERSION,
        appVersion,
        app: APP_MARK,
        exportedAt,
        site,
      };
      // The object stays open for the lists.
      await write(JSON.stringify(header).slice(0, -1));
      await writeLists(orm, write, control);
      await write("}\n");
    }),
  );
  await backup.share("application/json");
  // The file is out, and must not be called failed for want of its date.
  await core.db
    .write((orm) => updateSite(orm, { lastBackupAt: exportedAt }))
    .catch(() => undefined);
}
