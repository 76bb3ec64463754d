import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AnyFinger } from "./AnyFinger";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Text, TIGHT_TEXT_SCALE } from "./Text";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** For screen readers, where the icon carries part of the meaning. */
  accessibleName?: string;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers, and shows above it when `captioned`. */
  label: string;
  captioned?: boolean;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Equal chips, this many to a row. Without it each takes the room its label needs. */
  columns?: number;
  /** A small label under its icon, for many chips in little room. */
  dense?: boolean;
  /** For a row that scrolls sideways. */
  oneRow?: boolean;
  /** For chips beside the keypad: see `AnyFinger`. */
  anyFinger?: boolean;
  disabled?: boolean;
  /** Flows on after the last chip. */
  children?: ReactNode;
}

/** Chips of which one is chosen. */
export function Choices<Value>({
  label,
  captioned,
  options,
  value,
  onChange,
  columns,
  dense,
  oneRow,
  anyFinger,
  disabled,
  children,
}: ChoicesProps<Value>) {
  const width = columns ? { flexBasis: `${100 / (columns + 1)}%` as const } : undefined;
  return (
    <View className="gap-2">
      {captioned && <Text variant="label">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        className={classes("flex-row gap-1.5", !oneRow && "flex-wrap")}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const tone = chosen ? "canvas" : "ink";
          const key = String(option.value);
          const choose = () => onChange(option.value);
          const chip = (
            <Pressable
              key={key}
              role="radio"
              aria-checked={chosen}
              aria-label={option.accessibleName ?? option.label}
              disabled={disabled}
              onPress={choose}
              style={width}
              className={classes(
                "min-h-12 min-w-12 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-control border active:opacity-70",
                columns ? "px-1" : "px-2.5",
                dense && "flex-col gap-0",
                chosen ? "border-ink bg-ink" : "border-edge bg-panel",
                disabled && !chosen && "opacity-50",
              )}
            >
              {option.icon && <Icon as={option.icon} tone={tone} />}
              {option.label !== "" && (
                <Text
                  variant="label"
                  tone={tone}
                  className={classes("max-w-full shrink text-center", dense && "text-caption")}
                  maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                >
                  {option.label}
                </Text>
              )}
            </Pressable>
          );
          return anyFinger ? (
            <AnyFinger key={key} onTap={choose}>
              {chip}
            </AnyFinger>
          ) : (
            chip
          );
        })}
        {children}
      </View>
    </View>
  );
}
