import { isSameDay } from "date-fns/isSameDay";
import { lightFormat } from "date-fns/lightFormat";
import { MINUTES_PER_DAY } from "@/rules/fee";
import type { InputProblem } from "@/rules/inputs";
import { formatMoney, formatNumber, type Currency } from "@/rules/money";
import type { Language } from "@/rules/site";
import { input } from "./messages/input";
import { translator } from "./translate";

/** A date, or a time as it is stored. */
type Moment = Date | string;

const formatter = (pattern: string) => (moment: Moment) => lightFormat(new Date(moment), pattern);
const time = formatter("HH:mm");
const date = formatter("dd/MM/yyyy");
const dateTime = formatter("dd/MM/yyyy HH:mm");

const isInputProblem = (message: string): message is InputProblem => message in input;

/** How screens and slips write text, money and times. */
export function wordingFor({ language, currency }: { language: Language; currency: Currency }) {
  const t = translator(language);
  return {
    language,
    currency,
    t,
    time,
    date,
    dateTime,
    /** The time alone on the same day as `beside`, and with its date otherwise. */
    timeBeside: (moment: Moment, beside: Moment) =>
      isSameDay(new Date(moment), new Date(beside)) ? time(moment) : dateTime(moment),
    money: (amount: number) => formatMoney(amount, currency),
    /** For an amount inside a sentence, where a line must not end after "Rp". */
    price: (amount: number) => formatMoney(amount, currency).replace(" ", "\u00a0"),
    number: (value: number) => formatNumber(value, currency),
    duration(minutes: number): string {
      const parts = [
        ["common.days", Math.floor(minutes / MINUTES_PER_DAY)],
        ["common.hours", Math.floor((minutes % MINUTES_PER_DAY) / 60)],
        ["common.minutes", minutes % 60],
      ] as const;
      const written = parts
        .filter(([, value]) => value > 0)
        .map(([unit, value]) => t(unit, { value }));
      return written.join(" ") || t("common.minutes", { value: 0 });
    },
    /** The message of a schema in rules/inputs. */
    inputProblem: (message: string) =>
      t(isInputProblem(message) ? `input.${message}` : "common.unexpected"),
  };
}

export type Wording = ReturnType<typeof wordingFor>;

/** An error whose message needs values, put into the attendant's language where it is shown. */
export class WordedError extends Error {
  constructor(readonly describe: (words: Wording) => string) {
    super(describe(wordingFor({ language: "en", currency: "IDR" })));
  }
}
