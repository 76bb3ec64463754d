import { QueryClient, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useRef, useState } from "react";
import type { Core } from "@/services/core";
import { createProvided } from "./provided";

export const [CoreContext, useCore] = createProvided<Core>("Core");

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Only this app writes the data, so a read stays fresh until a write says otherwise.
      queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: "always" },
    },
  });

/**
 * Runs a service that writes, then refreshes the reads under `stale`. A tap that arrives while
 * it runs is dropped, so a double tap writes once.
 */
export function useWrite<Input, Result>(
  service: (core: Core, input: Input) => Promise<Result>,
  stale: QueryKey[],
) {
  const core = useCore();
  const client = useQueryClient();
  const running = useRef(false);
  // Not useMutation, which would also redraw the screen while the write is under way.
  const [error, setError] = useState<unknown>(null);
  const [done, setDone] = useState(false);

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    if (running.current) return;
    running.current = true;
    void service(core, input)
      .then((result) => {
        setError(null);
        setDone(true);
        onSuccess?.(result);
      }, setError)
      .finally(() => {
        running.current = false;
        for (const queryKey of stale) void client.invalidateQueries({ queryKey });
      });
  }
  return { run, error, done, clearError: () => setError(null) };
}
