import { getDotPath, type BaseIssue } from "valibot";
import type { ListName } from "@/database/queries/backupTables";
import { WordedError, type Wording } from "@/i18n/wording";
import { BACKUP_LIMITS, GB, KB, SCHEMA_VERSION, type BackupPart } from "./format";

/** A record by its place in a list, counted from 1. */
export interface Place {
  list: ListName;
  row: number;
}

const QUOTED_CHARACTERS = 40;

/** Text from the file, short enough for a dialog. */
const quoted = (text: unknown) => String(text).slice(0, QUOTED_CHARACTERS);

const refusal = (cause: (words: Wording) => string) =>
  new WordedError((words) => `${cause(words)} ${words.t("backup.unchanged")}`);

const recordName = ({ t, number }: Wording, place: Place | null) =>
  place ? t(`backup.${place.list}`, { number: number(place.row) }) : t("backup.header");

export const badFile = (cause: "foreign" | "empty" | "cutOff" | "damaged" | "noActiveTariff") =>
  refusal(({ t }) => t(`backup.${cause}`));

const LIMIT_UNITS = { fileBytes: GB, recordBytes: KB, nesting: 1 };

export const pastLimit = (name: keyof typeof BACKUP_LIMITS) =>
  refusal(({ t }) => t(`backup.${name}`, { limit: BACKUP_LIMITS[name] / LIMIT_UNITS[name] }));

export const wrongVersion = (found: unknown) =>
  refusal(({ t }) =>
    typeof found === "number"
      ? t("backup.wrongVersion", { found, known: SCHEMA_VERSION })
      : t("backup.invalidField", { record: t("backup.header"), field: "schemaVersion" }),
  );

export const badPart = (cause: "partMissing" | "partRepeated", part: BackupPart) =>
  refusal(({ t }) => t(`backup.${cause}`, { part }));

export function invalidRecord(place: Place | null, issue: BaseIssue<unknown>): WordedError {
  const field = getDotPath(issue);
  return refusal((words) => {
    const record = recordName(words, place);
    if (field === null) return words.t("backup.notRecord", { record });
    const cause = issue.expected === "never" ? "unknownField" : "invalidField";
    return words.t(`backup.${cause}`, { record, field: quoted(field) });
  });
}

export const contradiction = (place: Place) =>
  refusal((words) => words.t("backup.contradiction", { record: recordName(words, place) }));

export const duplicate = (place: Place, field: string, value: unknown) =>
  refusal((words) =>
    words.t(field === "ticketCode" ? "backup.duplicateCode" : "backup.duplicateId", {
      record: recordName(words, place),
      value: quoted(value),
    }),
  );

export const brokenReference = (place: Place) =>
  refusal((words) =>
    words.t(place.list === "sessions" ? "backup.tariffMissing" : "backup.sessionMissing", {
      record: recordName(words, place),
    }),
  );
