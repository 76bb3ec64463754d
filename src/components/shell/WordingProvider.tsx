import { useMemo, type ReactNode } from "react";
import { useDevices } from "@/hooks/devices";
import { WordingContext } from "@/hooks/wording";
import { wordingFor } from "@/i18n/wording";
import { DEFAULT_CURRENCY, type Currency } from "@/rules/money";
import type { Language } from "@/rules/site";

interface WordingProviderProps {
  /** The phone's language until the attendant has chosen one. */
  language?: Language;
  currency?: Currency;
  children: ReactNode;
}

export function WordingProvider({
  language,
  currency = DEFAULT_CURRENCY,
  children,
}: WordingProviderProps) {
  const { phone } = useDevices();
  const spoken = language ?? phone.language;
  const words = useMemo(() => wordingFor({ language: spoken, currency }), [spoken, currency]);
  return <WordingContext value={words}>{children}</WordingContext>;
}
