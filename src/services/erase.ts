import { emptyAllTables } from "@/database/queries/backupImport";
import { WordedError } from "@/i18n/wording";
import type { Core } from "./core";
import type { Files } from "./files";

export async function eraseAllData(core: Core, files: Files): Promise<void> {
  // Files go first: on a full phone that makes room for the transaction.
  await files.clearExports();
  await core.db.rewrite(emptyAllTables);
  await core.db.scrub().catch(() => {
    throw new WordedError(({ t }) => t("backup.notScrubbed"));
  });
}
