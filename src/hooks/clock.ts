// The hook of that name in expo-router itself redraws its caller on every navigation.
import { useNavigation } from "expo-router/react-navigation";
import { useCallback, useSyncExternalStore } from "react";
import { useDevices } from "./devices";

const TICK_MS = 500;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function onTick(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A value derived from the time. It re-renders only when that changes, and never a hidden screen. */
export function useClock<Value extends string | number | boolean>(
  derive: (now: Date) => Value,
): Value {
  const { now } = useDevices();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopTicks = onTick(() => navigation.isFocused() && notify());
      const stopFocus = navigation.addListener("focus", notify);
      return () => {
        stopTicks();
        stopFocus();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => derive(now()));
}
