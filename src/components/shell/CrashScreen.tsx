import type { ErrorBoundaryProps } from "expo-router";
import { useWording } from "@/hooks/wording";
import { FailureScreen } from "./FailureScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useWording();
  return (
    <FailureScreen
      title={t("common.crashTitle")}
      hint={t("common.crashHint")}
      error={error}
      onRetry={retry}
    />
  );
}
