import { useState, useSyncExternalStore } from "react";
import { useServices } from "./appContext";
import { SECOND } from "../../../Timekeeping/days";

export const useWait = (wait: number): number => {
  const { clock } = useServices();
  const [since] = useState(clock.elapsed);
  return useSyncExternalStore(clock.everySecond, () =>
    Math.max(0, Math.ceil((since + wait - clock.elapsed()) / SECOND)),
  );
};

/*
The seconds left of a wait that began when the component mounted, on a clock that the user cannot set.
*/
