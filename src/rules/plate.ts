import { LIMITS } from "./limits";

// White space (zero-width and direction marks from chat apps too), dots and every kind of dash.
const SEPARATORS =
  /[\s\u0085\u00ad\u200b-\u200f\u202a-\u202e\u2060.\-\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;

/** A plate or ticket code without the spacing and case that people vary. */
export const compact = (typed: string): string =>
  // Only a to z are raised: "ß" must be refused, not turned into "SS".
  typed.replace(SEPARATORS, "").replace(/[a-z]+/g, (letters) => letters.toUpperCase());

export type PlateProblem = "plateEmpty" | "plateCharacters" | "plateTooLong";

export function plateProblem(typed: string): PlateProblem | null {
  const plate = compact(typed);
  if (plate === "") return "plateEmpty";
  if (/[^A-Z0-9]/.test(plate)) return "plateCharacters";
  return plate.length > LIMITS.plate ? "plateTooLong" : null;
}

export function parsePlate(typed: string): string | null {
  return plateProblem(typed) ? null : compact(typed);
}
