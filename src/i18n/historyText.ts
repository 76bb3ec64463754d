import type { AuditEntry, SessionChanges } from "@/rules/audit";
import type { Wording } from "./wording";

function describeCorrection(
  before: SessionChanges,
  after: SessionChanges,
  { t, dateTime }: Wording,
): string[] {
  const fields = [
    ["checkIn.plate", ({ plate }) => plate],
    ["checkIn.type", ({ tariffSnapshot }) => tariffSnapshot?.name],
    ["checkIn.note", ({ note }) => (note === null ? t("session.noNote") : note)],
    ["session.entryTime", ({ entryAt }) => entryAt && dateTime(entryAt)],
  ] as const satisfies [string, (values: SessionChanges) => string | undefined][];
  return fields
    .filter(([, read]) => read(after) !== undefined)
    .map(([label, read]) => `${t(label)}: ${read(before)} → ${read(after)}`);
}

export function describeAuditEntry(
  { action, detail }: AuditEntry,
  words: Wording,
): { title: string; lines: string[] } {
  const { t, money } = words;
  const { before = {}, after = {}, reason = "", slip = "ticket" } = detail ?? {};
  if (action === "reprint") return { title: t(`session.${slip}Reprinted`), lines: [] };
  if (action !== "edit") return { title: t(`session.${action}Entry`), lines: [] };
  return before.state === "paid"
    ? { title: t("session.undoEntry", { fee: money(before.fee ?? 0) }), lines: [reason] }
    : { title: t("session.editEntry"), lines: describeCorrection(before, after, words) };
}
