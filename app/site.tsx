import { SiteProfileScreen } from "@/components/settings/SiteProfileScreen";
import { useSite } from "@/hooks/site";

export default function SiteRoute() {
  const site = useSite();
  return site && <SiteProfileScreen site={site} />;
}
