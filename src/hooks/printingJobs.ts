import { useCallback, useEffect, useRef } from "react";
import type { Wording } from "@/i18n/wording";
import { describeFailure } from "@/services/failures";
import { PrintFailure } from "@/services/printing/failure";
import { usePrintingState } from "@/store/printing";
import { DOUBLE_TAP_MS } from "@/store/tapGuard";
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
  /** Its first print comes of a save, which cannot happen twice. */
  followsSave?: boolean;
  fixIsOnScreen?: boolean;
}

// Shared by all screens, because a job outlives the screen that started it.
const underWay = new Set<string>();
const keyOfToast = new WeakMap<Toast, string>();

function useFailureToast() {
  const fix = useFixPrinter();
  const words = useWording();
  const latestWords = useRef(words);
  useEffect(() => {
    latestWords.current = words;
  }, [words]);

  return useCallback(
    (job: SlipJob, error: unknown, retry: () => void) => {
      const { t } = latestWords.current;
      const slip = job.describe(latestWords.current);
      const message =
        error instanceof PrintFailure
          ? {
              title: t(`printing.${error.problem}Cause`),
              detail: slip,
              onPress: job.fixIsOnScreen ? undefined : () => fix(error.problem),
            }
          : { title: slip, detail: describeFailure(error, latestWords.current) };
      const actions = [
        { label: t("common.retry"), onPress: retry },
        { label: t("common.skip"), onPress: hideToast },
      ];
      const toast: Toast = { tone: "danger", ...message, actions };
      keyOfToast.set(toast, job.key);
      showToast(toast);
    },
    [fix],
  );
}

/** A Retry left on screen would print the slip once more. */
function hideToastOf(job: SlipJob) {
  const { toast } = useToast.getState();
  if (toast && keyOfToast.get(toast) === job.key) hideToast();
}

/** Starts a job without waiting for it. A failure becomes the toast with Retry and Skip. */
export function useStartJob(): (job: SlipJob, isRepeat?: boolean) => void {
  const { bluetooth } = useDevices();
  const showFailure = useFailureToast();

  return useCallback(
    (job, isRepeat = false) => {
      const release = () => underWay.delete(job.key);

      async function run(again: boolean) {
        if (underWay.has(job.key)) return;
        underWay.add(job.key);
        hideToastOf(job);
        try {
          if (again && usePrintingState.getState().status === "bluetoothOff")
            await bluetooth.requestEnable();
          await job.send(again);
          // A slip can be written in less time than lies between the two taps of a double tap.
          setTimeout(release, job.followsSave && !again ? 0 : DOUBLE_TAP_MS);
        } catch (error) {
          release();
          showFailure(job, error, () => void run(true));
        }
      }
      void run(isRepeat);
    },
    [bluetooth, showFailure],
  );
}
