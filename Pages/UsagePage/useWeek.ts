import { useMemo, useSyncExternalStore } from "react";

import { usageOn } from "../../Blocking/usage";
import { useAppSelector } from "../../Redux/hooks";
import { selectNow } from "../../Redux/selectors/clock";
import { selectIsPrayed } from "../../Redux/selectors/prayers";
import { selectChartDays, selectChartOccurrences } from "../../Redux/selectors/usage";
import { MINUTE } from "../../Timekeeping/days";
import { useServices } from "../Components/hooks/appContext";

export const useWeek = () => {
  const { clock } = useServices();
  const days = useAppSelector(selectChartDays);
  const occurrences = useAppSelector(selectChartOccurrences);
  const lastRead = useAppSelector(selectNow);
  const prayers = useAppSelector((state) => state.prayers);
  const minute = useSyncExternalStore(clock.everySecond, () => Math.floor(clock.now() / MINUTE) * MINUTE);
  const now = Math.max(minute, lastRead);
  return useMemo(
    () => usageOn(days, occurrences, (due) => selectIsPrayed({ prayers }, due), now),
    [days, occurrences, prayers, now],
  );
};

/*
The figures of the last seven days. A block that is running adds to them each minute.
*/
