import type { ReactNode } from "react";

export interface CompletionProps<Own> {
  /** Active, except that a reading stays once it is over, so that nobody is stopped in mid-ayah. */
  block: Own;
  /** Goes under the title: the other running blocks, and a lift that failed. Often nothing. */
  header: ReactNode;
  onBack: () => void;
}

/*
What each kind of worship's Completion view is given.
*/
