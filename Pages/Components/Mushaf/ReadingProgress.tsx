import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import type { Block } from "../../../Blocking/blocks";
import { useAppSelector } from "../../../Redux/hooks";
import { selectProgress } from "../../../Redux/selectors/quran";
import { SPACE, TARGET } from "../../../Theme";
import { SECOND } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import ProgressBar from "../Ui/ProgressBar";
import TightLabel from "../Ui/TightLabel";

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
  const isCompleted = block.state === "completed";
  const left = Math.max(0, target - done);
  const remaining = isTimed
    ? t("quran.timeLeft", { time: n(minutesAndSeconds(left)) })
    : t("quran.pagesLeft", { count: left });

  return (
    <View style={styles.progress}>
      <TightLabel kind="strong" style={styles.words}>
        {isCompleted ? t("completion.accepted") : remaining}
      </TightLabel>
      <View style={styles.bar}>
        <ProgressBar share={isCompleted || !left ? 1 : done / target} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
  },
  words: { flexShrink: 1 },
  bar: { flex: 1, minWidth: TARGET },
});

export default ReadingProgress;

/*
The time or pages that a Quran block still asks for. Nothing else redraws as its timer runs.
*/
