import { useColorScheme } from "react-native";
import { PALETTES } from "./tokens";

/** For what cannot take a class: icons, cursors and the libraries' own views. */
export function usePalette() {
  return PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
}
