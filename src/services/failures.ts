import { isValiError } from "valibot";
import { isDiskFull } from "@/database/failures";
import { WordedError, type Wording } from "@/i18n/wording";
import { Refusal } from "@/rules/refusal";

/** Any error as a sentence that names its cause for the attendant. */
export function describeFailure(error: unknown, words: Wording): string {
  if (error instanceof Refusal) return words.t(`refusal.${error.code}`);
  if (error instanceof WordedError) return error.describe(words);
  if (isValiError(error)) return words.inputProblem(error.message);
  return words.t(isDiskFull(error) ? "common.diskFull" : "common.unexpected");
}
