import { queryOptions, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { listTariffs } from "@/database/queries/tariffs";
import type { Tariff } from "@/rules/tariff";
import type { Core } from "@/services/core";
import { addTariff, editTariff, removeTariff, setTariffActive } from "@/services/tariffs";
import { useCore, useWrite } from "./core";

export const TARIFFS_KEY = ["tariffs"];

export const tariffsQuery = (core: Core) =>
  queryOptions({
    queryKey: TARIFFS_KEY,
    queryFn: () => core.db.read(listTariffs),
    gcTime: Infinity,
  });

/** Every tariff, deactivated ones too. */
export function useTariffs(): Tariff[] {
  return useQuery(tariffsQuery(useCore())).data ?? [];
}

/** A chosen type, or null for all. It lets go of a type that is deleted or replaced by a restore. */
export function useTypeFilter() {
  const [chosen, choose] = useState<string | null>(null);
  return [useTariffs().some(({ id }) => id === chosen) ? chosen : null, choose] as const;
}

export const useAddTariff = () => useWrite(addTariff, [TARIFFS_KEY]);
export const useEditTariff = () => useWrite(editTariff, [TARIFFS_KEY]);
export const useSetTariffActive = () => useWrite(setTariffActive, [TARIFFS_KEY]);
export const useRemoveTariff = () => useWrite(removeTariff, [TARIFFS_KEY]);
