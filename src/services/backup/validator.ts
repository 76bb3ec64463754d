import { safeParse } from "valibot";
import type { ListRecord } from "@/database/queries/backupImport";
import type { ListName } from "@/database/queries/backupTables";
import {
  APP_MARK,
  BACKUP_PARTS,
  isList,
  SCHEMA_VERSION,
  type BackupPart,
  type HeaderKey,
} from "./format";
import { badFile, badPart, invalidRecord, wrongVersion } from "./problems";
import { headerSchema, RECORD_SCHEMAS, type BackupHeader } from "./records";

export interface Batch {
  list: ListName;
  /** The first record's place in its list, counted from 1. */
  firstRow: number;
  records: ListRecord[];
}

const FIRST_ISSUE = { abortEarly: true };

/** Checks a file's values in whatever order they come, and gathers its records into batches. */
export function backupValidator() {
  const header: Partial<Record<HeaderKey, unknown>> = {};
  const counts = { tariffs: 0, printers: 0, sessions: 0, auditEntries: 0 };
  const batches: Batch[] = [];
  let badRecord: Error | undefined;
  let hasActiveTariff = false;

  function takeRecord(list: ListName, value: unknown): void {
    const row = ++counts[list];
    const result = safeParse(RECORD_SCHEMAS[list], value, FIRST_ISSUE);
    if (!result.success) {
      badRecord = invalidRecord({ list, row }, result.issues[0]);
      return;
    }
    if (list === "tariffs" && result.output.active) hasActiveTariff = true;
    const open = batches[batches.length - 1];
    if (open?.list === list) open.records.push(result.output);
    else batches.push({ list, firstRow: row, records: [result.output] });
  }

  // An editor may put the version last. Until it is known, a bad record may just be of another one.
  function refuseIfCauseIsKnown(): void {
    if (header.app === undefined) return;
    if (header.app !== APP_MARK) throw badFile("foreign");
    if (header.schemaVersion === undefined) return;
    if (header.schemaVersion !== SCHEMA_VERSION) throw wrongVersion(header.schemaVersion);
    if (badRecord) throw badRecord;
  }

  return {
    take(part: BackupPart, value: unknown): void {
      if (!isList(part)) header[part] = value;
      else if (!badRecord) takeRecord(part, value);
      refuseIfCauseIsKnown();
    },

    drain: (): Batch[] => batches.splice(0),

    finish(parts: ReadonlySet<BackupPart>): BackupHeader {
      if (!parts.has("app")) throw badFile("foreign");
      const missing = BACKUP_PARTS.find((part) => !parts.has(part));
      if (missing) throw badPart("partMissing", missing);
      const result = safeParse(headerSchema, header, FIRST_ISSUE);
      if (!result.success) throw invalidRecord(null, result.issues[0]);
      if (!hasActiveTariff) throw badFile("noActiveTariff");
      return result.output;
    },
  };
}
