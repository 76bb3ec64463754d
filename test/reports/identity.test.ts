import fc from "fast-check";
import { countParked } from "@/database/queries/onSite";
import {
  countReportSessions,
  listReportSessions,
  walkReportSessions,
} from "@/database/queries/reportsSessions";
import { rangeOfDays } from "@/rules/reportRange";
import { voidSession } from "@/services/exit";
import { readReport } from "@/services/reports/report";
import { openTestSite } from "../support/testSite";
import { sumOf } from "./readWorkbook";

// Each week begins three days before the zone's clocks change.
const WEEKS = [
  ["Asia/Jakarta", 2, 9],
  ["Europe/Berlin", 2, 26],
  ["Europe/Berlin", 9, 22],
  ["America/Havana", 2, 5],
];

// Crowded around midnight and the changing hour, where a range can go wrong.
const moment = fc.record({
  day: fc.nat(6),
  seconds: fc.oneof(fc.constantFrom(-3600, -1, 0, 1, 7200, 10_800), fc.nat(86_399)),
});
const stay = fc.record({
  moments: fc.tuple(moment, moment),
  isCar: fc.boolean(),
  state: fc.constantFrom("paid", "paid", "void", "parked"),
});
const scenario = fc.record({
  stays: fc.array(stay, { minLength: 8, maxLength: 24 }),
  first: fc.nat(5),
  extraDays: fc.nat(2),
  carsOnly: fc.boolean(),
  limit: fc.integer({ min: 1, max: 5 }),
});

async function play(site, stays, dayAt) {
  const sessions = [];
  for (const { moments, isCar, state } of stays) {
    const [entry, end] = moments
      .map(({ day, seconds }) => dayAt(day).getTime() + seconds * 1000)
      .sort();
    site.clock.set(entry);
    const session = await site.park("B1", { tariff: isCar ? site.car : site.motorbike });
    site.clock.set(end);
    if (state === "paid") await site.pay(session);
    if (state === "void") await voidSession(site.core, { sessionId: session.id, reason: "twice" });
    sessions.push(await site.reload(session));
  }
  return sessions;
}

const codeOf = (session) => session.ticketCode;

async function readEveryPage(orm, filter, limit) {
  const listed = [];
  for (let page; page?.length !== 0;) {
    page = await listReportSessions(orm, filter, { after: listed.at(-1), limit });
    listed.push(...page);
  }
  const walked = [];
  await walkReportSessions(
    orm,
    filter,
    limit,
    async (page) => void walked.push(...page.map(codeOf)),
  );
  return { listed, walked, counted: await countReportSessions(orm, filter) };
}

test.each(WEEKS)("reports add up in %s, in month index %i", async (zone, month, firstDate) => {
  setTimeZone(zone);
  const dayAt = (day) => new Date(2026, month, firstDate + day);
  // The expected figures go by calendar dates from Intl, and use none of the app's ranges.
  const calendar = new Intl.DateTimeFormat("sv", { timeZone: zone });
  const dateOf = (time) => calendar.format(new Date(time));

  await fc.assert(
    fc.asyncProperty(scenario, async ({ stays, first, extraDays, carsOnly, limit }) => {
      const site = await openTestSite();
      const { db } = site.core;
      const tariffId = carsOnly ? site.car.id : null;
      const isChosen = (row) => !carsOnly || row.tariffId === tariffId;
      const sessions = (await play(site, stays, dayAt)).filter(isChosen);
      const days = (from, to) => ({ range: rangeOfDays(dayAt(from), dayAt(to)), tariffId });
      const totalsOf = async (filter) => (await db.read((orm) => readReport(orm, filter))).totals;

      const last = first + extraDays;
      const inRange = (time) =>
        time !== null &&
        dateOf(time) >= dateOf(dayAt(first)) &&
        dateOf(time) <= dateOf(dayAt(last));
      const paid = sessions.filter(({ exitAt }) => inRange(exitAt));
      const vehiclesIn = sessions.filter(({ entryAt }) => inRange(entryAt)).length;
      const voided = sessions.filter(({ voidedAt }) => inRange(voidedAt)).length;
      const parkedAtStart = (await totalsOf(days(first - 1, first - 1))).stillParked;
      expect(await totalsOf(days(first, last))).toEqual({
        vehiclesIn,
        vehiclesOut: paid.length,
        voided,
        revenue: sumOf(paid, "fee"),
        stillParked: parkedAtStart + vehiclesIn - paid.length - voided,
      });

      const onSite = sumOf((await db.read(countParked)).filter(isChosen), "parked");
      expect((await totalsOf(days(6, 6))).stillParked).toBe(onSite);

      const expected = sessions
        .filter(({ entryAt, exitAt, voidedAt }) => [entryAt, exitAt, voidedAt].some(inRange))
        .sort((a, b) => (a.entryAt + a.ticketCode < b.entryAt + b.ticketCode ? -1 : 1));
      expect(await db.read((orm) => readEveryPage(orm, days(first, last), limit))).toEqual({
        walked: expected.map(codeOf),
        listed: [...expected].reverse(),
        counted: expected.length,
      });
      await db.close();
    }),
    { numRuns: 20 },
  );
});
