// The one source of the look: Tailwind's classes, icons and the splash screen all read it.

const light = {
  canvas: "#ffffff",
  panel: "#f3f4f7",
  raised: "#e4e6ec",
  edge: "#d9dce3",
  ink: "#0d0f12",
  quiet: "#4d535e",
  accent: "#14c38a",
  "on-accent": "#04150e",
  good: "#046a48",
  "good-wash": "#d9f3e8",
  caution: "#7d4200",
  "caution-wash": "#ffefd2",
  danger: "#b3191f",
  "danger-wash": "#fde7e7",
  scrim: "#00000099",
  // Fixed in both themes: a QR needs dark on light, and the camera's frame is always dark.
  paper: "#ffffff",
  night: "#0d0f12",
};

export type ColorToken = keyof typeof light;

const dark: Record<ColorToken, string> = {
  ...light,
  canvas: "#000000",
  panel: "#131519",
  raised: "#24272e",
  edge: "#2e323a",
  ink: "#f5f6f8",
  quiet: "#a6acb8",
  good: "#3ddba6",
  "good-wash": "#082b20",
  caution: "#ffc15e",
  "caution-wash": "#2f2008",
  danger: "#ff8a80",
  "danger-wash": "#371214",
  scrim: "#000000b8",
};

export const PALETTES = { light, dark };

export const RADII = { pill: 8, control: 12, card: 16, hero: 20, sheet: 28 };

/** Size and line height. */
export const TYPE_SCALE = {
  display: [44, 54],
  headline: [28, 34],
  title: [22, 28],
  heading: [18, 24],
  body: [16, 22],
  detail: [14, 19],
  caption: [11, 15],
} as const;

export const FONTS = {
  regular: "DMSans_400Regular",
  strong: "DMSans_700Bold",
  code: "DMMono_500Medium",
} as const;

export const CONTENT_WIDTH = 640;
