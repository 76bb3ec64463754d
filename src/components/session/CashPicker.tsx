import { View } from "react-native";
import type { Cash } from "@/hooks/cash";
import { useWording } from "@/hooks/wording";
import { likelyPayments } from "@/rules/money";
import { Choices } from "../ui/Choices";
import { classes } from "../ui/classes";
import { Text } from "../ui/Text";
import { Input } from "../ui/TextField";

export function CashPicker({ cash: { fee, typed, setTyped, received, problem } }: { cash: Cash }) {
  const { t, number, currency } = useWording();
  const banknotes = likelyPayments(fee, currency).map((value) => ({ value, label: number(value) }));
  return (
    <View className="gap-1.5 pt-1">
      <Text variant="caption" tone="quiet" className="px-1">
        {t("session.received")}
      </Text>
      <Choices
        label={t("session.cash")}
        options={[{ value: fee, label: t("session.exact") }, ...banknotes]}
        value={received ?? NaN}
        onChange={(amount) => setTyped(amount === fee ? "" : number(amount))}
      >
        <Input
          aria-label={t("session.received")}
          placeholder={t("session.otherAmount")}
          inputMode="numeric"
          value={typed}
          onChangeText={setTyped}
          className={classes(
            "w-32 grow rounded-control border px-3 focus:border-ink",
            problem ? "border-danger" : "border-edge",
          )}
        />
      </Choices>
    </View>
  );
}
