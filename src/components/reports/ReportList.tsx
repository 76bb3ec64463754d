import { FlashList } from "@shopify/flash-list";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReportSessions } from "@/hooks/reports";
import { useWording } from "@/hooks/wording";
import type { ReportFilter } from "@/rules/reportRange";
import type { Session } from "@/rules/session";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { SessionRow } from "../vehicle/SessionRow";

const renderRow = ({ item }: { item: Session }) => <SessionRow session={item} markParked />;
const idOf = (session: Session) => session.id;

const SIDE_PADDING = { paddingHorizontal: 16 };
// By default the list would hold a row in place, and push the filters off the top.
const FOLLOW_TOP = { disabled: true };

/** A report's sessions. The children stand above them, and scroll away with them. */
export function ReportList({ filter, children }: { filter: ReportFilter; children: ReactNode }) {
  const { t } = useWording();
  const { sessions, isEmpty, loadMore } = useReportSessions(filter);
  const header = (
    <View className="gap-2 pb-2">
      {children}
      {isEmpty && (
        <Notice
          icon={CalendarSearch}
          title={t("reports.emptyTitle")}
          hint={t("reports.emptyHint")}
        />
      )}
      {sessions.length > 0 && (
        <Text role="heading" aria-level={2} variant="caption" tone="quiet" className="px-1 pt-2">
          {t("reports.sessions")}
        </Text>
      )}
    </View>
  );
  return (
    <FlashList
      data={sessions}
      renderItem={renderRow}
      keyExtractor={idOf}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      contentContainerStyle={SIDE_PADDING}
      maintainVisibleContentPosition={FOLLOW_TOP}
    />
  );
}
