import { useState } from "react";
import { safeParse } from "valibot";
import { typedAmountSchema } from "@/rules/inputs";

/** What the parker hands over: the exact fee, until a banknote is tapped or an amount is typed. */
export function useCash(fee: number) {
  const [typed, setTyped] = useState("");
  const parsed = typed.trim() === "" ? null : safeParse(typedAmountSchema, typed);
  const received = parsed ? (parsed.success ? parsed.output : null) : fee;
  return {
    fee,
    typed,
    setTyped,
    /** Null while the typed text is no amount; `problem` then says why. */
    received,
    problem: parsed?.issues?.[0].message,
  };
}

export type Cash = ReturnType<typeof useCash>;
