import { useAddTariff, useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { TariffEditor } from "../forms/TariffEditor";

export function NewTariffScreen() {
  const { t } = useWording();
  const add = useAddTariff();
  // The site's own amounts are a better start than ours, which suit only rupiah.
  const [model] = useTariffs();
  if (!model) return null;
  return (
    <TariffEditor
      title={t("settings.newTariff")}
      terms={{ ...model, name: "" }}
      outcome={add}
      onSave={add.run}
    />
  );
}
