import * as v from "valibot";
import type { ListRecord } from "@/database/queries/backupImport";
import type { ListName } from "@/database/queries/backupTables";
import { AUDIT_ACTIONS, SLIP_KINDS, type AuditDetail, type AuditEntry } from "@/rules/audit";
import {
  noteSchema,
  plateSchema,
  reasonSchema,
  siteProfileSchema,
  tariffTermsSchema,
} from "@/rules/inputs";
import { MAX_FEED_LINES, PAPER_WIDTHS, QR_MODES, type Printer } from "@/rules/printer";
import { SESSION_STATES, type Session } from "@/rules/session";
import { LANGUAGES, type Site } from "@/rules/site";
import type { Tariff, TariffTerms } from "@/rules/tariff";
import { parseTicketCode } from "@/rules/ticketCode";
import { readStamp } from "./stamp";

/** A field added to an entity fails the type check until the backup carries it too. */
const recordOf = <Entity>(fields: {
  [Field in keyof Required<Entity>]: v.GenericSchema<unknown, Entity[Field]>;
}) => v.strictObject(fields);

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const stamp = v.pipe(v.string(), v.transform(readStamp), v.string());

const tariff = recordOf<Tariff>({
  id,
  ...tariffTermsSchema.entries,
  active: v.boolean(),
  sortOrder: whole,
});

const printer = recordOf<Printer>({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  paperWidth: v.picklist(PAPER_WIDTHS),
  charsPerLine: whole,
  qrMode: v.picklist(QR_MODES),
  feedLines: v.pipe(whole, v.maxValue(MAX_FEED_LINES)),
  cut: v.boolean(),
});

// Rules between fields, such as a paid session having a fee, are the database's CHECK constraints.
const session = recordOf<Session>({
  id,
  ticketCode: v.pipe(
    v.string(),
    v.check((code) => parseTicketCode(code) === code),
  ),
  plate: plateSchema,
  tariffId: id,
  tariffSnapshot: recordOf<TariffTerms>(tariffTermsSchema.entries),
  note: v.nullable(noteSchema),
  entryAt: stamp,
  exitAt: v.nullable(stamp),
  state: v.picklist(SESSION_STATES),
  fee: v.nullable(whole),
  lostTicket: v.boolean(),
  amountReceived: v.nullable(whole),
  voidReason: v.nullable(reasonSchema),
  voidedAt: v.nullable(stamp),
  ticketPrinted: v.boolean(),
  receiptPrinted: v.boolean(),
  createdAt: stamp,
  updatedAt: stamp,
});

const changes = v.partial(v.omit(session, ["id", "ticketCode", "createdAt", "updatedAt"]));

const auditEntry = recordOf<AuditEntry>({
  id,
  sessionId: id,
  action: v.picklist(AUDIT_ACTIONS),
  at: stamp,
  detail: v.nullable(
    recordOf<AuditDetail>({
      before: v.optional(changes),
      after: v.optional(changes),
      reason: v.optional(reasonSchema),
      slip: v.optional(v.picklist(SLIP_KINDS)),
    }),
  ),
});

export const RECORD_SCHEMAS: Record<ListName, v.GenericSchema<unknown, ListRecord>> = {
  tariffs: tariff,
  printers: printer,
  sessions: session,
  auditEntries: auditEntry,
};

export const headerSchema = v.object({
  appVersion: v.string(),
  exportedAt: stamp,
  site: recordOf<Omit<Site, "lastBackupAt">>({
    id,
    ...siteProfileSchema.entries,
    nextSeq: v.pipe(whole, v.minValue(1), v.maxValue(99_999_999)),
    seqDay: v.pipe(v.string(), v.regex(/^\d{6}$/)),
    language: v.picklist(LANGUAGES),
    keepAwake: v.boolean(),
  }),
});
export type BackupHeader = v.InferOutput<typeof headerSchema>;
