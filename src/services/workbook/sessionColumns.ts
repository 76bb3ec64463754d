import type { Stay } from "@/database/queries/reportsSessions";
import type { Wording } from "@/i18n/wording";
import { stayMinutes } from "@/rules/fee";
import { revenueIn } from "@/rules/reportRange";
import type { Report } from "../reports/report";
import { timeCell, type CellKind, type CellValue } from "./cells";

export interface SheetColumn {
  header: string;
  kind: CellKind;
  /** In characters. */
  width: number;
  read(stay: Stay): CellValue;
}

const column = (
  header: string,
  kind: CellKind,
  width: number,
  read: SheetColumn["read"],
): SheetColumn => ({ header, kind, width, read });

const timeOrEmpty = (stamp: string | null) => (stamp ? timeCell(stamp) : null);

const minutesStayed = ({ entryAt, exitAt }: Stay) =>
  exitAt ? stayMinutes(new Date(entryAt), new Date(exitAt)) : null;

export function sessionColumns({ range, byType }: Report, { t }: Wording): SheetColumn[] {
  // Today's names and not the snapshots', so that a renamed type still matches the Summary.
  const typeNames = new Map(byType.map((type) => [type.tariffId, type.name]));
  const states = { parked: t("common.parked"), paid: t("common.paid"), void: t("common.void") };
  const yes = t("reports.yes");
  return [
    column(t("reports.ticketCode"), "text", 20, (stay) => stay.ticketCode),
    column(t("reports.plate"), "text", 16, (stay) => stay.plate),
    column(t("reports.type"), "text", 20, (stay) => typeNames.get(stay.tariffId) ?? null),
    column(t("reports.state"), "text", 12, (stay) => states[stay.state]),
    column(t("reports.entryAt"), "time", 18, (stay) => timeCell(stay.entryAt)),
    column(t("reports.exitAt"), "time", 18, (stay) => timeOrEmpty(stay.exitAt)),
    column(t("reports.minutes"), "count", 12, minutesStayed),
    column(t("reports.revenue"), "money", 17, (stay) => revenueIn(range, stay)),
    column(t("reports.fee"), "money", 17, (stay) => stay.fee),
    column(t("reports.received"), "money", 17, (stay) => stay.amountReceived),
    column(t("reports.lostTicket"), "text", 16, (stay) => (stay.lostTicket ? yes : null)),
    column(t("reports.note"), "text", 30, (stay) => stay.note),
    column(t("reports.voidedAt"), "time", 18, (stay) => timeOrEmpty(stay.voidedAt)),
    column(t("reports.voidReason"), "text", 30, (stay) => stay.voidReason),
  ];
}
