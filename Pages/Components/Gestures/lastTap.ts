import type { GestureResponderEvent } from "react-native";

export interface Spot {
  x: number;
  y: number;
}

/** What a counter or a stepper is counting. Two taps on the same one both count. */
export interface Counted {
  subject: string;
}

/** The milliseconds and the points within which a tap is the second half of the one before. */
export const DOUBLE_TAP = { time: 350, reach: 24 };

let last: (Spot & { at: number; counted?: Counted }) | undefined;
let covered: Spot | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let isSwipeEnding = false;
const listeners = new Set<() => void>();

const cover = (spot: Spot | undefined) => {
  covered = spot;
  listeners.forEach((listener) => listener());
};

/** Notes a tap, and answers whether it should act. One that should not starts the wait again. */
export const acceptTap = ({ nativeEvent, timeStamp: at }: GestureResponderEvent, counted?: Counted): boolean => {
  if (isSwipeEnding) return false;
  const { pageX: x, pageY: y } = nativeEvent;
  // A keyboard's press is at no spot.
  if (!x && !y) return true;

  const isSecondHalf =
    last && at - last.at < DOUBLE_TAP.time && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < DOUBLE_TAP.reach;
  const isAccepted = !isSecondHalf || (!!counted && counted === last?.counted);
  last = { x, y, at, counted: isAccepted ? counted : undefined };

  clearTimeout(timer);
  timer = setTimeout(() => cover((timer = undefined)), DOUBLE_TAP.time);
  cover(last.counted ? undefined : last);
  return isAccepted;
};

/** The counter has gone, or counts something else, so a tap that it has just taken is an ordinary one after all. */
export const stopCounting = (counted: Counted) => {
  if (timer && last?.counted === counted) cover(last);
};

/** A press that comes with letting go of a swipe is not a tap. */
export const noteSwipeEnd = () => {
  isSwipeEnding = true;
  setTimeout(() => (isSwipeEnding = false));
};

export const coveredSpot = () => covered;

export const onCoverChange = (listener: () => void) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

/*
Where and when the finger last came down. The second half of a double tap neither undoes the first, nor lands on
whatever has just come under the finger.
*/
