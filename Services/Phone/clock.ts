import { uptime } from "../../modules/screen-time";
import { SECOND } from "../../Timekeeping/days";
import type { Clock } from "../services";

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// An interval drifts, and a countdown that follows it skips a second now and then.
const awaitNextSecond = () => {
  timer = setTimeout(tick, SECOND - (Date.now() % SECOND));
};

const tick = () => {
  awaitNextSecond();
  listeners.forEach((listener) => listener());
};

export const clock: Clock = {
  now: () => Date.now(),
  elapsed: uptime,
  everySecond: (listener) => {
    if (!listeners.size) awaitNextSecond();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (!listeners.size) clearTimeout(timer);
    };
  },
};

/*
The phone's two clocks, and one timer that ticks on the second for every listener.
*/
