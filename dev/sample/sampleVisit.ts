import { quoteFee } from "@/rules/fee";
import { likelyPayments } from "@/rules/money";
import { UNPAID, type Session } from "@/rules/session";
import type { Site } from "@/rules/site";
import type { Tariff } from "@/rules/tariff";
import { toStamp } from "@/rules/time";
import { seededRandom, type Random } from "./seededRandom";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const REGULARS = 400;
const AREAS = ["B", "B", "B", "B", "B", "B", "F", "F", "A", "D", "T", "AB"];
const LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";

const NOTES = {
  id: ["Merah", "Hitam, 2 helm", "1 helm", "Putih", "Spion kiri retak", "Titip belanjaan"],
  en: ["Red", "Black, 2 helmets", "1 helmet", "White", "Cracked left mirror", "Shopping on hook"],
};
const VOID_REASONS = {
  id: ["Salah plat", "Tidak jadi parkir", "Karcis ganda"],
  en: ["Wrong plate", "Did not park", "Entered twice"],
};

function anyPlate(random: Random): string {
  const suffix = Array.from({ length: 2 + random.below(2) }, () => random.pick(LETTERS));
  return `${random.pick(AREAS)}${1000 + random.below(9000)}${suffix.join("")}`;
}

/** A stallholder's plate, which comes back on most days. */
export const regularPlate = (regular: number): string => anyPlate(seededRandom(regular));

export const samplePlate = (random: Random): string =>
  random.chance(0.25) ? regularPlate(random.below(REGULARS)) : anyPlate(random);

export const sampleNote = (random: Random, site: Site): string | null =>
  random.chance(0.12) ? random.pick(NOTES[site.language]) : null;

/** The first type, usually motorbikes, gets most of the traffic. */
export const sampleTariff = (random: Random, tariffs: Tariff[]): Tariff =>
  random.pick(random.chance(0.6) ? tariffs.slice(0, 1) : tariffs);

type Outcome = Pick<Session, keyof typeof UNPAID | "voidReason" | "voidedAt">;

export const STILL_PARKED: Outcome = { ...UNPAID, voidReason: null, voidedAt: null };

/** How a stay ended, no later than `now`. */
export function sampleEnding(
  random: Random,
  { site, tariff, entry, now }: { site: Site; tariff: Tariff; entry: Date; now: Date },
): Outcome {
  const longest = now.getTime() - entry.getTime();
  const after = (stay: number) =>
    new Date(entry.getTime() + (stay <= longest ? stay : random.below(longest)));

  if (random.chance(0.012)) {
    return {
      ...UNPAID,
      state: "void",
      voidReason: random.pick(VOID_REASONS[site.language]),
      voidedAt: toStamp(after(random.wait(random.chance(0.1) ? 12 * HOUR : 3 * MINUTE))),
    };
  }
  const overnight = random.chance(0.02);
  const exit = after(overnight ? 10 * HOUR + random.wait(10 * HOUR) : random.wait(80 * MINUTE));
  const lostTicket = random.chance(0.005);
  const fee = quoteFee(tariff, entry, exit, lostTicket).total;
  return {
    state: "paid",
    exitAt: toStamp(exit),
    fee,
    lostTicket,
    amountReceived: random.chance(0.6)
      ? fee
      : random.pick([fee, ...likelyPayments(fee, site.currency)]),
    receiptPrinted: random.chance(0.9),
    voidReason: null,
    voidedAt: null,
  };
}
