import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDayName } from "./useDayName";
import FinishDateButton from "./FinishDateButton";

import { AJZA, pagesOfJuz } from "../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectFinishEstimate, selectPagesRead, selectReadAmong } from "../../Redux/selectors/khatma";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";

interface KhatmaProgressProps {
  onChooseDate: () => void;
}

const JuzBar = memo(function JuzBar({ juz }: { juz: number }) {
  const { accent, track } = usePalette();
  const pages = pagesOfJuz(juz);
  const read = useAppSelector((state) => selectReadAmong(state, pages));
  return (
    <View style={[styles.bar, { backgroundColor: track }]}>
      <View style={{ height: `${(100 * read) / pages.length}%`, backgroundColor: accent }} />
    </View>
  );
});

const KhatmaProgress = ({ onChooseDate }: KhatmaProgressProps) => {
  const { t } = useWording();
  const named = useDayName();
  const number = useAppSelector(({ khatma }) => khatma.number);
  const read = useAppSelector(selectPagesRead);
  const estimate = useAppSelector(selectFinishEstimate);

  return (
    <Card>
      <Line spread>
        <Label role="heading" aria-level={2} kind="strong">
          {t("khatma.title", { number })}
        </Label>
        <Hint>{t("khatma.progress", { read, total: PAGE_COUNT })}</Hint>
      </Line>
      <View aria-hidden style={styles.ajza}>
        {AJZA.map((juz) => (
          <JuzBar key={juz} juz={juz} />
        ))}
      </View>
      {estimate && <Hint>{t("khatma.estimate", { date: named(estimate) })}</Hint>}
      {read < PAGE_COUNT && <FinishDateButton onPress={onChooseDate} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  ajza: { flexDirection: "row", gap: 3, height: 26 },
  bar: { flex: 1, justifyContent: "flex-end", borderRadius: 3, overflow: "hidden" },
});

export default KhatmaProgress;

/*
The khatma juz by juz, the finish estimate, and the finish date that the user chose.
*/
