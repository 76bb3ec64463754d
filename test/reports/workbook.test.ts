import { wordingFor } from "@/i18n/wording";
import { describeFailure } from "@/services/failures";
import { voidSession } from "@/services/exit";
import { Cancelled } from "@/services/longJob";
import { readReport } from "@/services/reports/report";
import { editTariff } from "@/services/tariffs";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { openTestSite } from "../support/testSite";
import { sumOf } from "./readWorkbook";
import { filterFor, workbookExports } from "./support";

const exported = workbookExports();
const ENGLISH = wordingFor({ language: "en", currency: "IDR" });
const SESSIONS_XML = "xl/worksheets/sheet1.xml";

/** The reader gives a cell's clock time as if it were UTC. */
const clockTime = (date) => date.toISOString().slice(0, 19);

async function busySite(sessions = 2100) {
  const site = await openTestSite();
  await addSampleSessions(site.core, { sessions, parked: 40, seed: 7 });
  return site;
}

test.each([
  ["every type", () => null],
  ["one type", (site) => site.car.id],
])("another reader finds the screen's totals, for %s", async (_, typeOf) => {
  const site = await busySite(3200);
  const filter = filterFor(site.core, "yesterday", typeOf(site));
  const { totals, byType } = await site.core.db.read((orm) => readReport(orm, filter));
  const { sheetNames, sessions, summaryRows, figure } = await exported.run(site.core, filter);

  expect(exported.list()).toEqual(["priwit-2026-03-11.xlsx"]);
  expect(sheetNames).toEqual(["Sessions", "Summary"]);
  expect({
    vehiclesIn: figure("Vehicles in"),
    vehiclesOut: figure("Vehicles out"),
    stillParked: figure("Still parked"),
    voided: figure("Voided"),
    revenue: figure("Revenue"),
  }).toEqual(totals);
  expect(summaryRows.slice(-byType.length).map((row) => [row[0], row[5]])).toEqual(
    byType.map(({ name, revenue }) => [name, revenue]),
  );

  // Stays cross both of the day's edges, so the fees alone would give another sum.
  expect(sessions.length).toBeGreaterThan(totals.vehiclesIn);
  expect(sumOf(sessions, "Fee")).toBeGreaterThan(totals.revenue);
  expect(sumOf(sessions, "Revenue")).toBe(totals.revenue);
});

test.each([
  ["Asia/Jakarta", "2026-03-29T07:30:15", "2026-03-29T10:00:15"],
  ["Europe/Berlin", "2026-03-29T01:30:15", "2026-03-29T05:00:15"],
])("numbers are numbers and times are dates on the clock of %s", async (zone, entry, exit) => {
  setTimeZone(zone);
  const { core, clock, park, pay } = await openTestSite({ at: "2026-03-29T00:30:15Z" });
  const session = await park("0012", { note: "=1+1" });
  clock.addMinutes(150);
  await pay(session, { lostTicket: true, amountReceived: 20_000 });

  const [row] = (await exported.run(core)).sessions;
  expect(row).toEqual({
    "Ticket code": "PK-260329-0001",
    Plate: "0012",
    "Vehicle type": "Motorbike",
    State: "Paid",
    "Entry time": expect.any(Date),
    "Exit time": expect.any(Date),
    Minutes: 150,
    Revenue: 14_000,
    Fee: 14_000,
    Received: 20_000,
    "Lost ticket": "Yes",
    Note: "=1+1",
    "Void time": null,
    "Void reason": null,
  });
  expect([row["Entry time"], row["Exit time"]].map(clockTime)).toEqual([entry, exit]);
});

test.each([
  "</t></is></c>&amp;]]>",
  '@SUM(A1) "$&" \'',
  "a\u0000\u0001\u001b\uffff\ufffeb",
  "two\r\nlines\tand  gaps",
  "_x0041_x0042_",
  "🛵 Café 駐車",
])("the text %j comes back as it was typed", async (text) => {
  const { core, park, motorbike } = await openTestSite({ profile: { name: text } });
  await editTariff(core, { id: motorbike.id, terms: { ...motorbike, name: text } });
  await voidSession(core, { sessionId: (await park("B1", { note: text })).id, reason: text });

  const {
    sessions: [row],
    summaryRows,
    xml,
  } = await exported.run(core);
  const cells = [
    row.Note,
    row["Void reason"],
    row["Vehicle type"],
    summaryRows[0][0],
    summaryRows.at(-1)[0],
  ];
  expect(cells).toEqual(cells.map(() => text));
  expect(Object.values(xml).join("")).not.toMatch(/<f>|[\u0000-\u0008\u000e-\u001f\ufffe\uffff]/);
});

test("the header is frozen, and the sheet states its own size", async () => {
  const { core } = await busySite(300);
  const { xml } = await exported.run(core);
  expect(xml[SESSIONS_XML]).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
  expect(xml[SESSIONS_XML]).toContain('<dimension ref="A1:N301"/>');
  expect(xml[SESSIONS_XML]).toContain('<autoFilter ref="A1:N301"/>');
});

test("an empty month in Indonesian keeps the sheets' names", async () => {
  const { core } = await openTestSite({ language: "id" });
  const { sheetNames, sessions, figure } = await exported.run(core, filterFor(core, "thisMonth"));
  expect(exported.list()).toEqual(["priwit-2026-03-01_2026-03-31.xlsx"]);
  expect(sheetNames).toEqual(["Sessions", "Summary"]);
  expect(sessions).toEqual([]);
  expect(figure("Pendapatan")).toBe(0);
  expect(clockTime(figure("Sampai"))).toBe("2026-03-31T00:00:00");
});

test("a check-in during the export waits, and is in neither sheet", async () => {
  const { core, park } = await busySite();
  const progress = [];
  let arrival;
  const { sessions, figure } = await exported.run(core, filterFor(core, "thisMonth"), {
    onProgress(fraction) {
      progress.push(fraction);
      arrival ??= park("LATE1");
    },
  });

  expect((await arrival).plate).toBe("LATE1");
  expect([sessions.length, figure("Vehicles in")]).toEqual([2100, 2100]);
  expect(new Set(progress).size).toBeGreaterThan(3);
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBe(1);
});

test("cancelling leaves no file and frees the database", async () => {
  const { core, park } = await busySite();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0 && controller.abort();

  await expect(
    exported.run(core, filterFor(core), { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(exported.list()).toEqual([]);
  expect((await park("NEXT1")).state).toBe("parked");
});

test("a full disk is named, and leaves no file", async () => {
  const { core } = await busySite(10);
  const { create } = exported.files;
  jest.spyOn(exported.files, "create").mockImplementationOnce(async (name) => ({
    ...(await create(name)),
    write: () => Promise.reject(new Error("ENOSPC")),
  }));

  const error = await exported.run(core).catch((failure) => failure);
  expect(describeFailure(error, ENGLISH)).toMatch(/storage is full/);
  expect(exported.list()).toEqual([]);
});

test("one session past Excel's last row is refused before anything is written", async () => {
  const { core, driver } = await openTestSite();
  // The first statement counts the sessions; storing a million would take a minute.
  jest.spyOn(driver, "query").mockResolvedValueOnce([[1_048_576]]);

  const error = await exported.run(core).catch((failure) => failure);
  expect(describeFailure(error, ENGLISH)).toBe(
    "This period has 1.048.576 sessions, and an Excel sheet holds 1.048.575. Choose a shorter period.",
  );
  expect(exported.list()).toEqual([]);
});
