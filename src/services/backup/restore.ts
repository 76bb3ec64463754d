import type { Orm } from "@/database/connection";
import { lastRow } from "@/database/queries/backupTables";
import { countParked } from "@/database/queries/onSite";
import { nextSequence } from "@/database/queries/sessions";
import { findSite, insertSite } from "@/database/queries/site";
import { listTariffs } from "@/database/queries/tariffs";
import type { Site } from "@/rules/site";
import { ticketDay } from "@/rules/ticketCode";
import type { Core } from "../core";
import type { InputFile } from "../files";
import { Cancelled, type JobControl } from "../longJob";
import { loadBackup } from "./load";

export interface Holdings {
  siteName: string;
  tariffs: number;
  sessions: number;
  parked: number;
}

export interface RestorePreview {
  exportedAt: string;
  incoming: Holdings;
  /** Null before first-run setup. */
  replaced: Holdings | null;
}

export interface RestoreRequest {
  file: InputFile;
  /** Asked once the whole file has proved sound. Other database work waits for the answer. */
  confirm(preview: RestorePreview): Promise<boolean>;
}

async function holdingsOf(orm: Orm, site: Site): Promise<Holdings> {
  return {
    siteName: site.name,
    tariffs: (await listTariffs(orm)).length,
    // Sessions are never deleted one by one, so the last row's number is their count.
    sessions: await lastRow(orm, "sessions"),
    parked: (await countParked(orm)).reduce((total, type) => total + type.parked, 0),
  };
}

/** Without it, a screen that closes unanswered would keep the database waiting for ever. */
function noOnceCancelled({ signal }: JobControl): Promise<false> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve(false);
    signal.addEventListener("abort", () => resolve(false));
  });
}

/**
 * Replaces all data or none. The file is read once, into a transaction that commits only on a yes;
 * a no ends as `Cancelled`.
 */
export function restoreBackup(
  core: Core,
  { file, confirm }: RestoreRequest,
  control: JobControl,
): Promise<Site> {
  return core.db.rewrite(async (orm) => {
    const today = ticketDay(core.now());
    const oldSite = await findSite(orm);
    const replaced = oldSite && (await holdingsOf(orm, oldSite));
    const nextSeq = oldSite ? await nextSequence(orm, oldSite, today) : 1;

    const { exportedAt, ...header } = await loadBackup(orm, file, control);
    let site: Site = { ...header.site, lastBackupAt: exportedAt };
    // The numbers that this phone gave out today are on paper, whatever the backup knows.
    if (nextSeq > (await nextSequence(orm, site, today)))
      site = { ...site, seqDay: today, nextSeq };
    await insertSite(orm, site);

    const answer = confirm({ exportedAt, incoming: await holdingsOf(orm, site), replaced });
    if (!(await Promise.race([noOnceCancelled(control), answer]))) throw new Cancelled();
    return site;
  });
}
