import SearchX from "lucide-react-native/icons/search-x";
import { useWording } from "@/hooks/wording";
import { Notice } from "../ui/Notice";

export function NoMatch({ title }: { title?: string }) {
  const { t } = useWording();
  return (
    <Notice
      icon={SearchX}
      title={title ?? t("onSite.noMatchTitle")}
      hint={t("onSite.noMatchHint")}
    />
  );
}
