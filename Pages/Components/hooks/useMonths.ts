import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { monthIn, type HistoryKind } from "../../../Redux/slices/history";
import { noted } from "../../../Redux/thunks/errors";
import { loadMonths } from "../../../Redux/thunks/history";
import { monthsOf, type Day } from "../../../Timekeeping/days";

export interface Months {
  status: "loading" | "ready" | "failed";
  retry: () => void;
}

export const useMonths = (kind: HistoryKind, days: Day[]): Months => {
  const dispatch = useAppDispatch();
  const months = monthsOf(days);
  const wanted = months.join();
  const isLoaded = useAppSelector(({ history }) => months.every((month) => monthIn(history, kind, month)));
  const [refused, setRefused] = useState<string[]>([]);
  const status = isLoaded ? "ready" : refused.includes(wanted) ? "failed" : "loading";

  useEffect(() => {
    if (status !== "loading") return;
    dispatch(noted("readMonth", dispatch(loadMonths(kind, wanted.split(","))))).catch(() =>
      setRefused((before) => [...before, wanted]),
    );
  }, [dispatch, kind, wanted, status]);

  return { status, retry: () => setRefused([]) };
};

/*
Loads the months of history in which these days fall.
*/
