import { useEffect, useRef, useState } from "react";
import { Cancelled, type JobControl } from "@/services/longJob";

/** Runs one export or restore at a time, for a `ProgressDialog` to show and cancel. */
export function useLongJob() {
  const [running, setRunning] = useState<{ title: string; percent: number } | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  /** Gives undefined when the job was cancelled or failed; a failure is then in `error`. */
  async function start<Result>(
    title: string,
    job: (control: JobControl) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (controller.current) return undefined;
    controller.current = new AbortController();
    setError(null);
    setRunning({ title, percent: 0 });
    try {
      return await job({
        signal: controller.current.signal,
        onProgress(fraction) {
          const percent = Math.floor(fraction * 100);
          setRunning((shown) => (shown?.percent === percent ? shown : { title, percent }));
        },
      });
    } catch (failure) {
      if (!(failure instanceof Cancelled)) setError(failure);
      return undefined;
    } finally {
      controller.current = null;
      setRunning(null);
    }
  }

  return {
    start,
    running,
    error,
    cancel: () => controller.current?.abort(),
    clearError: () => setError(null),
  };
}

export type LongJob = ReturnType<typeof useLongJob>;
