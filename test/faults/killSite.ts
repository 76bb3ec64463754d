import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { restoreBackup } from "@/services/backup/restore";
import { openCore, type Core } from "@/services/core";
import { unwatched } from "../backup/jobControl";
import { inputFileAt } from "../support/nodeFiles";
import { nodeSqlite } from "../support/nodeSqlite";

export const WORKS = ["checkIn", "payment", "restore"] as const;
export type Work = (typeof WORKS)[number];

/** Restores go round this many backups, so a lost restore differs from an unconfirmed one. */
export const BACKUPS = 3;

export const backupPath = (folder: string, number: number) => join(folder, `${number}.json`);

/** The database that the killed process and its killer take turns with. */
export async function openSiteIn(folder: string) {
  const driver = nodeSqlite(join(folder, "priwit.db"));
  const now = () => new Date("2026-03-12T07:20:00Z");
  const core = await openCore({ openSqlite: async () => driver, now, randomBytes });
  return { core, sqlite: driver.raw };
}

export function restoreNumber(core: Core, folder: string, number: number, control = unwatched()) {
  const file = inputFileAt(backupPath(folder, number));
  return restoreBackup(core, { file, confirm: async () => true }, control);
}
