import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { CONTENT_WIDTH, FONTS, PALETTES, RADII, TYPE_SCALE } from "./src/theme/tokens";

const mapTokens = <From, To>(
  tokens: Record<string, From>,
  map: (value: From, name: string) => To,
) => Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, map(value, name)]));

const variables = (palette: Record<string, string>) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

export default {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/components/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require("nativewind/preset")],
  // Colours follow the phone through the media query below. On "media", NativeWind throws in dev.
  darkMode: "class",
  // The look uses none of these, and each would put its variables on every element in a browser.
  corePlugins: {
    backdropFilter: false,
    boxShadow: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapTokens(PALETTES.light, (_, name) => `var(--${name})`),
    },
    fontFamily: FONTS,
    fontSize: mapTokens(TYPE_SCALE, ([size, line]): [string, string] => [`${size}px`, `${line}px`]),
    borderRadius: { full: "9999px", ...mapTokens(RADII, (radius) => `${radius}px`) },
    extend: { maxWidth: { content: `${CONTENT_WIDTH}px` } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
