import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "@/constants/typography";

/** Returns true once the bundled fonts have loaded, or failed and left the system's in place. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.sans]: Inter_400Regular,
    [FONT_FAMILIES.sansSemibold]: Inter_600SemiBold,
    [FONT_FAMILIES.serif]: SourceSerif4_400Regular,
    [FONT_FAMILIES.serifItalic]: SourceSerif4_400Regular_Italic,
    [FONT_FAMILIES.serifSemibold]: SourceSerif4_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
