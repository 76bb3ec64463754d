import fc from "fast-check";
import { LIMITS } from "@/rules/limits";
import { CURRENCY_CODES } from "@/rules/money";
import { VEHICLE_ICONS } from "@/rules/tariff";
import { correctSession, undoPayment } from "@/services/corrections";
import { voidSession } from "@/services/exit";
import { savePrinter } from "@/services/printing/savePrinter";
import { addTariff } from "@/services/tariffs";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { openEmptyCore, openTestSite } from "../support/testSite";
import { allRows, exportText, restoreText } from "./support";
import { openVariedSite, PRINTER } from "./variedSite";

const AWKWARD = ['"', "'", "\\", "\n", "\r", "\0", "},\n", "\ufeff", "\u2028", "🛵", "%{x}", "?"];
const character = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
);
const text = (limit) =>
  fc
    .oneof(
      fc.string({ unit: character }),
      fc.constantFrom("null", "0012", "[1]", '{"a":1}', "é".repeat(limit)),
    )
    .filter((typed) => typed.length <= limit);
const requiredText = (limit) => text(limit).filter((typed) => typed.trim() !== "");

const amount = fc.nat(LIMITS.amount);
const period = fc.integer({ min: 1, max: LIMITS.minutes });
const plate = fc.stringMatching(/^[A-Z0-9]{1,12}$/);

const history = fc.record({
  language: fc.constantFrom("id", "en"),
  profile: fc.record({
    name: requiredText(LIMITS.siteName),
    footerText: text(LIMITS.footer),
    currency: fc.constantFrom(...CURRENCY_CODES),
    ticketPrefix: fc.stringMatching(/^[A-Z]{2,4}$/),
  }),
  printerName: fc.option(text(30).map((name) => `BT${name}`)),
  terms: fc.record({
    name: requiredText(LIMITS.tariffName),
    icon: fc.constantFrom(...VEHICLE_ICONS),
    firstPeriodMinutes: period,
    firstPeriodFee: amount,
    nextPeriodMinutes: period,
    nextPeriodFee: amount,
    graceMinutes: fc.nat(60),
    dailyCap: fc.option(fc.integer({ min: 1, max: LIMITS.amount })),
    flatFee: fc.boolean(),
    lostTicketFee: amount,
  }),
  visits: fc.array(
    fc.record({
      plate,
      note: text(LIMITS.note),
      reason: requiredText(LIMITS.reason),
      minutes: fc.nat(100_000),
      lostTicket: fc.boolean(),
      ending: fc.constantFrom("stay", "correct", "pay", "undo", "void"),
    }),
  ),
});

async function siteWith({ language, profile, printerName, terms, visits }) {
  const site = await openTestSite({ language, profile });
  const { core } = site;
  const tariff = await addTariff(core, terms);
  if (printerName) await savePrinter(core, { ...PRINTER, name: printerName });
  for (const { plate, note, reason, minutes, lostTicket, ending } of visits) {
    const session = await site.park(plate, { tariff, note });
    const request = { sessionId: session.id, reason };
    site.clock.addMinutes(minutes);
    if (ending === "pay" || ending === "undo") await site.pay(session, { lostTicket });
    if (ending === "undo") await undoPayment(core, request);
    if (ending === "void") await voidSession(core, request);
    if (ending === "correct") {
      const vehicle = { plate: "B1", tariffId: site.car.id, note: reason };
      await correctSession(core, { ...request, ...vehicle, entryAt: core.now() });
    }
  }
  return site;
}

const withKeys = (order) => (_, value) =>
  value?.constructor === Object ? Object.fromEntries(order(Object.entries(value))) : value;
const resaved = (text, replacer, indent) => JSON.stringify(JSON.parse(text), replacer, indent);
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
const inJakarta = (stamp) =>
  new Date(Date.parse(stamp) + 7 * 3_600_000).toISOString().replace("Z", "+07:00");

const EDITORS = {
  "as exported": (text) => text,
  "with a BOM": (text) => `\ufeff${text}`,
  "with CRLF": (text) => text.replaceAll("\n", "\r\n"),
  "on one line": (text) => resaved(text),
  indented: (text) => resaved(text, null, "\t"),
  "with sorted keys": (text) =>
    resaved(
      text,
      withKeys((entries) => entries.sort()),
      2,
    ),
  "with reversed keys": (text) =>
    resaved(
      text,
      withKeys((entries) => entries.reverse()),
    ),
  "with times in another zone": (text) => text.replace(/(?<=[aA]t":")[^"]+/g, inJakarta),
  "in ASCII escapes": (text) => text.replace(/[\u0080-\uffff]/g, escaped),
};

test("export, then import, returns the same data however the file is saved and read", async () => {
  const editor = fc.constantFrom(...Object.keys(EDITORS));
  const chunkSize = fc.integer({ min: 1, max: 4000 });
  await fc.assert(
    fc.asyncProperty(history, editor, chunkSize, async (events, saved, chunkBytes) => {
      const source = await siteWith(events);
      const target = await openEmptyCore();
      await restoreText(target, EDITORS[saved](await exportText(source)), { chunkBytes });
      expect(allRows(target)).toEqual(allRows(source));
    }),
    { numRuns: 40 },
  );
});

test.each(Object.keys(EDITORS))("a backup %s replaces another site's data", async (saved) => {
  const source = await openVariedSite();
  const target = await openVariedSite({ at: "2026-01-31T09:00:00+07:00" });
  target.clock.set(source.core.now());
  await restoreText(target, EDITORS[saved](await exportText(source)));
  expect(allRows(target)).toEqual(allRows(source));
  expect(Object.values(allRows(target)).every((rows) => rows.length > 0)).toBe(true);
});

test("a site of many pages comes back whole, in few statements and parameters", async () => {
  const source = await openTestSite();
  await addSampleSessions(source.core, { sessions: 2000, parked: 50, seed: 1 });
  const target = await openEmptyCore();
  const reads = jest.spyOn(source.driver, "query");
  const writes = jest.spyOn(target.driver, "query");

  await restoreText(target, await exportText(source));

  expect(allRows(target)).toEqual(allRows(source));
  for (const { mock } of [reads, writes]) {
    expect(mock.calls.length).toBeLessThan(60);
    expect(mock.calls.flatMap(([, params]) => params).length).toBeLessThan(60);
  }
});
