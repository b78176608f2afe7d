import type { Edition } from "../../../Content/Quran/meanings";
import { useAppSelector } from "../../../Redux/hooks";
import { useWording } from "../hooks/appContext";

export const useEdition = (): Edition => {
  const { language } = useWording();
  return useAppSelector(({ reading }) => reading.edition) ?? (language === "ar" ? "jalalayn" : "itani");
};

/** The user's edition, or Itani's if theirs is not English. */
export const useEnglishEdition = () => {
  const edition = useEdition();
  return edition === "jalalayn" ? "itani" : edition;
};

/*
Which edition the user reads.
*/
