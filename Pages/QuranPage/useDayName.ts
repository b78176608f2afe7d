import type { Day } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";

export const useDayName = () => {
  const { date } = useWording();
  const year = useToday().slice(0, 4);
  return (day: Day) => date(day, day.startsWith(year) ? "dayMonth" : "full").replace(" ", "\u00A0");
};

/*
"6 May", kept on one line, and with its year unless that is this year.
*/
