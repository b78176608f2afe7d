import { useAppSelector } from "../../Redux/hooks";
import { selectPhrasesById } from "../../Redux/selectors/dhikr";
import { useWording } from "../Components/hooks/appContext";

export const usePhraseName = () => {
  const { t, language } = useWording();
  const phrases = useAppSelector(selectPhrasesById);
  return (id: string): string => phrases.get(id)?.[language === "ar" ? "textAr" : "textEn"] ?? t("dhikr.unnamed");
};

/*
Names a phrase in the app's language. Counts outlive their phrase's name only if the stored phrases were damaged.
*/
