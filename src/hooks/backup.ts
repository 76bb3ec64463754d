import { useMutation, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useState } from "react";
import { translator } from "@/i18n/translate";
import { exportBackup } from "@/services/backup/export";
import { restoreBackup, type RestorePreview } from "@/services/backup/restore";
import { eraseAllData } from "@/services/erase";
import type { JobControl } from "@/services/longJob";
import { hideToast, showToast } from "@/store/toast";
import { useCore } from "./core";
import { useDevices } from "./devices";
import { useLongJob } from "./longJob";
import { SITE_KEY } from "./site";
import { TARIFFS_KEY } from "./tariffs";
import { useWording } from "./wording";

/** Reads `first` before the rest, so that the tabs never show a site without its tariffs. */
function useRefreshAll(first: QueryKey) {
  const client = useQueryClient();
  return async () => {
    await client.invalidateQueries({ queryKey: first });
    client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    await client.invalidateQueries();
  };
}

export function useExportBackup() {
  const core = useCore();
  const client = useQueryClient();
  const { files, phone } = useDevices();
  const { t } = useWording();
  const job = useLongJob();

  async function run(control: JobControl): Promise<void> {
    await exportBackup(core, { files, appVersion: phone.appVersion }, control);
    await client.invalidateQueries({ queryKey: SITE_KEY });
  }
  return { job, start: () => void job.start(t("backup.exporting"), run) };
}

export interface RestoreQuestion extends RestorePreview {
  answer(replace: boolean): void;
}

export function useRestoreBackup() {
  const core = useCore();
  const { files } = useDevices();
  const { t } = useWording();
  const job = useLongJob();
  const refreshAll = useRefreshAll(TARIFFS_KEY);
  const [isPicking, setPicking] = useState(false);
  const [question, setQuestion] = useState<RestoreQuestion | null>(null);

  async function run(control: JobControl): Promise<void> {
    setPicking(true);
    const file = await files.pick().finally(() => setPicking(false));
    if (!file) return;

    const confirm = (preview: RestorePreview) =>
      new Promise<boolean>((answer) => setQuestion({ ...preview, answer }));
    try {
      const { language } = await restoreBackup(core, { file, confirm }, control);
      await refreshAll();
      showToast({ tone: "good", title: translator(language)("backup.restored") });
    } finally {
      setQuestion(null);
      // The next pick clears a copy that cannot be deleted now.
      await file.release().catch(() => undefined);
    }
  }
  return { job, isPicking, question, start: () => void job.start(t("backup.checking"), run) };
}

export type Restore = ReturnType<typeof useRestoreBackup>;

export function useEraseAllData() {
  const core = useCore();
  const { files } = useDevices();
  const { t } = useWording();
  return useMutation({
    mutationFn: () => eraseAllData(core, files),
    onSuccess({ scrubbed }) {
      // An earlier toast may name a plate, or offer to print a ticket that is gone.
      hideToast();
      if (!scrubbed) showToast({ tone: "caution", title: t("backup.notScrubbed") });
    },
    onSettled: useRefreshAll(SITE_KEY),
  });
}
