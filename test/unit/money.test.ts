import * as fc from "fast-check";
import { CURRENCY_CODES, formatMoney, likelyPayments, parseAmount } from "@/rules/money";

test.each([
  "5000",
  "5.000",
  "5,000",
  "Rp 5.000",
  "5.000,-",
  "5.000,00",
  "5,000.00",
  "5000,00",
  " rp.5000 ",
  "Rp\u00a05 000",
  "IDR 5,000",
  "05000",
])("%j is 5000", (typed) => {
  expect(parseAmount(typed)).toBe(5000);
});

test.each([
  "2,5",
  "2.50",
  "-5000",
  "Rp -5.000",
  "5.00",
  "50.0",
  "5.000.00",
  "5.000,50",
  "0.500",
  "50.00.0",
  "5.000,000",
  "5e3",
  "5rb",
  "Rp",
  "",
])("%j is not guessed at", (typed) => {
  expect(parseAmount(typed)).toBeNull();
});

test("amounts are written in plain ASCII, grouped the currency's way", () => {
  expect([
    formatMoney(4000, "IDR"),
    formatMoney(-11_000, "IDR"),
    formatMoney(0, "MYR"),
    formatMoney(1_234_567, "USD"),
  ]).toEqual(["Rp 4.000", "-Rp 11.000", "RM 0", "USD 1,234,567"]);
});

test("every amount that is written reads back the same", () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.constantFrom(...CURRENCY_CODES), (amount, currency) => {
      expect(parseAmount(formatMoney(amount, currency))).toBe(amount);
    }),
  );
});

test.each([
  [4000, "IDR", [5000, 10_000, 20_000, 50_000, 100_000]],
  [14_000, "IDR", [15_000, 20_000, 50_000, 100_000]],
  [120_000, "IDR", [150_000, 200_000]],
  [0, "IDR", []],
  [7, "MYR", [10, 20, 50, 100]],
])("a fee of %d %s is likely paid with %j", (fee, currency, payments) => {
  expect(likelyPayments(fee, currency)).toEqual(payments);
});
