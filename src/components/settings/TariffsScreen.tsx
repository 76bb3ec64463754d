import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { Button } from "../ui/Button";
import { useGoBack } from "../ui/Header";
import { MenuGroup } from "../ui/Menu";
import { Screen } from "../ui/Screen";
import { TariffRow } from "../vehicle/TariffRow";

export function TariffsScreen() {
  const { t } = useWording();
  const router = useRouter();
  const tariffs = useTariffs();
  const add = (
    <Button
      variant="main"
      icon={Plus}
      label={t("settings.addTariff")}
      onPress={() => router.navigate("/tariffs/new")}
    />
  );
  return (
    <Screen
      title={t("settings.tariffs")}
      subtitle={t("settings.tariffsHint")}
      onBack={useGoBack()}
      footer={add}
    >
      <MenuGroup>
        {tariffs.map((tariff) => (
          <TariffRow
            key={tariff.id}
            terms={tariff}
            inactive={!tariff.active}
            onPress={() => router.navigate(`/tariffs/${tariff.id}`)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
