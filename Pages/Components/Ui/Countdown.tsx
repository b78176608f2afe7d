import { useSyncExternalStore } from "react";

import { MINUTE } from "../../../Timekeeping/days";
import { useServices, useWording } from "../hooks/appContext";
import Label, { type LabelProps } from "./Label";

interface CountdownProps extends LabelProps {
  to: number;
  /** Puts "10 minutes" in its sentence. */
  say: (duration: string) => string;
}

const Countdown = ({ to, say, ...rest }: CountdownProps) => {
  const { clock } = useServices();
  const { duration } = useWording();
  const minutes = useSyncExternalStore(clock.everySecond, () => Math.max(1, Math.ceil((to - clock.now()) / MINUTE)));
  return <Label {...rest}>{say(duration(minutes))}</Label>;
};

export default Countdown;

/*
The time left until a moment. It follows the clock by itself, so nothing else redraws.
*/
