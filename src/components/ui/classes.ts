import { extendTailwindMerge } from "tailwind-merge";
import { RADII, TYPE_SCALE } from "@/theme/tokens";

/** Joins classes, the later winning. Unregistered, our text sizes would be taken for colours. */
export const classes = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] },
  },
});
