import { AmiriQuran_400Regular } from "@expo-google-fonts/amiri-quran/400Regular";
import { Amiri_700Bold } from "@expo-google-fonts/amiri/700Bold";
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const FONTS = {
  title: "Amiri-Bold",
  scripture: "AmiriQuran",
  body: "PlexArabic",
  strong: "PlexArabic-SemiBold",
};

export const FONT_FILES = {
  [FONTS.title]: Amiri_700Bold,
  [FONTS.scripture]: AmiriQuran_400Regular,
  [FONTS.body]: IBMPlexSansArabic_400Regular,
  [FONTS.strong]: IBMPlexSansArabic_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/*
The bundled typefaces, one weight each, by the job they do.
*/
