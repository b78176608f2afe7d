import { useCallback, useRef } from "react";

import { useServices } from "./hooks";

export type SingleTap = (act: () => void) => void;

const DOUBLE_TAP = 350;

export const useSingleTap = (): SingleTap => {
  const { clock } = useServices();
  const actedAt = useRef(-Infinity);
  return useCallback(
    (act) => {
      if (clock.elapsed() - actedAt.current < DOUBLE_TAP) return;
      actedAt.current = clock.elapsed();
      act();
    },
    [clock],
  );
};

/*
Drops the second half of a double tap, where it would undo the first or land on a row that has just moved up.
*/
