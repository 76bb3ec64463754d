import Constants from "expo-constants";
import { create } from "zustand";
import { phoneLanguage } from "@/device/language";
import type { Phone } from "@/hooks/devices";

/** What a phone would have done, for the workbench to show. */
export const usePhoneActivity = create(() => ({ ticks: 0, awake: false, opened: "" }));

export const browserPhone: Phone = {
  language: phoneLanguage(),
  appVersion: Constants.expoConfig?.version ?? "",
  hapticTick: () => usePhoneActivity.setState(({ ticks }) => ({ ticks: ticks + 1 })),
  setKeepAwake: (awake) => usePhoneActivity.setState({ awake }),
  openAppSettings: () => usePhoneActivity.setState({ opened: "App info" }),
  openClockSettings: () => usePhoneActivity.setState({ opened: "Date & time" }),
};
