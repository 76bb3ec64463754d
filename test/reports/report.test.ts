import { wordingFor } from "@/i18n/wording";
import { presetRange, rangeOfDays, withFirstDay, withLastDay } from "@/rules/reportRange";
import { voidSession } from "@/services/exit";
import { describeRange, readReport } from "@/services/reports/report";
import { summarySlip } from "@/services/reports/summarySlip";
import { openTestSite } from "../support/testSite";
import { filterFor } from "./support";

const words = wordingFor({ language: "en", currency: "IDR" });
const march = (day) => new Date(2026, 2, day, 14, 20);
const report = (core, ...filter) =>
  core.db.read((orm) => readReport(orm, filterFor(core, ...filter)));

describe("a range", () => {
  test.each([
    ["Asia/Jakarta", "today", "2026-03-01T00:00", "2026-02-28T17:00:00Z", "2026-03-01T17:00:00Z"],
    [
      "Asia/Jakarta",
      "yesterday",
      "2026-03-01T23:59",
      "2026-02-27T17:00:00Z",
      "2026-02-28T17:00:00Z",
    ],
    [
      "Asia/Jakarta",
      "thisMonth",
      "2028-02-10T12:00",
      "2028-01-31T17:00:00Z",
      "2028-02-29T17:00:00Z",
    ],
    ["Europe/Berlin", "today", "2026-10-25T12:00", "2026-10-24T22:00:00Z", "2026-10-25T23:00:00Z"],
    // This day has no midnight: its clock starts at 01:00.
    ["America/Havana", "today", "2026-03-08T12:00", "2026-03-08T05:00:00Z", "2026-03-09T04:00:00Z"],
  ])("in %s, %s at %s runs between local midnights", (zone, preset, now, start, end) => {
    setTimeZone(zone);
    expect(presetRange(preset, new Date(now))).toEqual({ start, end });
  });

  test.each([
    [withFirstDay, 3, "03/03/2026 – 12/03/2026"],
    [withFirstDay, 20, "20/03/2026"],
    [withLastDay, 20, "10/03/2026 – 20/03/2026"],
    [withLastDay, 3, "03/03/2026"],
  ])("is never backwards after %p %i", (move, day, described) => {
    const range = rangeOfDays(march(10), march(12));
    expect(describeRange(move(range, march(day)), words)).toBe(described);
  });
});

async function siteAfterMidnight() {
  const site = await openTestSite({ at: "2026-03-11T22:00:00+07:00" });
  const { core, clock, park, pay, car } = site;
  const [early, late, mistake] = [
    await park("B1"),
    await park("B2", { tariff: car }),
    await park("B3"),
  ];
  clock.set("2026-03-11T23:59:59+07:00");
  await pay(early);
  clock.addSeconds(1);
  await pay(late);
  await voidSession(core, { sessionId: mistake.id, reason: "wrong plate" });
  await park("B4");
  return site;
}

test("a stay counts as in on its entry date, and as revenue on its exit date", async () => {
  const { core } = await siteAfterMidnight();
  expect((await report(core, "yesterday")).totals).toEqual({
    vehiclesIn: 3,
    vehiclesOut: 1,
    stillParked: 2,
    voided: 0,
    revenue: 3000,
  });
  expect((await report(core, "today")).totals).toEqual({
    vehiclesIn: 1,
    vehiclesOut: 1,
    stillParked: 1,
    voided: 1,
    revenue: 8000,
  });
});

test("the type filter leaves the other types out", async () => {
  const { core, car } = await siteAfterMidnight();
  expect(await report(core, "thisMonth", car.id)).toMatchObject({
    typeName: "Car",
    totals: { vehiclesIn: 1, vehiclesOut: 1, stillParked: 0, voided: 0, revenue: 8000 },
    byType: [{ name: "Car", revenue: 8000 }],
  });
});

test("the summary slip has the totals and each type's revenue", async () => {
  const { core } = await siteAfterMidnight();
  const slip = summarySlip(await report(core, "thisMonth"), {
    siteName: "Pasar Minggu",
    now: core.now(),
    words,
  });
  expect(
    slip
      .filter(({ kind }) => kind !== "rule")
      .map(({ text, label, value }) => text ?? `${label}: ${value}`),
  ).toEqual([
    "Pasar Minggu",
    "PARKING REPORT",
    "01/03/2026 – 31/03/2026",
    "All types",
    "Vehicles in: 4",
    "Vehicles out: 2",
    "Still parked: 1",
    "Voided: 1",
    "Motorbike: Rp 3.000",
    "Car: Rp 8.000",
    "REVENUE: Rp 11.000",
    "Printed: 12/03/2026 00:00",
  ]);
});
