import SquareParking from "lucide-react-native/icons/square-parking";
import { useState } from "react";
import { View } from "react-native";
import { useOnSearchEnd } from "@/hooks/searchEnd";
import { useParkedCounts, useParkedList } from "@/hooks/sessions";
import { useTypeFilter } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { NoMatch } from "../vehicle/NoMatch";
import { SessionListView } from "../vehicle/SessionListView";
import { TypeFilter } from "../vehicle/TypeFilter";

export function OnSiteScreen() {
  const { t, number } = useWording();
  const [search, setSearch] = useState("");
  const [tariffId, setTariffId] = useTypeFilter();
  const list = useParkedList(search, tariffId);
  const countOf = useParkedCounts();
  const total = countOf(null);
  useOnSearchEnd(() => setSearch(""));

  // Whoever types a plate wants that vehicle, whatever its type.
  function searchAllTypes(typed: string) {
    setSearch(typed);
    setTariffId(null);
  }

  const nothingParked = (
    <Notice icon={SquareParking} title={t("onSite.emptyTitle")} hint={t("onSite.emptyHint")} />
  );
  return (
    <Screen
      inTabs
      fill
      title={t("common.tabOnSite")}
      subtitle={t("onSite.vehicles", { count: total, total: number(total) })}
    >
      <View className="gap-2 px-4 pb-2">
        <SearchField label={t("onSite.search")} value={search} onChangeText={searchAllTypes} />
        <TypeFilter value={tariffId} onChange={setTariffId} countOf={countOf} />
      </View>
      {/* A new filter starts at the top. */}
      <SessionListView
        key={`${tariffId} ${search !== ""}`}
        list={list}
        whenEmpty={total === 0 ? nothingParked : <NoMatch />}
      />
    </Screen>
  );
}
