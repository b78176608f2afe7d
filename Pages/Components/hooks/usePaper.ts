import { useColorScheme } from "react-native";

import { PAPERS } from "../../../Theme";
import { usePalette } from "./appContext";

export const usePaper = () => {
  const { base, accent } = usePalette();
  return useColorScheme() === "dark" ? { ...PAPERS.dark, ornament: accent } : { ...PAPERS.light, ornament: base };
};

/*
What scripture sits on, and the colour of its headings and ornaments.
*/
