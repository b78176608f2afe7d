import { useCallback, useLayoutEffect, useRef } from "react";

export const useStableCallback = <Args extends unknown[]>(callback: (...args: Args) => void) => {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args: Args) => latest.current(...args), []);
};

/*
One function that always calls the newest callback, so that a gesture is not rebuilt at each render.
*/
