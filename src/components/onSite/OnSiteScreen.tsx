import SquareParking from "lucide-react-native/icons/square-parking";
import { useState } from "react";
import { View } from "react-native";
import { useParkedCounts, useParkedList } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { NoMatch } from "../vehicle/NoMatch";
import { SessionListView } from "../vehicle/SessionListView";
import { TypeCounts } from "./TypeCounts";

export function OnSiteScreen() {
  const { t, number } = useWording();
  const [search, setSearch] = useState("");
  const [tariffId, setTariffId] = useState<string | null>(null);
  const counts = useParkedCounts();
  const list = useParkedList(search, tariffId);
  const nothingParked = (
    <Notice icon={SquareParking} title={t("onSite.emptyTitle")} hint={t("onSite.emptyHint")} />
  );
  return (
    <Screen
      inTabs
      fill
      title={t("common.tabOnSite")}
      subtitle={t("onSite.vehicles", { count: counts.total, total: number(counts.total) })}
    >
      <View className="px-4">
        <SearchField label={t("onSite.search")} value={search} onChangeText={setSearch} />
      </View>
      <TypeCounts {...counts} value={tariffId} onChange={setTariffId} />
      <SessionListView list={list} whenEmpty={counts.total === 0 ? nothingParked : <NoMatch />} />
    </Screen>
  );
}
