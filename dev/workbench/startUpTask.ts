import type { SampleSize } from "../sample/sampleSessions";

export const TASK_KEY = "workbench.task";

/** Work on the database that is done on the next load, before the app opens it. */
export type StartUpTask = { kind: "reset" } | ({ kind: "sample" } & SampleSize);

export function restartWith(task: StartUpTask): void {
  sessionStorage.setItem(TASK_KEY, JSON.stringify(task));
  location.assign("/");
}

export function takeTask(): StartUpTask | null {
  const task = sessionStorage.getItem(TASK_KEY);
  sessionStorage.removeItem(TASK_KEY);
  return task ? (JSON.parse(task) as StartUpTask) : null;
}
