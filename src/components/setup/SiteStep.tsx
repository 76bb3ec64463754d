import { useRouter } from "expo-router";
import { useWording } from "@/hooks/wording";
import { translator } from "@/i18n/translate";
import { DEFAULT_TICKET_PREFIX, type Language } from "@/rules/site";
import { useSetupDraft } from "@/store/setupDraft";
import { RestoreButton } from "../backup/RestoreButton";
import { LanguageChoices } from "../forms/LanguageChoices";
import { SiteFields, useSiteForm } from "../forms/SiteFields";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";

export function SiteStep() {
  const { t, currency } = useWording();
  const router = useRouter();
  const footerText = t("setup.defaultFooter");
  const form = useSiteForm({ name: "", footerText, currency, ticketPrefix: DEFAULT_TICKET_PREFIX });

  function chooseLanguage(language: Language) {
    if (form.getValues("footerText") === footerText)
      form.setValue("footerText", translator(language)("setup.defaultFooter"));
    useSetupDraft.setState({ language });
  }

  const next = form.handleSubmit((profile) => {
    useSetupDraft.setState({ profile });
    router.navigate("/setup/tariffs");
  });

  const footer = (
    <>
      <Button variant="main" label={t("common.continue")} onPress={next} />
      <RestoreButton />
    </>
  );
  return (
    <Screen title={t("setup.welcome")} subtitle={t("setup.siteStep")} footer={footer}>
      <LanguageChoices onChange={chooseLanguage} />
      <SiteFields control={form.control} />
    </Screen>
  );
}
