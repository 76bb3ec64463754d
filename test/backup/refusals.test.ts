import fc from "fast-check";
import { BACKUP_LIMITS } from "@/services/backup/format";
import { restoreBackup } from "@/services/backup/restore";
import { openTestSite } from "../support/testSite";
import { unwatched } from "./jobControl";
import { allRows, exportText, failureOf, restoreText } from "./support";
import { openVariedSite } from "./variedSite";

let backup, site, before;
const confirm = jest.fn(async () => true);

beforeAll(async () => {
  backup = await exportText(await openVariedSite());
  site = await openTestSite();
  await site.park();
  before = allRows(site);
});

afterEach(() => {
  expect(confirm).not.toHaveBeenCalled();
  expect(allRows(site)).toEqual(before);
});

const refusalOf = (content, language) =>
  failureOf(restoreText(site, content, { confirm }), language);

function edited(edit) {
  const data = JSON.parse(backup);
  edit(data);
  return JSON.stringify(data);
}

const nested = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));
const set = (list, row, fields) => (data) => Object.assign(data[list][row - 1], fields);

test.each([
  ["format version 2, but this Priwit reads version 1", (data) => (data.schemaVersion = 2)],
  ["missing or invalid “schemaVersion”", (data) => (data.schemaVersion = "1")],
  ["lacks its “schemaVersion” part", (data) => delete data.schemaVersion],
  ["lacks its “auditEntries” part", (data) => delete data.auditEntries],
  ["lacks its “printers” part", (data) => (data.printers = null)],
  ["missing or invalid “site.currency”", (data) => (data.site.currency = "XXX")],
  ["no active tariff", (data) => data.tariffs.forEach((tariff) => (tariff.active = false))],
  ["Entry 3 of the file's tickets is not a record", (data) => (data.sessions[2] = null)],
  [
    "Entry 4 of the file's tickets repeats the ticket code PK-260312-0001",
    set("sessions", 4, { ticketCode: "PK-260312-0001" }),
  ],
  ["Entry 4 of the file's tariffs repeats the id", (data) => data.tariffs.push(data.tariffs[0])],
  ["Entry 3 of the file's tickets refers to a tariff", (data) => data.tariffs.pop()],
  ["Entry 2 of the file's history refers to a ticket", (data) => data.sessions.splice(1, 1)],
  ["Entry 2 of the file's tickets has values that contradict", set("sessions", 2, { fee: null })],
  [
    "Entry 1 of the file's printers has values that contradict",
    set("printers", 1, { paperWidth: 58 }),
  ],
  ["invalid “nextPeriodMinutes”", set("tariffs", 2, { nextPeriodMinutes: 0 })],
  ["invalid “plate”", set("sessions", 2, { plate: "B1'; DROP" })],
  ["invalid “ticketCode”", set("sessions", 2, { ticketCode: "PK-0002" })],
  ["invalid “fee”", set("sessions", 2, { fee: 10.5 })],
  ["invalid “entryAt”", set("sessions", 2, { entryAt: "2026-02-30T07:20:00Z" })],
  ["invalid “exitAt”", set("sessions", 2, { exitAt: "2026-03-12T16:50:00" })],
  ["invalid “tariffSnapshot.name”", set("sessions", 2, { tariffSnapshot: {} })],
  ["invalid “detail.before.fee”", set("auditEntries", 2, { detail: { before: { fee: "1" } } })],
  ["unknown field, “colour”", set("sessions", 2, { colour: "red" })],
  ["record larger than 64 KB", set("sessions", 2, { note: "x".repeat(70_000) })],
  ["nested more than 8 levels", set("sessions", 1, { note: nested(6) })],
])("%s", async (cause, edit) => {
  const oneLine = edited(edit);
  const message = await refusalOf(oneLine);
  expect(message).toMatch(cause);
  expect(message).toMatch(/ Nothing was changed\.$/);
  expect(await refusalOf(oneLine.replaceAll("},{", "},\n{"))).toBe(message);
});

test("a later format is named as such when its version comes last", async () => {
  const { schemaVersion, ...rest } = JSON.parse(edited(set("sessions", 1, { bay: 7 })));
  expect(await refusalOf(JSON.stringify({ ...rest, schemaVersion: 2 }))).toMatch("version 2");
});

test.each([
  ["a workbook", Buffer.from("504b030414000000", "hex")],
  ["a photo", Buffer.from("ffd8ffe000104a46", "hex")],
  ["UTF-16 text", Buffer.from('\ufeff{"schemaVersion":1}', "utf16le")],
  ["plain text", "Setoran hari ini: 450.000"],
  ["a JSON list", "[1, 2, 3]"],
  ["other JSON", '{"name": "priwit"}'],
  ["another app's backup", '{"schemaVersion": 3, "sessions": [{"km": 4}]}'],
])("%s is not a backup", async (_, content) => {
  expect(await refusalOf(content)).toMatch("not a Priwit backup");
});

test("an empty file is called empty, in either language", async () => {
  expect(await refusalOf("")).toMatch("This file is empty");
  expect(await refusalOf("", "id")).toMatch("Berkas ini kosong");
});

test("a file cut at any byte is called cut off", async () => {
  const bytes = Buffer.from(backup.trimEnd());
  const lengths = fc.integer({ min: '{"schemaVersion"'.length, max: bytes.length - 1 });
  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      expect(await refusalOf(bytes.subarray(0, length))).toMatch("cut off");
    }),
    { numRuns: 40, examples: [[bytes.length - 1], [bytes.indexOf("🛵") + 2]] },
  );
});

test.each([
  ["a lost comma", (text) => text.replace(',"plate":"F9012CD"', '"plate":"F9012CD"')],
  ["another encoding", (text) => Buffer.from(text, "latin1")],
  ["a second backup after it", (text) => text + text],
])("a backup with %s is called damaged", async (_, damage) => {
  expect(await refusalOf(damage(backup))).toMatch("damaged");
});

test("a list that appears twice is not merged", async () => {
  const twice = backup.replace('"printers":', '"sessions":[],"printers":');
  expect(await refusalOf(twice)).toMatch("“sessions” part twice");
});

test.each([
  ["larger than the 4 GB", BACKUP_LIMITS.fileBytes + 1, "", " ", 0],
  ["record larger than 64 KB", BACKUP_LIMITS.fileBytes, '{"sessions":[{"note":"', "x", 4],
  ["record larger than 64 KB", BACKUP_LIMITS.fileBytes, '{"sessions":[[', "1,", 3],
  ["record larger than 64 KB", BACKUP_LIMITS.fileBytes, '{"site":[', "1,", 3],
  ["nested more than 8 levels", BACKUP_LIMITS.fileBytes, '{"sessions":', "[", 2],
])("a file with no end is refused at once: %s", async (cause, size, start, filler, reads) => {
  const read = jest.fn(async () => Buffer.alloc(65_536, filler));
  read.mockResolvedValueOnce(Buffer.from(start));
  const file = { size, open: async () => ({ read, close: async () => undefined }) };

  expect(await failureOf(restoreBackup(site.core, { file, confirm }, unwatched()))).toMatch(cause);
  expect(read.mock.calls.length).toBeLessThanOrEqual(reads);
});
