import { defaultTariffs, type TariffTerms } from "@/rules/tariff";
import { useSetupDraft } from "@/store/setupDraft";
import { useWording } from "./wording";

/** The default tariffs, named in the set-up language, with the attendant's edits. */
export function useDraftTariffs(): TariffTerms[] {
  const { t } = useWording();
  const edited = useSetupDraft((draft) => draft.editedTariffs);
  const defaults = defaultTariffs({ motorbike: t("settings.motorbike"), car: t("settings.car") });
  return defaults.map((terms, position) => edited[position] ?? terms);
}
