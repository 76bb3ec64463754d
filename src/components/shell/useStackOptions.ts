import { usePalette } from "@/theme/usePalette";

export function useStackOptions() {
  // No transitions: each would cost every rider in the queue a third of a second.
  return {
    headerShown: false,
    animation: "none",
    contentStyle: { backgroundColor: usePalette().canvas },
  } as const;
}
