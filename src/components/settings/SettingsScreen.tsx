import { useRouter } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import Printer from "lucide-react-native/icons/printer";
import Store from "lucide-react-native/icons/store";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";
import { useDevices } from "@/hooks/devices";
import { usePrinter } from "@/hooks/printer";
import { useSavePreferences, useSite } from "@/hooks/site";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { BackupGroup } from "../backup/BackupGroup";
import { EraseGroup } from "../backup/EraseGroup";
import { LanguageChoices } from "../forms/LanguageChoices";
import { FailureBanner } from "../ui/Banner";
import { MenuGroup, MenuRow, SwitchRow } from "../ui/Menu";
import { Screen } from "../ui/Screen";

export function SettingsScreen() {
  const { t } = useWording();
  const { phone } = useDevices();
  const router = useRouter();
  const site = useSite();
  const printer = usePrinter();
  const preferences = useSavePreferences();
  const activeTypes = useTariffs().flatMap(({ name, active }) => (active ? [name] : []));
  return (
    <Screen
      inTabs
      title={t("common.tabSettings")}
      subtitle={t("settings.version", { version: phone.appVersion })}
    >
      <MenuGroup caption={t("settings.siteGroup")}>
        <MenuRow
          icon={Store}
          title={t("settings.siteProfile")}
          detail={site?.name}
          onPress={() => router.navigate("/site")}
        />
        <MenuRow
          icon={Banknote}
          title={t("settings.tariffs")}
          detail={activeTypes.join(", ")}
          onPress={() => router.navigate("/tariffs")}
        />
        <MenuRow
          icon={Printer}
          title={t("settings.printer")}
          detail={printer ? `${printer.name} · ${printer.paperWidth} mm` : t("settings.noPrinter")}
          onPress={() => router.navigate("/printer")}
        />
      </MenuGroup>
      <FailureBanner error={preferences.error} />
      <MenuGroup caption={t("settings.phoneGroup")}>
        <View className="bg-panel p-3">
          <LanguageChoices onChange={(language) => preferences.run({ language })} />
        </View>
        <SwitchRow
          icon={Sun}
          title={t("settings.keepAwake")}
          detail={t("settings.keepAwakeHint")}
          value={site?.keepAwake ?? false}
          onChange={(keepAwake) => preferences.run({ keepAwake })}
        />
      </MenuGroup>
      <BackupGroup />
      <EraseGroup />
    </Screen>
  );
}
