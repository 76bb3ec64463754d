import { create } from "zustand";
import type { Language, SiteProfile } from "@/rules/site";
import type { TariffTerms } from "@/rules/tariff";

interface SetupDraft {
  language?: Language;
  profile?: SiteProfile;
  /** By position. A default tariff that was left alone still follows the language. */
  editedTariffs: Record<number, TariffTerms>;
  /** The site comes from these steps and not from a backup, so the printer step follows. */
  submitted: boolean;
}

/** First-run answers, until the last step stores them all at once. */
export const useSetupDraft = create<SetupDraft>(() => ({ editedTariffs: {}, submitted: false }));

export const clearSetupDraft = (): void =>
  useSetupDraft.setState(useSetupDraft.getInitialState(), true);
