import type { Row, Workbook, Worksheet } from "exceljs";
import type { Wording } from "@/i18n/wording";
import { firstDay, lastDay } from "@/rules/reportRange";
import { COUNTS, type Letterhead, type Report } from "../reports/report";
import { numberFormats, textCell, timeCell, type CellKind, type CellValue } from "./cells";
import type { SheetColumn } from "./sessionColumns";

export interface WorkbookContents extends Letterhead {
  report: Report;
  columns: SheetColumn[];
  sessionCount: number;
}

function styleAsHeader(row: Row): void {
  row.eachCell((cell) => {
    cell.style = {
      font: { name: "Calibri", size: 11, bold: true },
      fill: { type: "pattern", pattern: "solid", fgColor: { argb: "FFE4E6EC" } },
      alignment: cell.alignment,
    };
  });
}

function layOutSessions(
  sheet: Worksheet,
  { columns, sessionCount, words }: WorkbookContents,
): void {
  const formats = numberFormats(words.currency);
  sheet.columns = columns.map(({ header, kind, width }) => ({
    header,
    width,
    style: { numFmt: formats[kind] },
  }));
  styleAsHeader(sheet.getRow(1));
  sheet.views = [{ state: "frozen", ySplit: 1 }];
  sheet.autoFilter = { from: "A1", to: { row: sessionCount + 1, column: columns.length } };
}

function addTypeTable(sheet: Worksheet, { byType }: Report, { t, currency }: Wording): void {
  const formats = numberFormats(currency);
  const figures = [...COUNTS, "revenue"] as const;
  styleAsHeader(
    sheet.addRow([t("reports.type"), ...figures.map((figure) => t(`reports.${figure}`))]),
  );
  for (const type of byType) {
    const row = sheet.addRow([textCell(type.name), ...figures.map((figure) => type[figure])]);
    figures.forEach((figure, index) => {
      row.getCell(index + 2).numFmt = figure === "revenue" ? formats.money : formats.count;
    });
  }
}

function layOutSummary(sheet: Worksheet, { report, siteName, now, words }: WorkbookContents): void {
  const { t } = words;
  const formats = numberFormats(words.currency);
  const addLine = (label: string, kind: CellKind, value: CellValue) => {
    sheet.addRow([label, value]).getCell(2).numFmt = formats[kind];
  };
  const figureColumn = { width: 20, style: { alignment: { horizontal: "right" } } } as const;
  sheet.columns = [
    { width: 28, style: { numFmt: formats.text } },
    ...COUNTS.map(() => figureColumn),
    figureColumn,
  ];

  sheet.addRow([textCell(siteName)]).getCell(1).font = { name: "Calibri", size: 14, bold: true };
  sheet.addRow([t("reports.heading")]);
  addLine(t("reports.from"), "day", timeCell(firstDay(report.range)));
  addLine(t("reports.to"), "day", timeCell(lastDay(report.range)));
  addLine(t("reports.type"), "text", textCell(report.typeName ?? t("reports.allTypes")));
  addLine(t("reports.exportedAt"), "time", timeCell(now));
  sheet.addRow([]);
  for (const figure of COUNTS) addLine(t(`reports.${figure}`), "count", report.totals[figure]);
  addLine(t("reports.revenue"), "money", report.totals.revenue);
  sheet.addRow([]);
  addTypeTable(sheet, report, words);
}

/** The whole workbook except the rows of the Sessions sheet. */
export function layOutWorkbook(contents: WorkbookContents): {
  workbook: Workbook;
  sessionsSheet: Worksheet;
} {
  // Required here, so that start-up never evaluates it. The default build would replace `Promise`.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const excel: typeof import("exceljs") = require("exceljs/dist/exceljs.bare.min.js");
  const workbook = new excel.Workbook();
  workbook.creator = workbook.lastModifiedBy = "Priwit";
  workbook.created = workbook.modified = contents.now;
  const sessionsSheet = workbook.addWorksheet("Sessions");
  layOutSessions(sessionsSheet, contents);
  layOutSummary(workbook.addWorksheet("Summary"), contents);
  return { workbook, sessionsSheet };
}
