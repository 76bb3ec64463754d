import fc from "fast-check";
import { LIMITS } from "@/rules/limits";
import { CURRENCY_CODES, formatMoney } from "@/rules/money";
import { CHARS_PER_LINE, PAPER_WIDTHS, PRINTER_DEFAULTS } from "@/rules/printer";
import { settledQuote } from "@/rules/session";
import { LANGUAGES } from "@/rules/site";
import { encodeSlip } from "@/services/printing/escPos";
import { receiptSlip, ticketSlip } from "@/services/printing/slips";
import { createDecoder } from "../../dev/printer/escPosDecoder";
import { lineColumns } from "../../dev/printer/paper";
import { createPrintHead } from "../../dev/printer/printHead";

/** Prints on paper with no edge, so that a line that is too long shows as too long. */
function printUnbounded(lines, paperWidth = 58) {
  const rows = [];
  const effects = [];
  const head = createPrintHead({
    columns: () => Infinity,
    knowsQrCommand: () => true,
    startSlip: () => effects.push("reset"),
    cut: () => effects.push("cut"),
    reportPaper: () => effects.push("query"),
    print: (row) => (row.kind === "text" ? rows.push(row) : effects.push("picture")),
  });
  createDecoder(head).take(
    encodeSlip({ lines, settings: { ...PRINTER_DEFAULTS, paperWidth, feedLines: 0 } }),
  );
  return { rows, effects, texts: rows.map(({ text }) => text) };
}

test.each([
  ["Café Señor Müller", ["Cafe Senor Muller"]],
  ["Bãi đỗ xe Đà Nẵng", ["Bai do xe Da Nang"]],
  ["“Pak Ma’ruf” — 1½ jam…", ['"Pak Ma\'ruf" - 1 1/2 jam...']],
  ["Terima kasih 🙏🏽 ❤️ya", ["Terima kasih ya"]],
  ["👨‍👩‍👧", []],
  ["kar\u00adcis\u200b", ["karcis"]],
  ["a\x1b@b\x1dV\x00c\x10\x04\x04d\x7f", ["a @b V c d"]],
  ["Buka 06.00\r\n\n\nTutup\t22.00", ["Buka 06.00", "Tutup 22.00"]],
  ["Karcis hilang kena denda Rp 10.000", ["Karcis hilang kena denda", "Rp 10.000"]],
  ["Sepeda motor listrik 12/03/2026 14:20", ["Sepeda motor listrik", "12/03/2026 14:20"]],
  [`a ${"w".repeat(40)} b`, ["a", "w".repeat(32), "wwwwwwww b"]],
])("%j prints as %j", (text, expected) => {
  expect(printUnbounded([{ kind: "text", text }]).texts).toEqual(expected);
});

test("a value that does not fit beside its label goes below it, at the right", () => {
  const row = { kind: "row", label: "23 x 1 jam @ Rp 100.000", value: "Rp 2.300.000" };
  expect(printUnbounded([row]).texts).toEqual([row.label, row.value.padStart(32)]);
});

const typed = (maxLength) =>
  fc.oneof(
    ...["binary", "binary-ascii", "grapheme", "grapheme-ascii"].map((unit) =>
      fc.string({ unit, maxLength, size: "max" }),
    ),
  );
const amount = fc.integer({ min: 0, max: LIMITS.amount });
const minutes = fc.integer({ min: 1, max: LIMITS.minutes });
const ENTRY = Date.parse("2026-03-12T07:20:00Z");

const sites = fc.record({
  name: typed(LIMITS.siteName),
  footerText: typed(LIMITS.footer),
  currency: fc.constantFrom(...CURRENCY_CODES),
  language: fc.constantFrom(...LANGUAGES),
});
const stays = fc.record({
  plate: fc.stringMatching(/^[A-Z0-9]{1,12}$/),
  ticketCode: fc.stringMatching(/^[A-Z]{2,4}-260312-[0-9]{4,5}$/),
  note: typed(LIMITS.note),
  entryAt: fc.constant(new Date(ENTRY).toISOString()),
  exitAt: minutes.map((stay) => new Date(ENTRY + stay * 60_000).toISOString()),
  lostTicket: fc.boolean(),
  ticketPrinted: fc.boolean(),
  tariffSnapshot: fc.record({
    name: typed(LIMITS.tariffName),
    firstPeriodMinutes: minutes,
    firstPeriodFee: amount,
    nextPeriodMinutes: minutes,
    nextPeriodFee: amount,
    graceMinutes: fc.nat(60),
    dailyCap: fc.option(amount),
    flatFee: fc.boolean(),
    lostTicketFee: amount,
  }),
});

test("whatever is typed, lines fit, nothing acts as a command, and no plate, code or amount is cut", () => {
  fc.assert(
    fc.property(sites, stays, fc.constantFrom(...PAPER_WIDTHS), (site, stay, paperWidth) => {
      const { total, breakdown } = settledQuote(stay);
      const money = (value) => formatMoney(value, site.currency);
      const ticket = printUnbounded(ticketSlip(site, stay), paperWidth);
      const receipt = printUnbounded(
        receiptSlip(site, { ...stay, fee: total, amountReceived: total }),
        paperWidth,
      );

      const widest = Math.max(...[...ticket.rows, ...receipt.rows].map(lineColumns));
      expect(widest).toBeLessThanOrEqual(CHARS_PER_LINE[paperWidth]);
      expect([ticket.effects, receipt.effects]).toEqual([["reset", "picture"], ["reset"]]);
      for (const whole of [stay.plate, stay.ticketCode, money(stay.tariffSnapshot.firstPeriodFee)])
        expect(ticket.texts.join("\n")).toContain(whole);
      for (const whole of [
        stay.plate,
        stay.ticketCode,
        money(total),
        ...breakdown.map((line) => money(line.amount)),
      ])
        expect(receipt.texts.join("\n")).toContain(whole);
    }),
    { numRuns: 300 },
  );
});
