import { useWindowDimensions } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { aDayOn, weekFrom } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import Chips from "./Chips";
import { toggled } from "./toggled";

/** Seven targets fit on one line of a screen this wide. */
const ONE_LINE_FROM = 360;

interface WeekdayChipsProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

const WeekdayChips = ({ days, onChange }: WeekdayChipsProps) => {
  const { t, date } = useWording();
  const { width } = useWindowDimensions();
  const week = weekFrom(useAppSelector(({ clock }) => clock.firstWeekday));
  return (
    <Chips
      tight
      columns={width < ONE_LINE_FROM ? 4 : undefined}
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
