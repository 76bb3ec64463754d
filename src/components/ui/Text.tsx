import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";
import { classes } from "./classes";

const look = cva("", {
  variants: {
    variant: {
      headline: "font-strong text-headline",
      title: "font-strong text-title",
      heading: "font-strong text-heading",
      strong: "font-strong text-body",
      body: "font-regular text-body",
      label: "font-strong text-detail",
      detail: "font-regular text-detail",
      caption: "font-strong text-caption uppercase tracking-[0.6px]",
      code: "font-code text-heading",
    },
    tone: {
      ink: "text-ink",
      quiet: "text-quiet",
      canvas: "text-canvas",
      paper: "text-paper",
      good: "text-good",
      caution: "text-caution",
      danger: "text-danger",
      "on-accent": "text-on-accent",
    },
  },
  defaultVariants: { variant: "body", tone: "ink" },
});

export type TextTone = NonNullable<VariantProps<typeof look>["tone"]>;

/** How far the system's text size may enlarge text that sits in a row of fixed width. */
export const TIGHT_TEXT_SCALE = 1.2;

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof look>) {
  return <NativeText className={classes(look({ variant, tone }), className)} {...props} />;
}
