import { useAppSelector } from "../../../Redux/hooks";
import { aDayOn, weekFrom } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import Chips from "./Chips";
import { toggled } from "./toggled";

interface WeekdayChipsProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

const WeekdayChips = ({ days, onChange }: WeekdayChipsProps) => {
  const { t, date } = useWording();
  const week = weekFrom(useAppSelector(({ clock }) => clock.firstWeekday));
  return (
    <Chips
      tight
      label={t("editor.days")}
      options={week.map((value) => ({
        value,
        label: date(aDayOn(value), "weekdayLetter"),
        spoken: date(aDayOn(value), "weekday"),
      }))}
      chosen={days}
      onPress={(day) => onChange(toggled(week, days, day))}
    />
  );
};

export default WeekdayChips;

/*
Any of the days of the week, in the phone's order.
*/
