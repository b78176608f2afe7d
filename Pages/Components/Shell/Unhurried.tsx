import type { Store } from "@reduxjs/toolkit";
import { useContext, useDeferredValue, useLayoutEffect, useMemo, type ReactNode } from "react";
import { Provider, useStore } from "react-redux";

import type { RootState } from "../../../Redux/state";
import { AppContext } from "../hooks/appContext";

interface UnhurriedProps {
  isHidden: boolean;
  children: ReactNode;
}

/** How many milliseconds a hidden screen may fall behind. */
const LAG = 250;

/** The store as one screen sees it. Its only subscriber is a Provider. */
const viewOf = (store: Store<RootState>) => {
  let held: RootState | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let notify: (() => void) | undefined;

  const catchUp = (isHidden: boolean) => {
    timer = void clearTimeout(timer);
    held = isHidden ? store.getState() : undefined;
    notify?.();
  };
  const subscribe = (listener: () => void) => {
    notify = listener;
    const stop = store.subscribe(() => (held ? (timer ??= setTimeout(() => catchUp(true), LAG)) : listener()));
    return () => {
      timer = void clearTimeout(timer);
      stop();
    };
  };
  return { ...store, getState: () => held ?? store.getState(), subscribe, catchUp };
};

const Unhurried = ({ isHidden, children }: UnhurriedProps) => {
  const store = useStore<RootState>();
  const view = useMemo(() => viewOf(store), [store]);
  useLayoutEffect(() => view.catchUp(isHidden), [isHidden, view]);
  const values = useContext(AppContext);
  const earlierValues = useDeferredValue(values);

  return (
    <Provider store={view}>
      <AppContext value={isHidden ? earlierValues : values}>{children}</AppContext>
    </Provider>
  );
};

export default Unhurried;

/*
A screen that is hidden takes in new state and colours a moment later, so that a tap pays only for what shows. It is up
to date before it is painted again.
*/
