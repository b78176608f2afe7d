import { StyleSheet, View } from "react-native";

import { daysToRead, pagesADay } from "../../Blocking/khatmaPace";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectFinishEstimate, selectPagesLeft } from "../../Redux/selectors/quran";
import { SPACE, TARGET } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import Hint from "../Components/Hint";
import { useToday, useWording } from "../Components/hooks";
import Icon from "../Components/Icon";
import ProgressBar from "../Components/ProgressBar";
import Tap from "../Components/Tap";

interface KhatmaProgressProps {
  onChooseDate: () => void;
}

const KhatmaProgress = ({ onChooseDate }: KhatmaProgressProps) => {
  const { t, date, joined } = useWording();
  const today = useToday();
  const left = useAppSelector(selectPagesLeft);
  const estimate = useAppSelector(selectFinishEstimate);
  const finishBy = useAppSelector(({ khatma }) => khatma.finishBy);
  const read = PAGE_COUNT - left;

  const named = (day: Day) => date(day, day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full");
  const goal = () => {
    if (!finishBy) return t("khatma.setFinishDate");
    if (finishBy < today) return t("khatma.newFinishDate");
    const daily = t("khatma.daily", { count: pagesADay(left, daysToRead(today, finishBy)) });
    return t("khatma.goal", { daily, date: named(finishBy) });
  };

  return (
    <View style={styles.progress}>
      <Hint centered maxFontSizeMultiplier={1.3}>
        {joined(
          t("khatma.progress", { read, total: PAGE_COUNT }),
          estimate && t("khatma.estimate", { date: named(estimate) }),
          !left && t("khatma.complete"),
        )}
      </Hint>
      <View style={styles.line}>
        <View style={styles.bar}>
          <ProgressBar share={read / PAGE_COUNT} />
        </View>
        {left > 0 && (
          <Tap onPress={onChooseDate} style={styles.goal}>
            <Icon name="flag-outline" size={18} />
            <Hint tone="text" maxFontSizeMultiplier={1.3} style={styles.words}>
              {goal()}
            </Hint>
          </Tap>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // It stands where a subtitle would.
  progress: { marginVertical: -SPACE.s },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m, minHeight: TARGET },
  bar: { flex: 1, minWidth: "25%" },
  goal: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  words: { flexShrink: 1 },
});

export default KhatmaProgress;

/*
Pages read, the finish estimate, and the finish date that the user chose.
*/
