import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { COUNTS, type Report } from "@/services/reports/report";
import { AmountLine } from "../ui/AmountLine";
import { FigureTile } from "../ui/FigureTile";
import { Hero } from "../ui/Hero";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

export function ReportFigures({ report: { totals, byType } }: { report: Report }) {
  const { t, money, number } = useWording();
  const tiles = COUNTS.map((figure) => (
    <FigureTile key={figure} caption={t(`reports.${figure}`)} figure={number(totals[figure])} />
  ));
  return (
    <>
      <Hero caption={t("reports.revenue")} figure={money(totals.revenue)} />
      <View className="flex-row gap-2">{tiles.slice(0, 2)}</View>
      <View className="flex-row gap-2">{tiles.slice(2)}</View>
      <Panel role="group" aria-label={t("reports.revenuePerType")} className="gap-0.5 py-3">
        <Text variant="caption" tone="quiet">
          {t("reports.revenuePerType")}
        </Text>
        {byType.map(({ tariffId, name, revenue }) => (
          <AmountLine key={tariffId} label={name} amount={money(revenue)} />
        ))}
      </Panel>
    </>
  );
}
