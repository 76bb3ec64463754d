/** The first error's own words. Drizzle's wrapper repeats the SQL and the users' text instead. */
export function rootMessage(error: unknown): string {
  if (typeof error !== "object" || error === null) return String(error);
  if ("cause" in error && error.cause) return rootMessage(error.cause);
  return "message" in error ? String(error.message) : String(error);
}

export const isDiskFull = (error: unknown): boolean =>
  /disk is full|ENOSPC|No space left/i.test(rootMessage(error));

/** The column whose value another row already has, if that is what failed. */
export const repeatedColumn = (error: unknown): string | undefined =>
  /UNIQUE constraint failed: \w+\.(\w+)/.exec(rootMessage(error))?.[1];

export const isCheckFailure = (error: unknown): boolean =>
  rootMessage(error).includes("CHECK constraint failed");
