import Constants from "expo-constants";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking } from "react-native";
import type { Phone } from "@/hooks/devices";
import { phoneLanguage } from "./language";

// None of these is worth interrupting the gate for when the phone cannot do it.
const attempt = (call: Promise<unknown>) => void call.catch(() => undefined);

export const phone: Phone = {
  language: phoneLanguage(),
  appVersion: Constants.expoConfig?.version ?? "",
  hapticTick: () => attempt(impactAsync()),
  // Released first: a lock left from an earlier window would keep the new one from getting its own.
  setKeepAwake: (awake) =>
    attempt(deactivateKeepAwake().then(() => (awake ? activateKeepAwakeAsync() : undefined))),
  openAppSettings: () => attempt(Linking.openSettings()),
  openClockSettings: () => attempt(Linking.sendIntent("android.settings.DATE_SETTINGS")),
};
