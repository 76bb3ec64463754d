import * as fc from "fast-check";
import { quoteFee, quoteHolds } from "@/rules/fee";
import { defaultTariffs } from "@/rules/tariff";

const [motorbike, car] = defaultTariffs({ motorbike: "Motorbike", car: "Car" });
const noExtras = { ...motorbike, graceMinutes: 0, lostTicketFee: 0 };
const TARIFFS = {
  motorbike,
  car,
  capped: { ...motorbike, dailyCap: 10_000 },
  flat: { ...noExtras, flatFee: true, firstPeriodFee: 3000, dailyCap: 1 },
  twoHoursFirst: { ...noExtras, firstPeriodMinutes: 120, nextPeriodFee: 1500 },
  twelveHoursFirst: { ...noExtras, firstPeriodMinutes: 720 },
};

const ENTRY = new Date("2026-03-12T07:20:00Z");
const after = (seconds) => new Date(ENTRY.getTime() + seconds * 1000);
const quote = (tariff, seconds, lost = false) => quoteFee(tariff, ENTRY, after(seconds), lost);

test.each([
  ["motorbike", 0, false, 0],
  ["motorbike", 240, false, 0],
  ["motorbike", 300, false, 0],
  ["motorbike", 301, false, 2000],
  ["motorbike", 3600, false, 2000],
  ["motorbike", 3600.9, false, 2000],
  ["motorbike", 3601, false, 3000],
  ["motorbike", 9000, false, 4000],
  ["motorbike", 180, true, 10_000],
  ["motorbike", 9000, true, 14_000],
  ["car", 9000, true, 36_000],
  ["capped", 82_800, false, 10_000],
  ["capped", 86_400, false, 10_000],
  ["capped", 86_460, false, 20_000],
  ["capped", 108_000, true, 30_000],
  ["flat", 1, false, 3000],
  ["flat", 259_200, false, 3000],
  ["twoHoursFirst", 14_400, false, 5000],
  ["twelveHoursFirst", 50_400, false, 4000],
])("%s for %d s, lost ticket %s, costs %d", (name, seconds, lost, fee) => {
  expect(quote(TARIFFS[name], seconds, lost).total).toBe(fee);
});

test("the breakdown shows the cap as a reduction, with the penalty outside it", () => {
  const lines = quote(TARIFFS.capped, 108_000, true).breakdown.map(({ kind, amount }) => [
    kind,
    amount,
  ]);
  expect(lines).toEqual([
    ["first", 2000],
    ["next", 29_000],
    ["cap", -11_000],
    ["lostTicket", 10_000],
  ]);
});

test.each([
  [-1, false],
  [0, true],
  [119, true],
  [120, false],
])("a quote that is %d s old holds: %s", (age, holds) => {
  expect(quoteHolds(ENTRY, after(age))).toBe(holds);
});

describe("for any tariff", () => {
  const amount = fc.nat(999_999_999);
  const period = fc.integer({ min: 1, max: 2000 });
  const tariffs = fc.record({
    firstPeriodMinutes: period,
    firstPeriodFee: amount,
    nextPeriodMinutes: period,
    nextPeriodFee: amount,
    graceMinutes: fc.nat(120),
    dailyCap: fc.option(fc.integer({ min: 1, max: 999_999_999 })),
    flatFee: fc.boolean(),
    lostTicketFee: amount,
  });
  const stays = fc.nat(5 * 86_400);
  const always = (check) => fc.assert(fc.property(tariffs, stays, stays, check), { numRuns: 500 });

  test("the lines add up to a whole total", () =>
    always((tariff, seconds) => {
      const { total, breakdown } = quote(tariff, seconds, seconds % 2 === 0);
      expect(breakdown.reduce((sum, line) => sum + line.amount, 0)).toBe(total);
      expect(Number.isSafeInteger(total) && total >= 0).toBe(true);
    }));

  test("a longer stay never costs less", () =>
    always((tariff, seconds, more) => {
      expect(quote(tariff, seconds + more).total).toBeGreaterThanOrEqual(
        quote(tariff, seconds).total,
      );
    }));

  test("a lost ticket adds its penalty once", () =>
    always((tariff, seconds) => {
      expect(quote(tariff, seconds, true).total - quote(tariff, seconds).total).toBe(
        tariff.lostTicketFee,
      );
    }));

  test("the fee equals a meter that is fed period by period", () =>
    always((rates, seconds) => {
      let [paidUntil, metered] = [rates.firstPeriodMinutes * 60, rates.firstPeriodFee];
      for (; paidUntil < seconds; paidUntil += rates.nextPeriodMinutes * 60)
        metered += rates.nextPeriodFee;
      const capped = Math.min(metered, (rates.dailyCap ?? Infinity) * Math.ceil(seconds / 86_400));
      expect(quote({ ...rates, flatFee: false }, seconds).total).toBe(
        seconds <= rates.graceMinutes * 60 ? 0 : capped,
      );
    }));
});
