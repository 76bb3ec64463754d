import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { useGoBack } from "../ui/Header";
import { Screen } from "../ui/Screen";

export interface FormOutcome {
  /** Closes the screen. */
  done: boolean;
  error: unknown;
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  outcome: FormOutcome;
  onSave(): void;
  children: ReactNode;
}

/** A form with a pinned Save, which asks before going back loses what was typed. */
export function FormScreen({ isDirty, outcome, onSave, children, ...header }: FormScreenProps) {
  const { t } = useWording();
  const goBack = useGoBack();
  const [discard, setDiscard] = useState<"asking" | "agreed" | null>(null);
  const finished = outcome.done || discard === "agreed";
  usePreventRemove(isDirty && !finished, () => setDiscard("asking"));
  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  const footer = (
    <>
      <FailureBanner error={outcome.error} />
      <Button variant="main" label={t("common.save")} onPress={onSave} />
    </>
  );
  return (
    <Screen {...header} onBack={goBack} footer={footer}>
      <View className="gap-4 pt-1">{children}</View>
      {discard === "asking" && (
        <ConfirmDialog
          title={t("common.discardTitle")}
          consequence={t("common.discardHint")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => setDiscard("agreed")}
          onClose={() => setDiscard(null)}
        />
      )}
    </Screen>
  );
}
