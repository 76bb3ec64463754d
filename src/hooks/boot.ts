import { useQuery } from "@tanstack/react-query";
import { openCore } from "@/services/core";
import { useDevices } from "./devices";
import { siteQuery } from "./site";
import { tariffsQuery } from "./tariffs";

/** Opens and migrates the database, and reads what the first screen needs. */
export function useBoot() {
  const devices = useDevices();
  return useQuery({
    queryKey: ["boot"],
    async queryFn({ client }) {
      const core = await openCore(devices);
      await Promise.all([
        client.fetchQuery(siteQuery(core)),
        client.fetchQuery(tariffsQuery(core)),
      ]);
      return core;
    },
    // Refreshing every read, as a restore does, must not open a second connection.
    staleTime: "static",
    structuralSharing: false,
    throwOnError: false,
  });
}
