import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { isDiskFull } from "@/database/failures";
import { useBoot } from "@/hooks/boot";
import { CoreContext } from "@/hooks/core";
import { useDevices } from "@/hooks/devices";
import { useSite } from "@/hooks/site";
import { useWording } from "@/hooks/wording";
import { Refusal } from "@/rules/refusal";
import { describeFailure } from "@/services/failures";
import { FONT_FILES } from "@/theme/fonts";
import { FailureScreen } from "./FailureScreen";
import { WordingProvider } from "./WordingProvider";

void SplashScreen.preventAutoHideAsync();

function OpenFailure({ error, onRetry }: { error: Error; onRetry(): void }) {
  const words = useWording();
  const explanation =
    error instanceof Refusal || isDiskFull(error)
      ? { hint: describeFailure(error, words) }
      : { hint: words.t("common.openFailedHint"), error };
  return (
    <FailureScreen title={words.t("common.openFailedTitle")} {...explanation} onRetry={onRetry} />
  );
}

function SitePreferences({ children }: { children: ReactNode }) {
  const site = useSite();
  const { phone } = useDevices();
  const keepAwake = site?.keepAwake ?? false;
  useEffect(() => phone.setKeepAwake(keepAwake), [phone, keepAwake]);
  return (
    <WordingProvider language={site?.language} currency={site?.currency}>
      {children}
    </WordingProvider>
  );
}

/** Keeps the splash screen up until the database is open and the fonts are in. */
export function Boot({ children }: { children: ReactNode }) {
  const { data: core, error, refetch, isPending } = useBoot();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = !isPending && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (error) {
    return (
      <WordingProvider>
        <OpenFailure error={error} onRetry={refetch} />
      </WordingProvider>
    );
  }
  return (
    <CoreContext value={core}>
      <SitePreferences>{children}</SitePreferences>
    </CoreContext>
  );
}
