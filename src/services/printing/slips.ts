import { describeFeeLine, describeRates } from "@/i18n/feeText";
import { wordingFor, type Wording } from "@/i18n/wording";
import { CHARS_PER_LINE, type PaperWidth } from "@/rules/printer";
import { changeDue, settledQuote, type PaidSession, type Session } from "@/rules/session";
import type { Site } from "@/rules/site";
import { qrPayload } from "@/rules/ticketCode";
import type { SlipLine } from "./slip";

const BOLD = { bold: true };
const TEST_PAYLOAD = "Priwit test print, not a ticket";

const centred = (text: string, style?: { bold?: boolean; large?: boolean }): SlipLine => ({
  kind: "centred",
  text,
  ...style,
});
const row = (label: string, value: string, style?: typeof BOLD): SlipLine => ({
  kind: "row",
  label,
  value,
  ...style,
});

const heading = (site: Site, isCopy: boolean, { t }: Wording): SlipLine[] => [
  centred(site.name, BOLD),
  ...(isCopy ? [centred(t("slips.copy"), BOLD)] : []),
];

export function ticketSlip(site: Site, session: Session): SlipLine[] {
  const words = wordingFor(site);
  const tariff = session.tariffSnapshot;
  return [
    ...heading(site, session.ticketPrinted, words),
    centred(session.ticketCode),
    { kind: "qr", payload: qrPayload(session) },
    centred(session.plate, { large: true }),
    centred(`${tariff.name} ${words.dateTime(session.entryAt)}`),
    centred(session.note ?? ""),
    centred(describeRates(tariff, words)),
    centred(site.footerText),
  ];
}

export function receiptSlip(site: Site, session: PaidSession): SlipLine[] {
  const words = wordingFor(site);
  const { t, money, dateTime, duration } = words;
  const { minutes, breakdown } = settledQuote(session);
  return [
    ...heading(site, session.receiptPrinted, words),
    centred(t("slips.receipt")),
    row(session.plate, session.tariffSnapshot.name, BOLD),
    row(t("slips.ticket"), session.ticketCode),
    row(t("slips.in"), dateTime(session.entryAt)),
    row(t("slips.out"), dateTime(session.exitAt)),
    row(t("slips.duration"), duration(minutes)),
    { kind: "rule" },
    ...breakdown.map((line) => row(describeFeeLine(line, words), money(line.amount))),
    row(t("slips.total"), money(session.fee), BOLD),
    row(t("slips.received"), money(session.amountReceived)),
    row(t("slips.change"), money(changeDue(session))),
    centred(t("slips.paid"), BOLD),
  ];
}

/** A ruler as wide as the paper should be, and a QR as big as a ticket's, drawn both ways. */
export function testSlip(paperWidth: PaperWidth, { t }: Wording): SlipLine[] {
  const ruler = "|".padEnd(CHARS_PER_LINE[paperWidth] - 1, "---+");
  return [
    centred(t("slips.test"), BOLD),
    centred(t("slips.ruler", { width: paperWidth })),
    { kind: "text", text: `${ruler}|` },
    centred("A", { large: true }),
    { kind: "qr", payload: TEST_PAYLOAD, mode: "command" },
    centred("B", { large: true }),
    { kind: "qr", payload: TEST_PAYLOAD, mode: "image" },
  ];
}
