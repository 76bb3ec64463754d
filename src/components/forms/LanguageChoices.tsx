import { useWording } from "@/hooks/wording";
import { LANGUAGES, type Language } from "@/rules/site";
import { Choices } from "../ui/Choices";

// Each in its own words, so that it can be found from the other.
const NAMES: Record<Language, string> = { id: "Bahasa Indonesia", en: "English" };
const OPTIONS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));

export function LanguageChoices({ onChange }: { onChange(language: Language): void }) {
  const { t, language } = useWording();
  return (
    <Choices
      captioned
      label={t("settings.language")}
      columns={2}
      options={OPTIONS}
      value={language}
      onChange={onChange}
    />
  );
}
