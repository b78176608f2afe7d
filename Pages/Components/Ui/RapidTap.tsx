import Tap, { type TapProps } from "./Tap";

interface RapidTapProps extends TapProps {
  /** What is being counted or stepped. */
  subject: string;
}

const RapidTap = ({ subject: _, ...rest }: RapidTapProps) => <Tap {...rest} />;

export default RapidTap;

/*
A counter or a stepper: every tap counts, however fast.
*/
