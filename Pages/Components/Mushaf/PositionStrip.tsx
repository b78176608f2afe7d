import { surahName } from "../../../Content/Quran/divisions";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectIsKhatmaComplete, selectKhatmaPage } from "../../../Redux/selectors/khatma";
import { selectUnreadOfSurah } from "../../../Redux/selectors/quran";
import { selectPortion } from "../../../Redux/selectors/quranPortion";
import { startNewKhatma } from "../../../Redux/thunks/khatma";
import { movePosition } from "../../../Redux/thunks/quran";
import { useWording } from "../hooks/appContext";
import Label from "../Ui/Label";
import Strip from "./Strip";
import type { Leafing } from "./useLeafing";

interface PositionStripProps extends Leafing {
  /** A block's progress is showing, so this leaves out its own count. */
  isBrief: boolean;
}

const PositionStrip = ({ surah, at, isAtKhatma, open, isBrief }: PositionStripProps) => {
  const dispatch = useAppDispatch();
  const { t, language } = useWording();
  const isComplete = useAppSelector(selectIsKhatmaComplete);
  const page = useAppSelector(selectKhatmaPage);
  const { isSet, left } = useAppSelector(selectPortion);
  const count = useAppSelector((state) => surah && selectUnreadOfSurah(state, surah).length);
  // Whoever reads no Arabic must not be held at a page without knowing the way to its meaning.
  const brief = language !== "ar" && (
    <Label kind="caption" tone="soft" centered maxFontSizeMultiplier={1.3}>
      {t("quran.pressHint")}
    </Label>
  );

  if (surah) {
    const name = surahName(surah, language);
    return isBrief ? brief : <Strip text={count ? t("quran.pagesLeft", { count }) : t("quran.surahRead", { name })} />;
  }
  if (isComplete) {
    return (
      <Strip
        text={t("khatma.complete")}
        action={{ label: t("khatma.startNew"), onPress: () => dispatch(startNewKhatma()) }}
      />
    );
  }
  if (!isAtKhatma) {
    const onPress = () => {
      dispatch(movePosition("khatma", at));
      open({});
    };
    return <Strip text={t("quran.khatmaIsAt", { page })} action={{ label: t("quran.continueHere"), onPress }} />;
  }
  const portion = left.length ? t("khatma.leftToday", { count: left.length }) : t("khatma.todayDone");
  return isBrief ? brief : <Strip text={isSet ? portion : t("quran.pressHint")} />;
};

export default PositionStrip;

/*
Where this reading stands: in today's portion, in a rule's surah, or away from the khatma.
*/
