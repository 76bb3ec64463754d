import type { Currency } from "./money";

export const LANGUAGES = ["id", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_TICKET_PREFIX = "PK";

export interface SiteProfile {
  name: string;
  footerText: string;
  currency: Currency;
  ticketPrefix: string;
}

export interface Site extends SiteProfile {
  id: string;
  nextSeq: number;
  /** The local day, as YYMMDD, that `nextSeq` belongs to. */
  seqDay: string;
  language: Language;
  keepAwake: boolean;
  lastBackupAt: string | null;
}
