import { weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { windowsOn } from "../../Blocking/windows";
import type { RootState } from "../state";

export const knownWindowsOn = weakMapMemoize(windowsOn);

/** For a selector that hands the whole state on to others: it runs again only when one of `inputs` has changed. */
export const memoizedOn = <Result>(inputs: (state: RootState) => unknown[], select: (state: RootState) => Result[]) => {
  let last: { inputs: unknown[]; result: Result[] } | undefined;
  return (state: RootState): Result[] => {
    const now = inputs(state);
    if (last && shallowEqual(now, last.inputs)) return last.result;
    const result = select(state);
    last = { inputs: now, result: last && shallowEqual(result, last.result) ? last.result : result };
    return last.result;
  };
};

/*
Lists that keep their identity for as long as what they are made from does.
*/
