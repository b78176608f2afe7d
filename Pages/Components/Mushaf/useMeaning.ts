import { languageOf, LOAD_EDITION, type Edition } from "../../../Content/Quran/meanings";
import { indexOf, type Reference } from "../../../Content/Quran/pages";
import { useAppSelector } from "../../../Redux/hooks";
import { useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";

export const useEdition = (): Edition => {
  const { language } = useWording();
  return useAppSelector(({ reading }) => reading.edition) ?? (language === "ar" ? "jalalayn" : "itani");
};

/** The user's edition, or Itani's if theirs is not English. */
export const useEnglishEdition = (): Edition => {
  const edition = useEdition();
  return languageOf(edition) === "en" ? edition : "itani";
};

/** `text` is undefined until the edition has loaded. */
export const useMeaning = (ayat: Reference[], edition: Edition) => {
  const { value, ...rest } = useLoaded(LOAD_EDITION[edition]);
  return { text: value && ayat.map((ayah) => value(indexOf(ayah))).join(" "), ...rest };
};

/*
Which edition the user reads, and what it says of a passage.
*/
