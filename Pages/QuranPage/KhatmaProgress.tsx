import { StyleSheet, View } from "react-native";

import { daysToRead, pagesADay } from "../../Blocking/khatmaPace";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectFinishEstimate, selectPagesLeft } from "../../Redux/selectors/quran";
import { SPACE, TARGET } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import { useToday, useWording } from "../Components/hooks";
import Icon from "../Components/Icon";
import TightLabel from "../Components/Mushaf/TightLabel";
import ProgressBar from "../Components/ProgressBar";
import Tap from "../Components/Tap";

interface KhatmaProgressProps {
  onChooseDate: () => void;
}

const KhatmaProgress = ({ onChooseDate }: KhatmaProgressProps) => {
  const { t, date } = useWording();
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
      <View style={styles.line}>
        <TightLabel>{t("khatma.progress", { read, total: PAGE_COUNT })}</TightLabel>
        <View style={styles.bar}>
          <ProgressBar share={read / PAGE_COUNT} />
        </View>
      </View>
      <View style={[styles.line, styles.dates, !estimate && styles.alone]}>
        {estimate && (
          <TightLabel tone="soft" style={styles.words}>
            {t("khatma.estimate", { date: named(estimate) })}
          </TightLabel>
        )}
        {left ? (
          <Tap onPress={onChooseDate} style={styles.goal}>
            <Icon name="flag-outline" size={18} />
            <TightLabel style={styles.words}>{goal()}</TightLabel>
          </Tap>
        ) : (
          <TightLabel>{t("khatma.complete")}</TightLabel>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // It stands where a subtitle would.
  progress: { marginVertical: -SPACE.s },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  // Room for two lines, so that a longer date does not move the grid under the user's finger.
  dates: { justifyContent: "space-between", minHeight: TARGET },
  alone: { justifyContent: "center" },
  bar: { flex: 1 },
  goal: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  words: { flexShrink: 1 },
});

export default KhatmaProgress;

/*
Pages read, the finish estimate, and the finish date that the user chose.
*/
