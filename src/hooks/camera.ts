import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { Permission } from "@/services/permission";
import { useOnReturnToApp } from "./appState";
import { useDevices } from "./devices";

export type CameraProblem = Exclude<Permission, "granted"> | "broken";

/** Whether the camera can run. It is checked afresh on each return to the screen or the app. */
export function useCameraAccess() {
  const { camera, phone } = useDevices();
  const [state, setState] = useState<"unknown" | "granted" | CameraProblem>("unknown");
  const markBroken = useCallback(() => setState("broken"), []);
  const check = useCallback(
    () => void camera.checkPermission().then(setState, markBroken),
    [camera, markBroken],
  );
  useFocusEffect(check);
  useOnReturnToApp(check);

  const fixes: Record<CameraProblem, () => void> = {
    askable: () => void camera.requestPermission().then(setState, markBroken),
    blocked: phone.openAppSettings,
    broken: check,
  };
  return { state, fixes, markBroken };
}
