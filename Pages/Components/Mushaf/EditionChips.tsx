import { EDITIONS } from "../../../Content/Quran/meanings";
import { useAppDispatch } from "../../../Redux/hooks";
import { readerChanged } from "../../../Redux/slices/reading";
import Chips from "../Forms/Chips";
import { useWording } from "../hooks/appContext";
import { useEdition } from "./useEdition";

const EditionChips = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  return (
    <Chips
      label={t("quran.edition")}
      options={EDITIONS.map((value) => ({ value, label: t(`quran.${value}`) }))}
      chosen={useEdition()}
      onPress={(edition) => dispatch(readerChanged({ edition }))}
    />
  );
};

export default EditionChips;

/*
Chooses whose translation or tafsir gives the meaning.
*/
