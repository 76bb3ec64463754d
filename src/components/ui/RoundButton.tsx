import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import type { ColorToken } from "@/theme/tokens";
import { classes } from "./classes";
import { Icon } from "./Icon";

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: ColorToken;
  /** Without its disc, for use inside a field or a banner. */
  bare?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, tone, bare, disabled }: RoundButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        "h-12 w-12 items-center justify-center rounded-full active:opacity-50",
        !bare && "border border-edge bg-panel",
        disabled && "opacity-50",
      )}
    >
      <Icon as={icon} tone={tone} size={22} />
    </Pressable>
  );
}
