import { useCallback, useEffect, useRef } from "react";
import type { Wording } from "@/i18n/wording";
import { describeFailure } from "@/services/failures";
import { PrintFailure } from "@/services/printing/failure";
import { usePrintingState } from "@/store/printing";
import { hideToast, showToast, useToast, type Toast } from "@/store/toast";
import { useDevices } from "./devices";
import { useFixPrinter } from "./printer";
import { useWording } from "./wording";

export interface SlipJob {
  /** The same for every request of one slip. */
  key: string;
  /** Says in the toast which slip did not come out. */
  describe(words: Wording): string;
  send(isRepeat: boolean): Promise<void>;
}

// Shared by all screens, because a job outlives the screen that started it.
const underWay = new Set<string>();
const keyOfToast = new WeakMap<Toast, string>();

/** Starts a job without waiting for it. A failure becomes the toast with Retry and Skip. */
export function useStartJob(): (job: SlipJob, isRepeat?: boolean) => void {
  const { bluetooth } = useDevices();
  const fix = useFixPrinter();
  const words = useWording();
  const latestWords = useRef(words);
  useEffect(() => {
    latestWords.current = words;
  }, [words]);

  return useCallback(
    (job, isRepeat = false) => {
      function announce(error: unknown) {
        const wording = latestWords.current;
        const { t } = wording;
        const toast: Toast = {
          tone: "danger",
          ...(error instanceof PrintFailure
            ? {
                title: t(`printing.${error.problem}Cause`),
                detail: job.describe(wording),
                onPress: () => fix(error.problem),
              }
            : { title: job.describe(wording), detail: describeFailure(error, wording) }),
          actions: [
            { label: t("common.retry"), onPress: () => start(true) },
            { label: t("common.skip"), onPress: hideToast },
          ],
        };
        keyOfToast.set(toast, job.key);
        showToast(toast);
      }

      async function send(again: boolean) {
        if (again && usePrintingState.getState().status === "bluetoothOff")
          await bluetooth.requestEnable();
        await job.send(again);
      }

      // Neither a double tap nor a Retry left on screen may print a second slip.
      function start(again: boolean) {
        if (underWay.has(job.key)) return;
        underWay.add(job.key);
        const { toast } = useToast.getState();
        if (toast && keyOfToast.get(toast) === job.key) hideToast();
        void send(again)
          .catch(announce)
          .finally(() => underWay.delete(job.key));
      }

      start(isRepeat);
    },
    [bluetooth, fix],
  );
}
