/** A swipe begins after the first distance, and acts if it is let go past the second. */
export const SWIPE = { slop: 14, farEnough: 72 };

/** How whatever was moved settles. Reanimated skips it under Reduce Motion. */
export const SLIDE = { duration: 120 };

/*
What makes the gestures feel alike.
*/
