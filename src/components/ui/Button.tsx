import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Text, TIGHT_TEXT_SCALE, type TextTone } from "./Text";

const look = cva(
  "min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-control px-3",
  {
    variants: {
      variant: {
        main: "min-h-14 rounded-card bg-accent active:opacity-70",
        plain: "border border-edge bg-panel active:bg-raised",
        danger: "bg-danger-wash active:opacity-70",
        pill: "rounded-full border border-edge bg-panel px-4 active:bg-raised",
        link: "active:opacity-50",
      },
    },
  },
);

const LABEL_TONES = {
  main: "on-accent",
  plain: "ink",
  danger: "danger",
  pill: "ink",
  link: "good",
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `main` is the screen's one filled action. */
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  tone?: TextTone;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  accessibleName?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "plain",
  icon,
  tone = LABEL_TONES[variant],
  disabled,
  accessibleName = label,
  className,
}: ButtonProps) {
  const isMain = variant === "main";
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(look({ variant }), disabled && "opacity-50", className)}
    >
      {icon && <Icon as={icon} tone={tone} size={isMain ? 22 : 18} />}
      <Text
        variant={isMain ? "heading" : "label"}
        tone={tone}
        className="shrink text-center"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
