import type { Clock } from "../../Services/services";
import { SECOND } from "../../Timekeeping/days";
import { changePhone, phone } from "./state";

const listeners = new Set<() => void>();
const tick = () => listeners.forEach((listener) => listener());
setInterval(tick, SECOND);

export const clock: Clock = {
  now: () => Date.now() + phone().clockOffset,
  elapsed: () => Date.now() + phone().lived,
  everySecond: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
};

/** As setting the phone's clock does: timers do not move. */
export const setClock = (at: number) => {
  void changePhone({ clockOffset: at - Date.now() });
  tick();
};

export const letPass = (milliseconds: number) => {
  void changePhone({ lived: phone().lived + milliseconds });
  setClock(clock.now() + milliseconds);
};

/*
A clock that runs at the real pace from wherever it is set.
*/
