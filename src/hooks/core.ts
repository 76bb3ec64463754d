import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useRef } from "react";
import type { Core } from "@/services/core";
import { createProvided } from "./provided";

export const [CoreContext, useCore] = createProvided<Core>("Core");

export const DOUBLE_TAP_MS = 500;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Only this app writes the data, so a read stays fresh until a write says otherwise.
      queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: "always" },
    },
  });

/** A read that sleeps while its screen is hidden, and catches up when the screen returns. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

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
  const { mutateAsync, error, reset, isSuccess } = useMutation({
    mutationFn: (input: Input) => service(core, input),
    onSettled() {
      running.current = false;
      for (const queryKey of stale) void client.invalidateQueries({ queryKey });
    },
  });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    if (running.current) return;
    running.current = true;
    // A failure reaches the screen as `error`.
    mutateAsync(input).then(onSuccess, () => undefined);
  }
  return { run, error, done: isSuccess, clearError: reset };
}
