import { Redirect, Stack } from "expo-router";
import { useEffect } from "react";
import { useStackOptions } from "@/components/shell/useStackOptions";
import { WordingProvider } from "@/components/shell/WordingProvider";
import { useSite } from "@/hooks/site";
import { clearSetupDraft, useSetupDraft } from "@/store/setupDraft";

export default function SetupStack() {
  const { language, profile, submitted } = useSetupDraft();
  const options = useStackOptions();
  const site = useSite();
  useEffect(() => clearSetupDraft, []);
  if (site) return <Redirect href={submitted ? "/printer?firstRun=1" : "/"} />;
  return (
    <WordingProvider language={language} currency={profile?.currency}>
      <Stack {...options} />
    </WordingProvider>
  );
}
