import type { Day } from "../../Timekeeping/days";
import { useToday, useWording } from "../Components/hooks";

export const useDayName = () => {
  const { date } = useWording();
  const year = useToday().slice(0, 4);
  return (day: Day) => date(day, day.startsWith(year) ? "dayMonth" : "full").replace(" ", "\u00A0");
};

/*
"6 May", kept on one line, and with its year unless that is this year.
*/
