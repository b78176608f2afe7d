import { useEffect, useMemo, useState } from "react";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { settingsChanged } from "../../Redux/slices/settings";
import { loadMonths } from "../../Redux/thunks/history";
import { addDays, monthsOf, type Day } from "../../Timekeeping/days";
import { monthAround } from "../../Timekeeping/months";
import { useToday } from "../Components/hooks/useToday";

/** With a day, it opens on that day's Hijri month and leaves the primary calendar as it is. */
export const useCalendar = (hijriMonthOf?: Day) => {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [opensInHijri, setOpensInHijri] = useState(!!hijriMonthOf);
  const isHijri = useAppSelector(({ settings }) => settings.isHijriPrimary) || opensInHijri;
  const offset = useAppSelector(({ settings }) => settings.hijriOffset);
  // Both follow today until the user turns the month or taps a day.
  const [turnedTo, turnTo] = useState(hijriMonthOf ?? null);
  const [tapped, choose] = useState<Day | null>(null);

  const anchor = turnedTo ?? today;
  const month = useMemo(() => monthAround(anchor, isHijri, offset), [anchor, isHijri, offset]);
  // The month before is read ahead, so that turning to it draws once. A failure shows only if the user turns there.
  useEffect(() => {
    const before = [-1, -30].map((days) => addDays(month.first.date, days));
    void Promise.allSettled([dispatch(loadMonths("tasks", monthsOf(before)))]);
  }, [dispatch, month]);

  const find = (day: Day | null) => month.days.find(({ date }) => date === day);
  const chosen = find(tapped) ?? find(today) ?? month.first;

  return {
    isHijri,
    month,
    chosen,
    choose,
    turnTo,
    goToToday: () => {
      turnTo(null);
      choose(null);
    },
    setIsHijri: (isHijriPrimary: boolean) => {
      turnTo(chosen.date);
      choose(chosen.date);
      setOpensInHijri(false);
      dispatch(settingsChanged({ isHijriPrimary }));
    },
  };
};

export type Calendar = ReturnType<typeof useCalendar>;

/*
The month on show and its chosen day, which stays chosen when the primary calendar changes.
*/
