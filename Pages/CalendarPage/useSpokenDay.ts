import type { CalendarDay } from "../../Timekeeping/months";
import { useWording } from "../Components/hooks/appContext";

export const useSpokenDay = ({
  date,
  hijri,
  isHijri,
  isToday,
}: CalendarDay & { isHijri: boolean; isToday: boolean }) => {
  const wording = useWording();
  const dates = [wording.date(date, "weekdayDayMonth"), wording.hijri(hijri)];
  return wording.joined(isToday && wording.t("tasks.today"), ...(isHijri ? dates.reverse() : dates));
};

/*
A day as VoiceOver says it: both its dates, the primary one first.
*/
