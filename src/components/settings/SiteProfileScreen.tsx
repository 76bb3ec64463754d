import { useHasSessions } from "@/hooks/sessions";
import { useSaveSiteProfile } from "@/hooks/site";
import { useWording } from "@/hooks/wording";
import type { Site } from "@/rules/site";
import { FormScreen } from "../forms/FormScreen";
import { SiteFields, useSiteForm } from "../forms/SiteFields";
import { FormField } from "../ui/FormField";
import { CODE_INPUT } from "../ui/TextField";

export function SiteProfileScreen({ site }: { site: Site }) {
  const { t } = useWording();
  const { control, handleSubmit, formState } = useSiteForm(site);
  const save = useSaveSiteProfile();
  const currencyLocked = useHasSessions() ?? true;
  return (
    <FormScreen
      title={t("settings.siteProfile")}
      subtitle={t("settings.siteProfileHint")}
      isDirty={formState.isDirty}
      outcome={save}
      onSave={handleSubmit((profile) => save.run(profile))}
    >
      <SiteFields control={control} currencyLocked={currencyLocked} />
      <FormField
        {...CODE_INPUT}
        control={control}
        name="ticketPrefix"
        label={t("settings.prefix")}
        hint={t("settings.prefixHint")}
      />
    </FormScreen>
  );
}
