import { emptyAllTables } from "@/database/queries/backupImport";
import type { Core } from "./core";
import type { Files } from "./files";

/** Removes the traces of deleted rows, and says whether it could. */
export const scrubDatabase = (core: Core): Promise<boolean> =>
  core.db.scrub().then(
    () => true,
    () => false,
  );

/** Once the rows are gone it no longer fails: it says whether their traces went too. */
export async function eraseAllData(core: Core, files: Files): Promise<{ scrubbed: boolean }> {
  // Files go first: on a full phone that makes room for the transaction.
  await files.clearExports();
  await core.db.rewrite(emptyAllTables);
  return { scrubbed: await scrubDatabase(core) };
}
