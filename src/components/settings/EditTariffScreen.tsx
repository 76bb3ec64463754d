import { Redirect, useLocalSearchParams } from "expo-router";
import Power from "lucide-react-native/icons/power";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useHasSessions } from "@/hooks/sessions";
import { useEditTariff, useRemoveTariff, useSetTariffActive, useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { TariffEditor } from "../forms/TariffEditor";
import { FailureBanner } from "../ui/Banner";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { MenuGroup, MenuRow, SwitchRow } from "../ui/Menu";
import { Text } from "../ui/Text";

export function EditTariffScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useTariffs().find((tariff) => tariff.id === id);
  // Kept so that the screen can still draw while it closes after a delete.
  const [opened] = useState(stored);
  const inUse = useHasSessions(id);
  const edit = useEditTariff();
  const activate = useSetTariffActive();
  const remove = useRemoveTariff();
  const [askingDelete, setAskingDelete] = useState(false);
  if (!opened) return <Redirect href="/tariffs" />;

  return (
    <TariffEditor
      title={opened.name}
      subtitle={t("settings.tariffsHint")}
      terms={opened}
      outcome={{ done: edit.done || remove.done, error: edit.error }}
      onSave={(terms) => edit.run({ id, terms })}
    >
      <FailureBanner error={activate.error} />
      <MenuGroup>
        <SwitchRow
          icon={Power}
          title={t("settings.active")}
          detail={t("settings.activeHint")}
          value={stored?.active ?? false}
          onChange={(active) => activate.run({ id, active })}
        />
        {inUse === false && (
          <MenuRow
            icon={Trash}
            tone="danger"
            title={t("settings.deleteTariff")}
            onPress={() => setAskingDelete(true)}
          />
        )}
      </MenuGroup>
      {inUse && (
        <Text variant="detail" tone="quiet">
          {t("refusal.tariffInUse")}
        </Text>
      )}
      {askingDelete && (
        <ConfirmDialog
          title={t("settings.deleteTariffTitle", { name: opened.name })}
          consequence={t("settings.deleteTariffHint")}
          confirmLabel={t("settings.delete")}
          error={remove.error}
          onConfirm={() => remove.run(id)}
          onClose={() => setAskingDelete(false)}
        />
      )}
    </TariffEditor>
  );
}
