import { useEffect } from "react";

let open = 0;
let waiting: (() => void) | undefined;

const runWaiting = () => {
  const work = open ? undefined : waiting;
  if (work) waiting = undefined;
  work?.();
};

/** Runs the work now, or once the last dialog has closed. Later work takes the place of any that waits. */
export const afterDialogs = (work: () => void) => {
  waiting = work;
  runWaiting();
};

export const useCountedAsOpen = (isOpen: boolean) =>
  useEffect(() => {
    if (!isOpen) return;
    open++;
    return () => {
      open--;
      // Another dialog may be opening in its place.
      queueMicrotask(runWaiting);
    };
  }, [isOpen]);

/*
If a dialog is taken away while a system sheet or picker is over it, iOS closes only the sheet, and the empty dialog
then takes every touch. So nothing but the user closes one.
*/
