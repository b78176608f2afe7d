import { StyleSheet, View } from "react-native";

import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectFinishEstimate, selectPagesLeft } from "../../Redux/selectors/quran";
import { SPACE, TARGET } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import ProgressBar from "../Components/Ui/ProgressBar";
import TightLabel from "../Components/Ui/TightLabel";
import FinishDateButton from "./FinishDateButton";
import { useDayName } from "./useDayName";

interface KhatmaProgressProps {
  onChooseDate: () => void;
}

const KhatmaProgress = ({ onChooseDate }: KhatmaProgressProps) => {
  const { t } = useWording();
  const named = useDayName();
  const left = useAppSelector(selectPagesLeft);
  const estimate = useAppSelector(selectFinishEstimate);
  const read = PAGE_COUNT - left;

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
        {left ? <FinishDateButton onPress={onChooseDate} /> : <TightLabel>{t("khatma.complete")}</TightLabel>}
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
  words: { flexShrink: 1 },
});

export default KhatmaProgress;

/*
Pages read, the finish estimate, and the finish date that the user chose.
*/
