import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { useExportBackup, useRestoreBackup } from "@/hooks/backup";
import { useSite } from "@/hooks/site";
import { useWording } from "@/hooks/wording";
import { MenuGroup, MenuRow } from "../ui/Menu";
import { ProgressDialog } from "../ui/ProgressDialog";
import { RestoreDialogs } from "./RestoreDialogs";

export function BackupGroup() {
  const { t, dateTime } = useWording();
  const lastBackupAt = useSite()?.lastBackupAt;
  const backup = useExportBackup();
  const restore = useRestoreBackup();
  return (
    <>
      <MenuGroup caption={t("backup.group")}>
        <MenuRow
          icon={Upload}
          title={t("backup.export")}
          detail={
            lastBackupAt
              ? t("backup.lastBackup", { at: dateTime(lastBackupAt) })
              : t("backup.neverBackedUp")
          }
          onPress={backup.start}
        />
        <MenuRow
          icon={Download}
          title={t("backup.import")}
          detail={t("backup.importHint")}
          onPress={restore.start}
        />
      </MenuGroup>
      <ProgressDialog job={backup.job} failureTitle={t("backup.exportFailed")} />
      <RestoreDialogs restore={restore} />
    </>
  );
}
