import { useState } from "react";
import type { RestoreQuestion } from "@/hooks/backup";
import { useWording } from "@/hooks/wording";
import type { Holdings } from "@/services/backup/restore";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

function HoldingsPanel({ caption, holdings }: { caption: string; holdings: Holdings }) {
  const { t, number } = useWording();
  const { siteName, sessions, parked, tariffs } = holdings;
  const counts = [
    t("backup.ticketCount", { count: sessions, number: number(sessions) }),
    t("backup.parkedCount", { number: number(parked) }),
    t("backup.tariffCount", { count: tariffs, number: number(tariffs) }),
  ];
  return (
    <Panel accessible className="gap-0.5 p-3">
      <Text variant="caption" tone="quiet">
        {caption}
      </Text>
      <Text variant="strong">{siteName}</Text>
      <Text variant="detail">{counts.join(" · ")}</Text>
    </Panel>
  );
}

export function ReplaceDialog({ exportedAt, incoming, replaced, answer }: RestoreQuestion) {
  const { t, dateTime } = useWording();
  // A large restore takes a moment to commit, and by then it cannot be taken back.
  const [isAccepted, setAccepted] = useState(false);
  const decline = () => answer(false);
  function accept() {
    setAccepted(true);
    answer(true);
  }

  const action = replaced ? "backup.replaceAction" : "backup.restoreAction";
  return (
    <Dialog
      title={t(replaced ? "backup.replaceTitle" : "backup.restoreTitle")}
      onClose={decline}
      actions={
        <>
          <Button
            variant={replaced ? "danger" : "main"}
            label={t(isAccepted ? "backup.restoring" : action)}
            disabled={isAccepted}
            onPress={accept}
          />
          <Button label={t("common.cancel")} disabled={isAccepted} onPress={decline} />
        </>
      }
    >
      <HoldingsPanel
        caption={t("backup.inFile", { at: dateTime(exportedAt) })}
        holdings={incoming}
      />
      {replaced && (
        <>
          <HoldingsPanel caption={t("backup.onPhone")} holdings={replaced} />
          <Text variant="detail">{t("backup.replaceHint")}</Text>
        </>
      )}
    </Dialog>
  );
}
