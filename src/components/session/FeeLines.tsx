import { useWording } from "@/hooks/wording";
import { describeFeeLine } from "@/i18n/feeText";
import type { FeeQuote } from "@/rules/fee";
import { AmountLine } from "../ui/AmountLine";

export function FeeLines({ quote }: { quote: FeeQuote }) {
  const words = useWording();
  return quote.breakdown.map((line) => (
    <AmountLine
      key={line.kind}
      label={describeFeeLine(line, words)}
      amount={words.money(line.amount)}
    />
  ));
}
