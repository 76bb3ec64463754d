import { Redirect, useRouter } from "expo-router";
import { useDraftTariffs } from "@/hooks/setup";
import { useSetUpSite } from "@/hooks/site";
import { useWording } from "@/hooks/wording";
import { DEFAULT_CURRENCY } from "@/rules/money";
import { useSetupDraft } from "@/store/setupDraft";
import { Banner, FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { MenuGroup } from "../ui/Menu";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { TariffRow } from "../vehicle/TariffRow";

export function TariffsStep() {
  const { t, language, currency } = useWording();
  const router = useRouter();
  const profile = useSetupDraft((draft) => draft.profile);
  const tariffs = useDraftTariffs();
  const setUp = useSetUpSite();
  if (!profile) return <Redirect href="/setup" />;

  const finish = () => {
    useSetupDraft.setState({ submitted: true });
    setUp.run({ profile, language, tariffs });
  };
  const footer = (
    <>
      <FailureBanner error={setUp.error} />
      <Button variant="main" label={t("common.continue")} onPress={finish} />
    </>
  );
  return (
    <Screen
      title={t("settings.tariffs")}
      subtitle={t("setup.tariffsStep")}
      onBack={router.back}
      footer={footer}
    >
      {currency !== DEFAULT_CURRENCY && (
        <Banner tone="caution" title={t("setup.rupiahDefaults", { currency })} />
      )}
      <MenuGroup>
        {tariffs.map((terms, position) => (
          <TariffRow
            key={position}
            terms={terms}
            onPress={() => router.navigate(`/setup/tariff?position=${position}`)}
          />
        ))}
      </MenuGroup>
      <Text variant="detail" tone="quiet" className="px-1">
        {t("setup.tariffsHint")}
      </Text>
    </Screen>
  );
}
