import { useQuery, useQueryClient, type Query, type UseQueryOptions } from "@tanstack/react-query";
import { useNavigation } from "expo-router/react-navigation";
import { useEffect } from "react";

const isBehind = ({ state }: Query) => state.isInvalidated || state.data === undefined;

/**
 * A query's `enabled` option, for a read that sleeps while its screen is hidden and catches up
 * when the screen returns. Unlike `useIsFocused`, it redraws nothing as screens come and go.
 */
export function useWhileInFront(): () => boolean {
  const navigation = useNavigation();
  const client = useQueryClient();
  useEffect(
    () =>
      navigation.addListener(
        "focus",
        () =>
          void client.refetchQueries(
            { type: "active", predicate: isBehind },
            { cancelRefetch: false },
          ),
      ),
    [navigation, client],
  );
  return navigation.isFocused;
}

export function useScreenQuery<Data>({
  enabled = true,
  ...options
}: UseQueryOptions<Data> & { enabled?: boolean }) {
  const inFront = useWhileInFront();
  return useQuery({ ...options, enabled: enabled && inFront });
}
