import { StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { RADIUS, SPACE } from "../../Theme";
import { aDayOn, weekFrom } from "../../Timekeeping/days";
import { toggled } from "../Components/Forms/toggled";
import { useWording } from "../Components/hooks/appContext";
import { useChosenLook } from "../Components/hooks/useChosenLook";
import Line from "../Components/Ui/Line";
import Problem from "../Components/Ui/Problem";
import Tap from "../Components/Ui/Tap";
import TightLabel from "../Components/Ui/TightLabel";
import type { DraftProps } from "./useDraft";

const DayChips = ({ rule, change, problem }: DraftProps) => {
  const { t, date } = useWording();
  const look = useChosenLook();
  const week = weekFrom(useAppSelector(({ clock }) => clock.firstWeekday));
  return (
    <>
      <Line spread role="group" aria-label={t("editor.days")} style={styles.week}>
        {week.map((day) => (
          <Tap
            key={day}
            role="checkbox"
            aria-label={date(aDayOn(day), "weekday")}
            aria-checked={rule.days.includes(day)}
            onPress={() => change({ days: toggled(week, rule.days, day) })}
            style={[styles.day, look(rule.days.includes(day))]}
          >
            <TightLabel kind="strong" style={styles.letter}>
              {date(aDayOn(day), "weekdayLetter")}
            </TightLabel>
          </Tap>
        ))}
      </Line>
      <Problem text={problem("noDay")} />
    </>
  );
};

const styles = StyleSheet.create({
  week: { gap: 0, marginHorizontal: -SPACE.s },
  day: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  letter: { fontSize: 14 },
});

export default DayChips;

/*
The days of the week on which a rule blocks.
*/
