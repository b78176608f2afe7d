import { shallowEqual } from "react-redux";

import type { Block } from "../../../Blocking/blocks";
import { useAppSelector } from "../../../Redux/hooks";
import { selectProgress } from "../../../Redux/selectors/quran";
import { SECOND } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import Label from "../Ui/Label";

interface ReadingProgressProps {
  block: Block;
}

const minutesAndSeconds = (milliseconds: number) => {
  const seconds = Math.ceil(milliseconds / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};

const ReadingProgress = ({ block }: ReadingProgressProps) => {
  const { t, n } = useWording();
  const { isTimed, target, done } = useAppSelector((state) => selectProgress(state, block), shallowEqual);
  const left = Math.max(0, target - done);
  const remaining = isTimed
    ? t("quran.timeLeft", { time: n(minutesAndSeconds(left)) })
    : t("quran.pagesLeft", { count: left });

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
