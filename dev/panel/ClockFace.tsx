import { useSyncExternalStore } from "react";

import { clockTimeAt, dayAt } from "../../Timekeeping/zone";
import { clock } from "../phone/clock";
import { PLACES } from "../phone/places";
import { usePhone } from "../phone/state";

/** "YYYY-MM-DDTHH:mm" on the pretend phone. */
export const useLocalTime = () => {
  const { zone } = PLACES[usePhone().place];
  return useSyncExternalStore(clock.everySecond, () => `${dayAt(zone, clock.now())}T${clockTimeAt(zone, clock.now())}`);
};

const ClockFace = () => <b>{useLocalTime().slice(11)}</b>;

export default ClockFace;

/*
The pretend phone's time of day.
*/
