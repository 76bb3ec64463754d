import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { TYPE_SCALE } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { classes } from "./classes";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input, in the theme's colours. */
export function Input({ className, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.quiet}
      cursorColor={palette.good}
      // The size alone: a line height would clip the text of a larger field on Android.
      style={{ fontSize: TYPE_SCALE.body[0] }}
      className={classes("min-h-12 min-w-0 font-regular text-ink outline-none", className)}
      {...props}
    />
  );
}

/** For plates and codes, which autocorrect would only damage. */
export const CODE_INPUT = {
  autoCapitalize: "characters",
  autoCorrect: false,
  autoComplete: "off",
  spellCheck: false,
} as const;

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A unit shown inside the field, such as "Rp" or "min". */
  unit?: string;
}

export function TextField({ label, hint, error, unit, className, ...input }: TextFieldProps) {
  return (
    <View className={classes("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      <View className="justify-center">
        <Input
          aria-label={label}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={classes(
            "rounded-control border bg-panel px-3 py-3 focus:border-ink",
            error ? "border-danger" : "border-edge",
            input.multiline && "min-h-20",
            unit && "pr-12",
          )}
          {...input}
        />
        {unit !== undefined && (
          <Text
            variant="detail"
            tone="quiet"
            allowFontScaling={false}
            className="pointer-events-none absolute right-3"
          >
            {unit}
          </Text>
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
