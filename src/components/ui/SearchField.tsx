import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";
import { CODE_INPUT, Input, type InputProps } from "./TextField";

const LONGEST_SEARCH = 40;

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useWording();
  return (
    <View className="justify-center">
      <Input
        {...CODE_INPUT}
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        maxLength={LONGEST_SEARCH}
        className="rounded-control border border-edge bg-panel px-11 focus:border-ink"
        {...input}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon as={Search} tone="quiet" />
      </View>
      {input.value !== "" && (
        <View className="absolute right-0">
          <RoundButton
            bare
            icon={X}
            label={t("common.clear")}
            onPress={() => input.onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}
