import { useLayoutEffect, useMemo } from "react";

import { stopCounting } from "../Gestures/lastTap";
import Tap, { type TapProps } from "./Tap";

interface RapidTapProps extends TapProps {
  /** What is being counted or stepped. When it changes, taps stop until the finger pauses. */
  subject: string;
}

const RapidTap = ({ subject, ...rest }: RapidTapProps) => {
  const counted = useMemo(() => ({ subject }), [subject]);
  useLayoutEffect(() => () => stopCounting(counted), [counted]);
  return <Tap counted={counted} {...rest} />;
};

export default RapidTap;

/*
A counter or a stepper: every tap counts, however fast.
*/
