import type { Wording } from "@/i18n/wording";
import { stayMinutes } from "@/rules/fee";
import { revenueIn } from "@/rules/reportRange";
import type { Session } from "@/rules/session";
import type { Report } from "../reports/report";
import { timeCell, type CellKind, type CellValue } from "./cells";

export interface SheetColumn {
  header: string;
  kind: CellKind;
  /** In characters. */
  width: number;
  read(session: Session): CellValue;
}

const column = (
  header: string,
  kind: CellKind,
  width: number,
  read: SheetColumn["read"],
): SheetColumn => ({ header, kind, width, read });

const timeOrEmpty = (stamp: string | null) => (stamp ? timeCell(stamp) : null);

const minutesStayed = ({ entryAt, exitAt }: Session) =>
  exitAt ? stayMinutes(new Date(entryAt), new Date(exitAt)) : null;

export function sessionColumns({ range, byType }: Report, { t }: Wording): SheetColumn[] {
  // Today's names and not the snapshots', so that a renamed type still matches the Summary.
  const typeNames = new Map(byType.map((type) => [type.tariffId, type.name]));
  const states = { parked: t("common.parked"), paid: t("common.paid"), void: t("common.void") };
  const yes = t("reports.yes");
  return [
    column(t("reports.ticketCode"), "text", 20, (session) => session.ticketCode),
    column(t("reports.plate"), "text", 16, (session) => session.plate),
    column(t("reports.type"), "text", 20, (session) => typeNames.get(session.tariffId) ?? null),
    column(t("reports.state"), "text", 12, (session) => states[session.state]),
    column(t("reports.entryAt"), "time", 18, (session) => timeCell(session.entryAt)),
    column(t("reports.exitAt"), "time", 18, (session) => timeOrEmpty(session.exitAt)),
    column(t("reports.minutes"), "count", 12, minutesStayed),
    column(t("reports.revenue"), "money", 17, (session) => revenueIn(range, session)),
    column(t("reports.fee"), "money", 17, (session) => session.fee),
    column(t("reports.received"), "money", 17, (session) => session.amountReceived),
    column(t("reports.lostTicket"), "text", 16, (session) => (session.lostTicket ? yes : null)),
    column(t("reports.note"), "text", 30, (session) => session.note),
    column(t("reports.voidedAt"), "time", 18, (session) => timeOrEmpty(session.voidedAt)),
    column(t("reports.voidReason"), "text", 30, (session) => session.voidReason),
  ];
}
