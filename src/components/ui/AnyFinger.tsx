import type { ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SLIP_DP = 24;

/**
 * For a control beside the keypad. While one thumb is still on a key, Android's Pressable never
 * sees the other. Both may report the same tap, so `onTap` must be safe to repeat.
 */
export function AnyFinger({ onTap, children }: { onTap(): void; children: ReactElement }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLIP_DP)
    .onStart(() => onTap());
  return <GestureDetector gesture={tap}>{children}</GestureDetector>;
}
