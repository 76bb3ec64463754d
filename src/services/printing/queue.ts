import { PrintFailure } from "./failure";

export const JOB_LIMIT_MS = 10_000;

export type TimedWork<Result> = (deadline: AbortSignal) => Promise<Result>;

/** Gives up on `work` at the limit, and tells it so, as it cannot be stopped from outside. */
export function withinLimit<Result>(work: TimedWork<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort();
      reject(new PrintFailure("timedOut"));
    }, JOB_LIMIT_MS);
    void work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * One job at a time. A failure also fails every job waiting behind it, so that no old ticket
 * comes out later for the wrong rider.
 */
export function createPrintQueue() {
  let last: Promise<unknown> | null = null;
  return {
    isIdle: () => last === null,
    run<Result>(work: TimedWork<Result>): Promise<Result> {
      const job: Promise<Result> = Promise.resolve(last)
        .then(() => withinLimit(work))
        .finally(() => {
          if (last === job) last = null;
        });
      last = job;
      return job;
    },
  };
}
