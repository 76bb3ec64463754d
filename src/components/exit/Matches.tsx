import { useSessionSearch } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { parseTicketCode } from "@/rules/ticketCode";
import { NoMatch } from "../vehicle/NoMatch";
import { SessionListView } from "../vehicle/SessionListView";

export function Matches({ search }: { search: string }) {
  const { t } = useWording();
  const title = parseTicketCode(search) ? t("exit.foreign") : undefined;
  return <SessionListView list={useSessionSearch(search)} whenEmpty={<NoMatch title={title} />} />;
}
