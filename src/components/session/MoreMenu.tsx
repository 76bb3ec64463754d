import { useRouter } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { TicketQrDialog } from "../printing/TicketQrDialog";
import { MenuGroup, MenuRow } from "../ui/Menu";
import { RoundButton } from "../ui/RoundButton";
import { Sheet } from "../ui/Sheet";

export function MoreMenu({ session }: { session: Session }) {
  const { t } = useWording();
  const router = useRouter();
  const [open, setOpen] = useState<"menu" | "qr" | null>(null);
  const close = () => setOpen(null);

  function correct() {
    close();
    router.navigate(`/correct/${session.id}`);
  }

  return (
    <>
      <RoundButton icon={Ellipsis} label={t("session.more")} onPress={() => setOpen("menu")} />
      {open === "qr" && <TicketQrDialog session={session} onClose={close} />}
      {open === "menu" && (
        <Sheet title={session.plate} onClose={close}>
          <MenuGroup>
            <MenuRow
              icon={QrCode}
              title={t("session.showQr")}
              detail={t("session.showQrHint")}
              onPress={() => setOpen("qr")}
            />
            <MenuRow
              icon={Pencil}
              title={t("session.correct")}
              detail={t("session.correctHint")}
              onPress={correct}
            />
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
