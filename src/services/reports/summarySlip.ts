import type { SlipLine } from "../printing/slip";
import { COUNTS, describeRange, type Letterhead, type Report } from "./report";

const row = (label: string, value: string, bold = false): SlipLine => ({
  kind: "row",
  label,
  value,
  bold,
});

export function summarySlip(report: Report, { siteName, now, words }: Letterhead): SlipLine[] {
  const { t, money, number } = words;
  return [
    { kind: "centred", text: siteName, bold: true },
    { kind: "centred", text: t("reports.heading").toUpperCase() },
    { kind: "centred", text: describeRange(report.range, words) },
    { kind: "centred", text: report.typeName ?? t("reports.allTypes") },
    { kind: "rule" },
    ...COUNTS.map((figure) => row(t(`reports.${figure}`), number(report.totals[figure]))),
    { kind: "rule" },
    ...report.byType.map((type) => row(type.name, money(type.revenue))),
    row(t("reports.revenue").toUpperCase(), money(report.totals.revenue), true),
    { kind: "rule" },
    row(t("reports.printedAt"), words.dateTime(now)),
  ];
}
