import { MINUTES_PER_DAY, type FeeLine } from "@/rules/fee";
import type { Rates } from "@/rules/tariff";
import type { Wording } from "./wording";

export function describeFeeLine(line: FeeLine, { t, duration, price }: Wording): string {
  switch (line.kind) {
    case "grace":
    case "first":
      return t(`fee.${line.kind}`, { span: duration(line.minutes) });
    case "next":
      return t("fee.next", {
        periods: line.periods,
        span: duration(line.minutes),
        price: price(line.periodFee),
      });
    case "cap":
      return t("fee.cap", { days: line.days, price: price(line.dailyCap) });
    case "flat":
    case "lostTicket":
      return t(`fee.${line.kind}`);
  }
}

function perPeriod(minutes: number, { t, duration }: Wording): string {
  if (minutes === 60) return t("fee.hour");
  return minutes === MINUTES_PER_DAY ? t("fee.day") : duration(minutes);
}

/** A tariff in one line, such as "1 jam Rp 2.000, +Rp 1.000/jam". */
export function describeRates(rates: Rates, words: Wording): string {
  const { t, duration, price } = words;
  if (rates.flatFee) return t("fee.rateFlat", { price: price(rates.firstPeriodFee) });
  const parts = [
    t("fee.rateFirst", {
      span: duration(rates.firstPeriodMinutes),
      price: price(rates.firstPeriodFee),
    }),
    t("fee.rateNext", {
      span: perPeriod(rates.nextPeriodMinutes, words),
      price: price(rates.nextPeriodFee),
    }),
  ];
  if (rates.dailyCap !== null) parts.push(t("fee.rateCap", { price: price(rates.dailyCap) }));
  return parts.join(", ");
}
