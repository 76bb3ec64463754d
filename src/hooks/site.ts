import { queryOptions, useQuery } from "@tanstack/react-query";
import { findSite } from "@/database/queries/site";
import type { Site } from "@/rules/site";
import type { Core } from "@/services/core";
import { savePreferences, saveSiteProfile, setUpSite } from "@/services/site";
import { useCore, useWrite } from "./core";
import { TARIFFS_KEY } from "./tariffs";

export const SITE_KEY = ["site"];

export const siteQuery = (core: Core) =>
  queryOptions({ queryKey: SITE_KEY, queryFn: () => core.db.read(findSite) });

/** Null until setup is done. The ticket counter in it is not kept fresh. */
export function useSite(): Site | null {
  return useQuery(siteQuery(useCore())).data ?? null;
}

export const useSetUpSite = () => useWrite(setUpSite, [TARIFFS_KEY, SITE_KEY]);
export const useSaveSiteProfile = () => useWrite(saveSiteProfile, [SITE_KEY]);
export const useSavePreferences = () => useWrite(savePreferences, [SITE_KEY]);
