import { FlashList } from "@shopify/flash-list";
import { useCallback, type ReactElement } from "react";
import type { SessionList } from "@/hooks/sessions";
import type { Session } from "@/rules/session";
import { SessionRow } from "./SessionRow";

const idOf = (session: Session) => session.id;

const SIDE_PADDING = { paddingHorizontal: 16 };
// By default the list would hold its place and leave a new arrival hidden above the top.
const FOLLOW_TOP = { disabled: true };

interface SessionListViewProps {
  list: SessionList;
  whenEmpty: ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  markParked?: boolean;
}

export function SessionListView({ list, whenEmpty, header, markParked }: SessionListViewProps) {
  const renderRow = useCallback(
    ({ item }: { item: Session }) => <SessionRow session={item} markParked={markParked} />,
    [markParked],
  );
  return (
    <FlashList
      data={list.sessions}
      renderItem={renderRow}
      keyExtractor={idOf}
      onEndReached={list.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={list.isEmpty ? whenEmpty : null}
      contentContainerStyle={SIDE_PADDING}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
