import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls back when the attendant returns to the app, such as from system settings. */
export function useOnReturnToApp(callback: () => void): void {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && onReturn(),
    );
    return () => subscription.remove();
  }, []);
}
