import * as v from "valibot";
import { LIMITS } from "./limits";
import { CURRENCY_CODES, parseAmount } from "./money";
import { compact, plateProblem, type PlateProblem } from "./plate";
import { VEHICLE_ICONS } from "./tariff";

/** Each schema's message is one of these, and is put into words where it is shown. */
export type InputProblem =
  | PlateProblem
  | "required"
  | "tooLong"
  | "amountUnclear"
  | "amountTooLarge"
  | "minutesUnclear"
  | "minutesTooLarge"
  | "atLeastOne"
  | "prefix";

const problem = (name: InputProblem): string => name;

const text = (limit: number) =>
  v.pipe(v.string(), v.trim(), v.maxLength(limit, problem("tooLong")));
const requiredText = (limit: number) => v.pipe(text(limit), v.nonEmpty(problem("required")));

const wholeNumber = (limit: number, unclear: InputProblem, tooLarge: InputProblem) =>
  v.pipe(
    v.number(unclear),
    v.maxValue(limit, tooLarge),
    v.integer(unclear),
    v.minValue(0, unclear),
  );
const amount = wholeNumber(LIMITS.amount, "amountUnclear", "amountTooLarge");
const minutes = wholeNumber(LIMITS.minutes, "minutesUnclear", "minutesTooLarge");
const period = v.pipe(minutes, v.minValue(1, problem("atLeastOne")));
const cap = v.nullable(v.pipe(amount, v.minValue(1, problem("atLeastOne"))));

export const plateSchema = v.pipe(
  v.string(),
  v.check(
    (typed) => plateProblem(typed) === null,
    (issue) => String(plateProblem(issue.input)),
  ),
  v.transform(compact),
);

export const noteSchema = v.pipe(
  text(LIMITS.note),
  v.transform((note) => note || null),
);

export const reasonSchema = requiredText(LIMITS.reason);

export const vehicleSchema = v.object({
  plate: plateSchema,
  tariffId: v.string(),
  note: noteSchema,
});
export type VehicleInput = v.InferInput<typeof vehicleSchema>;

export const siteProfileSchema = v.object({
  name: requiredText(LIMITS.siteName),
  footerText: text(LIMITS.footer),
  currency: v.picklist(CURRENCY_CODES),
  ticketPrefix: v.pipe(
    v.string(),
    v.transform(compact),
    v.regex(/^[A-Z]{2,4}$/, problem("prefix")),
  ),
});

export const tariffTermsSchema = v.object({
  name: requiredText(LIMITS.tariffName),
  icon: v.picklist(VEHICLE_ICONS),
  firstPeriodMinutes: period,
  firstPeriodFee: amount,
  nextPeriodMinutes: period,
  nextPeriodFee: amount,
  graceMinutes: minutes,
  dailyCap: cap,
  flatFee: v.boolean(),
  lostTicketFee: amount,
});

const readNumber = (typed: string): number => parseAmount(typed) ?? NaN;
const typedAs = (schema: v.GenericSchema<number>) =>
  v.pipe(v.string(), v.trim(), v.nonEmpty(problem("required")), v.transform(readNumber), schema);

export const typedAmountSchema = typedAs(amount);

/** The tariff's rules again, over the text of a form. */
export const typedTariffSchema = v.object({
  ...tariffTermsSchema.entries,
  firstPeriodMinutes: typedAs(period),
  firstPeriodFee: typedAmountSchema,
  nextPeriodMinutes: typedAs(period),
  nextPeriodFee: typedAmountSchema,
  graceMinutes: typedAs(minutes),
  dailyCap: v.pipe(
    v.string(),
    v.trim(),
    v.transform((typed) => (typed ? readNumber(typed) : null)),
    cap,
  ),
  lostTicketFee: typedAmountSchema,
});
export type TypedTariff = v.InferInput<typeof typedTariffSchema>;
