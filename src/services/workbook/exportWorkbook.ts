import { lightFormat } from "date-fns/lightFormat";
import type { Orm } from "@/database/connection";
import { countReportSessions, walkReportSessions } from "@/database/queries/reportsSessions";
import { requireSite } from "@/database/queries/site";
import { WordedError, wordingFor } from "@/i18n/wording";
import type { ReportFilter, ReportRange } from "@/rules/reportRange";
import type { Core } from "../core";
import { writeFile, type Files, type OutputFile } from "../files";
import { checkpoint, type JobControl } from "../longJob";
import { readReport, writeDays } from "../reports/report";
import { layOutWorkbook, type WorkbookContents } from "./layout";
import { openRowWriter } from "./rowWriter";
import { sessionColumns } from "./sessionColumns";

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Excel's last row, less the header. */
const MAX_SESSIONS = 1_048_575;
const PAGE = 1000;

const fileName = (range: ReportRange) =>
  `priwit-${writeDays(range, (day) => lightFormat(day, "yyyy-MM-dd")).join("_")}.xlsx`;

export async function readWorkbookContents(
  orm: Orm,
  filter: ReportFilter,
  now: Date,
): Promise<WorkbookContents> {
  const sessionCount = await countReportSessions(orm, filter);
  if (sessionCount > MAX_SESSIONS) {
    throw new WordedError(({ t, number }) =>
      t("reports.tooManyRows", { rows: number(sessionCount), limit: number(MAX_SESSIONS) }),
    );
  }
  const site = await requireSite(orm);
  const words = wordingFor(site);
  const report = await readReport(orm, filter);
  const columns = sessionColumns(report, words);
  return { siteName: site.name, now, words, report, columns, sessionCount };
}

/** Writes a report's .xlsx for sharing. It holds the database throughout, so both sheets agree. */
export function exportWorkbook(
  core: Core,
  files: Files,
  filter: ReportFilter,
  control: JobControl,
): Promise<OutputFile> {
  return core.db.read(async (orm) => {
    const contents = await readWorkbookContents(orm, filter, core.now());
    const { columns, sessionCount } = contents;
    // Loading exceljs blocks the thread, so the progress dialog gets to draw first.
    await checkpoint(control, 0);

    return writeFile(files, fileName(filter.range), async (file) => {
      const writer = await openRowWriter(
        file,
        layOutWorkbook(contents).sessionsSheet,
        sessionCount,
      );
      let written = 0;
      await walkReportSessions(orm, filter, PAGE, async (page) => {
        await writer.addRows(page.map((session) => columns.map(({ read }) => read(session))));
        written += page.length;
        await checkpoint(control, written / Math.max(sessionCount, 1));
      });
      await writer.finish();
    });
  });
}
