/** How a screen follows and stops an export or a restore. */
export interface JobControl {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export class Cancelled extends Error {}

/** Call it between pages: the screen gets to draw and to take a tap on Cancel. */
export async function checkpoint(
  { signal, onProgress }: JobControl,
  fraction: number,
): Promise<void> {
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new Cancelled();
}
