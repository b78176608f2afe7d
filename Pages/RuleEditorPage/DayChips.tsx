import { useAppSelector } from "../../Redux/hooks";
import { aDayOn, weekFrom } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import { toggled } from "../Components/Forms/toggled";
import { useWording } from "../Components/hooks/appContext";
import Problem from "../Components/Ui/Problem";
import type { DraftProps } from "./useDraft";

const DayChips = ({ rule, change, problem }: DraftProps) => {
  const { t, date } = useWording();
  const week = weekFrom(useAppSelector(({ clock }) => clock.firstWeekday));
  return (
    <>
      <Chips
        tight
        label={t("editor.days")}
        options={week.map((value) => ({
          value,
          label: date(aDayOn(value), "weekdayLetter"),
          spoken: date(aDayOn(value), "weekday"),
        }))}
        chosen={rule.days}
        onPress={(day) => change({ days: toggled(week, rule.days, day) })}
      />
      <Problem text={problem("noDay")} />
    </>
  );
};

export default DayChips;

/*
The days of the week on which a rule blocks.
*/
