import { parse, safeParse } from "valibot";
import { siteProfileSchema, typedTariffSchema } from "@/rules/inputs";
import { PROFILE } from "../support/testSite";

const TYPED = {
  name: " Truk ",
  icon: "truck",
  flatFee: false,
  firstPeriodMinutes: "1.440",
  firstPeriodFee: "Rp 20.000,-",
  nextPeriodMinutes: "60",
  nextPeriodFee: "0",
  graceMinutes: "0",
  dailyCap: " ",
  lostTicketFee: "999999999",
};
const problems = (schema, input) => safeParse(schema, input).issues?.map(({ message }) => message);

test("a tariff is read as people type it", () => {
  expect(parse(typedTariffSchema, TYPED)).toMatchObject({
    name: "Truk",
    firstPeriodMinutes: 1440,
    firstPeriodFee: 20_000,
    nextPeriodFee: 0,
    dailyCap: null,
    lostTicketFee: 999_999_999,
  });
});

test.each([
  [{ name: " " }, "required"],
  [{ name: "x".repeat(25) }, "tooLong"],
  [{ firstPeriodFee: "" }, "required"],
  [{ firstPeriodFee: "2,5" }, "amountUnclear"],
  [{ nextPeriodFee: "-1" }, "amountUnclear"],
  [{ lostTicketFee: "1000000000" }, "amountTooLarge"],
  [{ nextPeriodMinutes: "0" }, "atLeastOne"],
  [{ graceMinutes: "1,5" }, "minutesUnclear"],
  [{ graceMinutes: "525601" }, "minutesTooLarge"],
  [{ dailyCap: "0" }, "atLeastOne"],
  [{ dailyCap: "none" }, "amountUnclear"],
])("a tariff with %j is refused as %s", (change, problem) => {
  expect(problems(typedTariffSchema, { ...TYPED, ...change })).toEqual([problem]);
});

test.each([
  [{ name: "" }, "required"],
  [{ name: "x".repeat(61) }, "tooLong"],
  [{ footerText: "x".repeat(201) }, "tooLong"],
  [{ ticketPrefix: "P" }, "prefix"],
  [{ ticketPrefix: "P1" }, "prefix"],
  [{ ticketPrefix: "PASAR" }, "prefix"],
])("a site with %j is refused as %s", (change, problem) => {
  expect(problems(siteProfileSchema, { ...PROFILE, ...change })).toEqual([problem]);
});
