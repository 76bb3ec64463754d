import { LIST_NAMES, type ListName } from "@/database/queries/backupTables";

export const SCHEMA_VERSION = 1;
/** Tells a backup from another app's JSON that also has a schemaVersion. */
export const APP_MARK = "priwit";

/** The keys of a backup that hold one value each. The others are lists. */
export const HEADER_KEYS = ["schemaVersion", "appVersion", "app", "exportedAt", "site"] as const;
export type HeaderKey = (typeof HEADER_KEYS)[number];

export type BackupPart = HeaderKey | ListName;
export const BACKUP_PARTS: BackupPart[] = [...HEADER_KEYS, ...LIST_NAMES];

export const isList = (part: unknown): part is ListName => LIST_NAMES.includes(part as ListName);

export const KB = 1024;
export const GB = KB ** 3;

export const BACKUP_LIMITS = {
  /** About seven years of a busy site. */
  fileBytes: 4 * GB,
  recordBytes: 64 * KB,
  nesting: 8,
} as const;
