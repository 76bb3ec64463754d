import { View } from "react-native";
import type { LongJob } from "@/hooks/longJob";
import { useWording } from "@/hooks/wording";
import { FailureBanner } from "./Banner";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

/** Shows a long job while it runs, and the cause if it fails. */
export function ProgressDialog({ job, failureTitle }: { job: LongJob; failureTitle: string }) {
  const { t } = useWording();
  if (job.error) {
    return (
      <Dialog
        title={failureTitle}
        onClose={job.clearError}
        actions={<Button label={t("common.close")} onPress={job.clearError} />}
      >
        <FailureBanner error={job.error} />
      </Dialog>
    );
  }
  if (!job.running) return null;

  const { title, percent } = job.running;
  return (
    <Dialog
      title={title}
      onClose={job.cancel}
      actions={<Button label={t("common.cancel")} onPress={job.cancel} />}
    >
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-3 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-full bg-good" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="label" tone="quiet">
        {percent}%
      </Text>
    </Dialog>
  );
}
