import type { Orm } from "@/database/connection";
import { isCheckFailure, repeatedColumn } from "@/database/failures";
import {
  appendRecords,
  emptyAllTables,
  findBrokenReference,
} from "@/database/queries/backupImport";
import { lastRow, LIST_NAMES } from "@/database/queries/backupTables";
import type { InputFile } from "../files";
import { checkpoint, type JobControl } from "../longJob";
import { BACKUP_LIMITS, KB } from "./format";
import { backupParser } from "./parser";
import { badFile, brokenReference, contradiction, duplicate, pastLimit } from "./problems";
import type { BackupHeader } from "./records";
import { backupValidator, type Batch } from "./validator";

const BYTES_PER_STEP = 256 * KB;
const REFERENCES_PER_STEP = 20_000;
/** How much of the progress bar reading takes; checking references takes the rest. */
const READING_SHARE = 0.96;

async function store(orm: Orm, { list, firstRow, records }: Batch): Promise<void> {
  try {
    await appendRecords(orm, list, records);
  } catch (error) {
    const repeated = repeatedColumn(error);
    if (!repeated && !isCheckFailure(error)) throw error;
    const place = { list, row: (await lastRow(orm, list)) + 1 };
    if (!repeated) throw contradiction(place);
    throw duplicate(place, repeated, records[place.row - firstRow]?.[repeated]);
  }
}

async function storeLists(orm: Orm, file: InputFile, control: JobControl): Promise<BackupHeader> {
  const validator = backupValidator();
  const parser = backupParser(validator.take);
  const reader = await file.open();
  let emptied: Promise<void> | undefined;
  let bytesRead = 0;
  let atEnd = false;
  try {
    while (!atEnd) {
      const stepEnd = bytesRead + BYTES_PER_STEP;
      while (!atEnd && bytesRead < stepEnd) {
        const chunk = await reader.read();
        parser.write(chunk);
        bytesRead += chunk.length;
        atEnd = chunk.length === 0;
      }
      for (const batch of validator.drain()) {
        // Emptying a large site takes a moment, which a file with no records need not wait for.
        await (emptied ??= emptyAllTables(orm));
        await store(orm, batch);
      }
      await checkpoint(control, (READING_SHARE * bytesRead) / file.size);
    }
    return validator.finish(parser.end());
  } finally {
    await reader.close();
  }
}

async function checkReferences(orm: Orm, control: JobControl): Promise<void> {
  for (const [done, list] of LIST_NAMES.entries()) {
    const rows = await lastRow(orm, list);
    for (let after = 0; after < rows; after += REFERENCES_PER_STEP) {
      const row = await findBrokenReference(orm, list, after, REFERENCES_PER_STEP);
      if (row !== null) throw brokenReference({ list, row });
      const checked = (done + after / rows) / LIST_NAMES.length;
      await checkpoint(control, READING_SHARE + (1 - READING_SHARE) * checked);
    }
  }
}

/** Inside a `rewrite`: puts the file's lists in place of all data, and returns its header. */
export async function loadBackup(
  orm: Orm,
  file: InputFile,
  control: JobControl,
): Promise<BackupHeader> {
  if (file.size === 0) throw badFile("empty");
  if (file.size > BACKUP_LIMITS.fileBytes) throw pastLimit("fileBytes");
  const header = await storeLists(orm, file, control);
  await checkReferences(orm, control);
  await checkpoint(control, 1);
  return header;
}
