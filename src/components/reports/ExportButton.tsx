import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useExcelExport } from "@/hooks/reports";
import { useWording } from "@/hooks/wording";
import type { ReportFilter } from "@/rules/reportRange";
import { Button } from "../ui/Button";
import { ProgressDialog } from "../ui/ProgressDialog";

export function ExportButton({ filter }: { filter: ReportFilter }) {
  const { t } = useWording();
  const { job, start } = useExcelExport(filter);
  return (
    <>
      <Button
        variant="main"
        icon={FileSpreadsheet}
        label={t("reports.exportExcel")}
        onPress={start}
      />
      <ProgressDialog job={job} failureTitle={t("reports.exportFailed")} />
    </>
  );
}
