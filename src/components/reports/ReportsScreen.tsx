import { usePrintSummary, useReport } from "@/hooks/reports";
import { useReportFilter } from "@/hooks/reportsFilter";
import { useWording } from "@/hooks/wording";
import { describeRange } from "@/services/reports/report";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { TypeFilter } from "../vehicle/TypeFilter";
import { ExportButton } from "./ExportButton";
import { PeriodChoices } from "./PeriodChoices";
import { ReportFigures } from "./ReportFigures";
import { ReportList } from "./ReportList";

export function ReportsScreen() {
  const words = useWording();
  const { filter, period, setPeriod, setType } = useReportFilter();
  const { report, isOutdated } = useReport(filter);
  const printSummary = usePrintSummary();
  // Vehicles parked from before count, even when the period lists no session.
  const isBlank = report?.byType.length === 0;
  return (
    <Screen
      inTabs
      fill
      title={words.t("common.tabReports")}
      subtitle={describeRange(filter.range, words)}
      action={
        <Button
          variant="pill"
          label={words.t("reports.printSummary")}
          disabled={!report || isOutdated}
          onPress={() => report && printSummary(report)}
        />
      }
      footer={<ExportButton filter={filter} />}
    >
      <ReportList filter={filter}>
        <PeriodChoices period={period} range={filter.range} onChange={setPeriod} />
        <TypeFilter value={filter.tariffId} onChange={setType} />
        {report && !isBlank && <ReportFigures report={report} />}
      </ReportList>
    </Screen>
  );
}
