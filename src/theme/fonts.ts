import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { FONTS } from "./tokens";

export const FONT_FILES = {
  [FONTS.regular]: DMSans_400Regular,
  [FONTS.strong]: DMSans_700Bold,
  [FONTS.code]: DMMono_500Medium,
};
