import { memo } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectPaceFor } from "../../Redux/selectors/quranPortion";
import { SPACE } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import Icon from "../Components/Ui/Icon";
import Tap from "../Components/Ui/Tap";
import TightLabel from "../Components/Ui/TightLabel";
import { useDayName } from "./useDayName";

interface FinishDateButtonProps {
  onPress: () => void;
}

const FinishDateButton = ({ onPress }: FinishDateButtonProps) => {
  const { t } = useWording();
  const today = useToday();
  const named = useDayName();
  const finishBy = useAppSelector(({ khatma }) => khatma.finishBy);
  const count = useAppSelector((state) => finishBy && finishBy >= today && selectPaceFor(state, finishBy));

  return (
    <Tap onPress={onPress} style={styles.button}>
      <Icon name="flag-outline" size={18} />
      <TightLabel style={styles.words}>
        {finishBy && count
          ? t("khatma.goal", { daily: t("khatma.daily", { count }), date: named(finishBy) })
          : t(finishBy ? "khatma.newFinishDate" : "khatma.setFinishDate")}
      </TightLabel>
      <Icon name="chevron-right" />
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.s, marginVertical: -SPACE.s },
  words: { flex: 1 },
});

export default memo(FinishDateButton);

/*
The pages a day that the chosen finish date asks for, or an invitation to choose one.
*/
