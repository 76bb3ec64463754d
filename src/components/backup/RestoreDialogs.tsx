import type { Restore } from "@/hooks/backup";
import { useWording } from "@/hooks/wording";
import { ProgressDialog } from "../ui/ProgressDialog";
import { ReplaceDialog } from "./ReplaceDialog";

export function RestoreDialogs({ restore }: { restore: Restore }) {
  const { t } = useWording();
  if (restore.isPicking) return null;
  if (restore.question) return <ReplaceDialog {...restore.question} />;
  return <ProgressDialog job={restore.job} failureTitle={t("backup.refusedTitle")} />;
}
