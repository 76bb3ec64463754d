import { ScrollView } from "react-native";
import type { CameraProblem } from "@/hooks/camera";
import { useWording } from "@/hooks/wording";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

const FIX_LABELS = {
  askable: "exit.allowCamera",
  blocked: "common.openSettings",
  broken: "common.retry",
} as const;

export function CameraProblemBanner({ problem, onFix }: { problem: CameraProblem; onFix(): void }) {
  const { t } = useWording();
  const canAsk = problem === "askable";
  return (
    <ScrollView contentContainerClassName="px-4" keyboardShouldPersistTaps="always">
      <Banner
        tone={canAsk ? "quiet" : "caution"}
        title={t(`exit.${problem}`)}
        detail={t(`exit.${problem}Hint`)}
      >
        <Button
          variant={canAsk ? "main" : "plain"}
          label={t(FIX_LABELS[problem])}
          onPress={onFix}
          className="grow"
        />
      </Banner>
    </ScrollView>
  );
}
