import { shallowEqual } from "react-redux";

import type { Block } from "../../../Blocking/blocks";
import { worshipTitle } from "../../../Blocking/titles";
import { useAppSelector } from "../../../Redux/hooks";
import { selectProgress } from "../../../Redux/selectors/quran";
import { SECOND } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import Label from "../Ui/Label";

interface ReadingProgressProps {
  block: Block;
  /** The rule's surah that is open, if one is. A count of any other reading is given with its name. */
  shownSurah: number | null;
}

const minutesAndSeconds = (milliseconds: number) => {
  const seconds = Math.ceil(milliseconds / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};

const ReadingProgress = ({ block, shownSurah }: ReadingProgressProps) => {
  const wording = useWording();
  const { t, n } = wording;
  const { isTimed, target, done } = useAppSelector((state) => selectProgress(state, block), shallowEqual);
  const left = Math.max(0, target - done);
  const pages =
    block.type === "quran" && (block.surah ?? null) === shownSurah
      ? t("quran.pagesLeft", { count: left })
      : t("quran.leftOf", { name: worshipTitle(block, wording), pages: t("summary.pageGoal", { count: left }) });
  const remaining = isTimed ? t("quran.timeLeft", { time: n(minutesAndSeconds(left)) }) : pages;

  return (
    <Label kind="caption" tone="accent" maxFontSizeMultiplier={1.3}>
      {block.state === "completed" ? t("completion.accepted") : remaining}
    </Label>
  );
};

export default ReadingProgress;

/*
The time or pages that a Quran block still asks for. Nothing else redraws as its timer runs.
*/
