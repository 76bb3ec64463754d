import { getLocales } from "expo-localization";
import type { Language } from "@/rules/site";

// The tag, because most Android versions give Indonesian's language code as "in".
export const phoneLanguage = (): Language =>
  /^id\b/.test(getLocales()[0].languageTag) ? "id" : "en";
