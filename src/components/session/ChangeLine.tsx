import { View } from "react-native";
import type { Cash } from "@/hooks/cash";
import { useWording } from "@/hooks/wording";
import { FieldError } from "../ui/FieldError";
import { FitText } from "../ui/FitText";
import { Text } from "../ui/Text";

/** The change to give or the amount still short. Exact cash needs neither. */
export function ChangeLine({ cash: { fee, received, problem = "" } }: { cash: Cash }) {
  const { t, money, inputProblem } = useWording();
  if (received === null) return <FieldError message={inputProblem(problem)} />;
  if (received === fee) return null;

  const isShort = received < fee;
  const label = t(isShort ? "session.short" : "session.change");
  return (
    <View
      role="status"
      aria-label={label}
      aria-live="polite"
      className="flex-row items-center gap-3 px-1"
    >
      <Text tone="quiet">{label}</Text>
      <View className="flex-1">
        <FitText size="headline" tone={isShort ? "danger" : "good"} className="text-right">
          {money(Math.abs(received - fee))}
        </FitText>
      </View>
    </View>
  );
}
