import { surahName } from "../../../Content/Quran/divisions";
import type { Reference } from "../../../Content/Quran/pages";
import { useWording } from "../hooks/appContext";

export const useAyahName = () => {
  const { t, language } = useWording();
  return ({ surah, ayah }: Reference) => t("quran.reference", { name: surahName(surah, language), ayah });
};

/*
"Al-Baqara 255".
*/
