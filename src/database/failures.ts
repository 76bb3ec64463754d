/** The first error's own words. Drizzle's wrapper repeats the SQL and the users' text instead. */
export function rootMessage(error: unknown): string {
  if (typeof error !== "object" || error === null) return String(error);
  if ("cause" in error && error.cause) return rootMessage(error.cause);
  return "message" in error ? String(error.message) : String(error);
}

export const isDiskFull = (error: unknown): boolean =>
  /disk is full|ENOSPC|No space left/i.test(rootMessage(error));
