import Download from "lucide-react-native/icons/download";
import { useRestoreBackup } from "@/hooks/backup";
import { useWording } from "@/hooks/wording";
import { Button } from "../ui/Button";
import { RestoreDialogs } from "./RestoreDialogs";

export function RestoreButton() {
  const { t } = useWording();
  const restore = useRestoreBackup();
  return (
    <>
      <Button variant="link" icon={Download} label={t("backup.restore")} onPress={restore.start} />
      <RestoreDialogs restore={restore} />
    </>
  );
}
