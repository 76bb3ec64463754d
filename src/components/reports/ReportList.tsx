import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReportSessions } from "@/hooks/reports";
import { useWording } from "@/hooks/wording";
import type { ReportFilter } from "@/rules/reportRange";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { SessionListView } from "../vehicle/SessionListView";

/** A report's sessions. The children stand above them, and scroll away with them. */
export function ReportList({ filter, children }: { filter: ReportFilter; children: ReactNode }) {
  const { t } = useWording();
  const list = useReportSessions(filter);
  const header = (
    <View className="gap-2 pb-2">
      {children}
      {list.sessions.length > 0 && (
        <Text role="heading" aria-level={2} variant="caption" tone="quiet" className="px-1 pt-2">
          {t("reports.sessions")}
        </Text>
      )}
    </View>
  );
  const whenEmpty = (
    <Notice icon={CalendarSearch} title={t("reports.emptyTitle")} hint={t("reports.emptyHint")} />
  );
  return <SessionListView markParked list={list} header={header} whenEmpty={whenEmpty} />;
}
