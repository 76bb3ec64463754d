import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { SessionList } from "@/hooks/sessions";
import type { Session } from "@/rules/session";
import { SessionRow } from "./SessionRow";

const renderRow = ({ item }: { item: Session }) => <SessionRow session={item} />;
const idOf = (session: Session) => session.id;

const SIDE_PADDING = { paddingHorizontal: 16 };
// By default the list would hold its place and leave a new arrival hidden above the top.
const FOLLOW_TOP = { disabled: true };

export function SessionListView({ list, whenEmpty }: { list: SessionList; whenEmpty: ReactNode }) {
  if (list.isEmpty) return <ScrollView contentContainerClassName="grow">{whenEmpty}</ScrollView>;
  return (
    <FlashList
      data={list.sessions}
      renderItem={renderRow}
      keyExtractor={idOf}
      onEndReached={list.loadMore}
      contentContainerStyle={SIDE_PADDING}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
