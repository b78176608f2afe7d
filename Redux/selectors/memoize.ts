import { shallowEqual } from "react-redux";

import type { RootState } from "../state";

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
A list that keeps its identity for as long as its members do.
*/
