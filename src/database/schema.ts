import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { AUDIT_ACTIONS, type AuditDetail } from "@/rules/audit";
import { LIMITS } from "@/rules/limits";
import type { Currency } from "@/rules/money";
import { MAX_FEED_LINES, QR_MODES, type PaperWidth } from "@/rules/printer";
import { SESSION_STATES, type SessionState } from "@/rules/session";
import { LANGUAGES } from "@/rules/site";
import type { TariffTerms, VehicleIcon } from "@/rules/tariff";

const flag = () => integer({ mode: "boolean" }).notNull();
const rule = (name: string, condition: string) => check(name, sql.raw(condition));
const oneOf = (values: readonly string[]) => `in ('${values.join("', '")}')`;

/** The state as a literal, so that SQLite can choose a partial index when it prepares. */
export const inState = (state: SessionState) => sql.raw(`state = '${state}'`);
export const isClosed = sql.raw("state <> 'parked'");

export const sites = sqliteTable(
  "sites",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    footerText: text().notNull(),
    currency: text().$type<Currency>().notNull(),
    ticketPrefix: text().notNull(),
    nextSeq: integer().notNull(),
    seqDay: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    keepAwake: flag(),
    lastBackupAt: text(),
  },
  () => [
    rule(
      "site_prefix",
      "length(ticketPrefix) between 2 and 4 and ticketPrefix not glob '*[^A-Z]*'",
    ),
    rule("site_sequence", "nextSeq >= 1"),
  ],
);

export const tariffs = sqliteTable(
  "tariffs",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    icon: text().$type<VehicleIcon>().notNull(),
    firstPeriodMinutes: integer().notNull(),
    firstPeriodFee: integer().notNull(),
    nextPeriodMinutes: integer().notNull(),
    nextPeriodFee: integer().notNull(),
    graceMinutes: integer().notNull(),
    dailyCap: integer(),
    flatFee: flag(),
    lostTicketFee: integer().notNull(),
    active: flag(),
    sortOrder: integer().notNull(),
  },
  () => [
    rule(
      "tariff_periods",
      "firstPeriodMinutes >= 1 and nextPeriodMinutes >= 1 and graceMinutes >= 0",
    ),
    rule("tariff_amounts", "firstPeriodFee >= 0 and nextPeriodFee >= 0 and lostTicketFee >= 0"),
    rule("tariff_cap", "dailyCap is null or dailyCap >= 1"),
  ],
);

export const sessions = sqliteTable(
  "sessions",
  {
    id: text().primaryKey(),
    ticketCode: text().notNull().unique(),
    plate: text().notNull(),
    tariffId: text()
      .notNull()
      .references(() => tariffs.id),
    tariffSnapshot: text({ mode: "json" }).$type<TariffTerms>().notNull(),
    note: text(),
    entryAt: text().notNull(),
    exitAt: text(),
    state: text({ enum: SESSION_STATES }).notNull(),
    fee: integer(),
    lostTicket: flag(),
    amountReceived: integer(),
    voidReason: text(),
    voidedAt: text(),
    ticketPrinted: flag(),
    receiptPrinted: flag(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    // Derived from the code, to find a day's highest number whatever its prefix.
    ticketDay: text().generatedAlwaysAs(sql`substr(ticketCode, instr(ticketCode, '-') + 1, 6)`),
    ticketSeq: integer().generatedAlwaysAs(
      sql`cast(substr(ticketCode, instr(ticketCode, '-') + 8) as integer)`,
    ),
  },
  (table) => [
    // The indexes of parked sessions do not grow with the site's history.
    index("sessions_parked")
      .on(table.entryAt, table.ticketCode, table.plate, table.tariffId)
      .where(inState("parked")),
    index("sessions_parked_type").on(table.tariffId, table.entryAt).where(inState("parked")),
    index("sessions_parked_plate").on(table.plate, table.entryAt).where(inState("parked")),
    index("sessions_closed_plate").on(table.plate, table.entryAt).where(isClosed),
    // With the type first, a report's figure for a type is one run of an index, with no sorting.
    index("sessions_type").on(table.tariffId, table.entryAt),
    index("sessions_paid")
      .on(table.tariffId, table.exitAt, table.fee, table.entryAt)
      .where(inState("paid")),
    index("sessions_void").on(table.tariffId, table.voidedAt, table.entryAt).where(inState("void")),
    index("sessions_entry").on(table.entryAt),
    index("sessions_sequence").on(table.ticketDay, table.ticketSeq),
    rule(
      "session_plate",
      `length(plate) between 1 and ${LIMITS.plate} and plate not glob '*[^A-Z0-9]*'`,
    ),
    rule("session_state", `state ${oneOf(SESSION_STATES)}`),
    // A CHECK passes on NULL, so "is true" makes a missing value fail.
    rule(
      "session_payment",
      "case state when 'paid' then (exitAt >= entryAt and fee >= 0 and amountReceived >= fee) is true " +
        "else coalesce(exitAt, fee, amountReceived) is null and not lostTicket and not receiptPrinted end",
    ),
    rule(
      "session_void",
      "case state when 'void' then (voidedAt >= entryAt and voidReason <> '') is true " +
        "else coalesce(voidedAt, voidReason) is null end",
    ),
  ],
);

export const printers = sqliteTable(
  "printers",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    paperWidth: integer().$type<PaperWidth>().notNull(),
    charsPerLine: integer().notNull(),
    qrMode: text({ enum: QR_MODES }).notNull(),
    feedLines: integer().notNull(),
    cut: flag(),
  },
  () => [
    rule(
      "printer_paper",
      "(paperWidth = 58 and charsPerLine = 32) or (paperWidth = 80 and charsPerLine = 48)",
    ),
    rule("printer_qr", `qrMode ${oneOf(QR_MODES)}`),
    rule("printer_feed", `feedLines between 0 and ${MAX_FEED_LINES}`),
  ],
);

export const auditEntries = sqliteTable(
  "auditEntries",
  {
    // The order of writing, which `at` cannot give once the clock has been changed.
    position: integer().primaryKey(),
    id: text().notNull().unique(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    at: text().notNull(),
    detail: text({ mode: "json" }).$type<AuditDetail>(),
  },
  (table) => [
    index("audit_session").on(table.sessionId),
    rule("audit_action", `action ${oneOf(AUDIT_ACTIONS)}`),
  ],
);
