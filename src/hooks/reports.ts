import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { listReportSessions, type PageRequest } from "@/database/queries/reportsSessions";
import type { ReportFilter } from "@/rules/reportRange";
import type { Session } from "@/rules/session";
import { readReport, type Report } from "@/services/reports/report";
import { summarySlip } from "@/services/reports/summarySlip";
import { exportWorkbook, WORKBOOK_TYPE } from "@/services/workbook/exportWorkbook";
import { useCore } from "./core";
import { useScreenQuery, useWhileInFront } from "./screenQuery";
import { useDevices } from "./devices";
import { useLongJob } from "./longJob";
import { usePrinting } from "./printing";
import { SESSIONS_KEY, type SessionList } from "./sessions";
import { useSite } from "./site";
import { useTariffs } from "./tariffs";
import { useWording } from "./wording";

const FIRST_PAGE: PageRequest = { limit: 16 };
const LATER_PAGE = 100;

const joinPages = ({ pages }: { pages: Session[][] }) => pages.flat();

/** While a new filter is being read, the figures of the one before stay on screen. */
export function useReport(filter: ReportFilter) {
  const { db } = useCore();
  // A report carries the types' names, so a renamed type needs a new one.
  const typeNames = useTariffs().map((tariff) => tariff.name);
  const { data, isPlaceholderData } = useScreenQuery({
    queryKey: [...SESSIONS_KEY, "report", filter, typeNames],
    queryFn: () => db.read((orm) => readReport(orm, filter)),
    placeholderData: keepPreviousData,
  });
  return { report: data, isOutdated: isPlaceholderData };
}

export function useReportSessions(filter: ReportFilter): SessionList {
  const { db } = useCore();
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...SESSIONS_KEY, "reportPages", filter],
    queryFn: ({ pageParam }) => db.read((orm) => listReportSessions(orm, filter, pageParam)),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page, _pages, { limit }) =>
      page.length === limit ? { after: page.at(-1), limit: LATER_PAGE } : null,
    select: joinPages,
    placeholderData: keepPreviousData,
    enabled: useWhileInFront(),
  });
  return {
    sessions: data ?? [],
    isEmpty: data?.length === 0 && !isPlaceholderData,
    async loadMore() {
      if (!hasNextPage) return;
      const read = await fetchNextPage({ cancelRefetch: false });
      // A refresh that was under way takes the place of the request, and the list asks only once.
      if (read.hasNextPage && read.data?.length === data?.length) await fetchNextPage();
    },
  };
}

export function usePrintSummary(): (report: Report) => void {
  const { now } = useDevices();
  const { printLines } = usePrinting();
  const siteName = useSite()?.name ?? "";
  const words = useWording();
  return (report) =>
    printLines(words.t("reports.summary"), summarySlip(report, { siteName, now: now(), words }));
}

export function useExcelExport(filter: ReportFilter) {
  const core = useCore();
  const { files } = useDevices();
  const { t } = useWording();
  const job = useLongJob();
  const start = () =>
    job.start(t("reports.exporting"), async (control) => {
      const workbook = await exportWorkbook(core, files, filter, control);
      await workbook.share(WORKBOOK_TYPE);
    });
  return { job, start };
}
