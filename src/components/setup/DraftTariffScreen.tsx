import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDraftTariffs } from "@/hooks/setup";
import type { TariffTerms } from "@/rules/tariff";
import { useSetupDraft } from "@/store/setupDraft";
import { TariffEditor } from "../forms/TariffEditor";

export function DraftTariffScreen() {
  const position = Number(useLocalSearchParams<{ position: string }>().position);
  const terms = useDraftTariffs()[position];
  const [done, setDone] = useState(false);
  if (!terms) return <Redirect href="/setup" />;

  function keep(edited: TariffTerms) {
    useSetupDraft.setState(({ editedTariffs }) => ({
      editedTariffs: { ...editedTariffs, [position]: edited },
    }));
    setDone(true);
  }
  return (
    <TariffEditor title={terms.name} terms={terms} outcome={{ done, error: null }} onSave={keep} />
  );
}
