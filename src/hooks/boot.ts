import { useQuery } from "@tanstack/react-query";
import { openCore, type Core } from "@/services/core";
import { scrubDatabase } from "@/services/erase";
import { useDevices, type Devices } from "./devices";
import { siteQuery } from "./site";
import { tariffsQuery } from "./tariffs";

// A change of font size or language remounts the app in the same runtime. expo-sqlite would share
// the first connection with a second open, and close it when the first is collected.
const cores = new WeakMap<Devices, Promise<Core>>();

function openOnce(devices: Devices): Promise<Core> {
  const core = cores.get(devices) ?? openCore(devices);
  cores.set(devices, core);
  core.catch(() => cores.delete(devices));
  return core;
}

/** Opens and migrates the database, and reads what the first screen needs. */
export function useBoot() {
  const devices = useDevices();
  return useQuery({
    queryKey: ["boot"],
    async queryFn({ client }) {
      const core = await openOnce(devices);
      const [site] = await Promise.all([
        client.fetchQuery(siteQuery(core)),
        client.fetchQuery(tariffsQuery(core)),
      ]);
      // "Delete all data" may have been cut short before this step.
      if (!site) await scrubDatabase(core);
      return core;
    },
    staleTime: "static",
    structuralSharing: false,
    throwOnError: false,
  });
}
