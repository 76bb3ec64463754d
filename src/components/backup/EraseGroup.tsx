import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useWording } from "@/hooks/wording";
import { MenuGroup, MenuRow } from "../ui/Menu";
import { EraseDialog } from "./EraseDialog";

export function EraseGroup() {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <MenuGroup caption={t("backup.dangerGroup")}>
        <MenuRow
          icon={Trash}
          tone="danger"
          title={t("backup.erase")}
          detail={t("backup.eraseHint")}
          onPress={() => setAsking(true)}
        />
      </MenuGroup>
      {isAsking && <EraseDialog onClose={() => setAsking(false)} />}
    </>
  );
}
