import { holdTaps } from "@/store/tapGuard";
import { usePalette } from "@/theme/usePalette";

export function useStackOptions() {
  const contentStyle = { backgroundColor: usePalette().canvas };
  return {
    // No transitions: each would cost every rider in the queue a third of a second.
    screenOptions: { headerShown: false, animation: "none", contentStyle },
    screenListeners: { focus: holdTaps },
  } as const;
}
