import { memo } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectPagesLeft } from "../../Redux/selectors/quran";
import { SPACE } from "../../Theme";
import { daysToRead, pagesADay } from "../../Worship/khatmaPace";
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
  const days = finishBy ? daysToRead(today, finishBy) : 0;
  const count = useAppSelector((state) => (days > 0 ? pagesADay(selectPagesLeft(state), days) : null));

  return (
    <Tap onPress={onPress} style={styles.button}>
      <Icon name="flag-outline" size={18} />
      <TightLabel style={styles.words}>
        {finishBy && count
          ? t("khatma.goal", { daily: t("khatma.daily", { count }), date: named(finishBy) })
          : t(finishBy ? "khatma.newFinishDate" : "khatma.setFinishDate")}
      </TightLabel>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  words: { flexShrink: 1 },
});

export default memo(FinishDateButton);

/*
The pages a day that the chosen finish date asks for, or an invitation to choose one.
*/
