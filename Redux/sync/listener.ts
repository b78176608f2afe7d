import { createListenerMiddleware, type ListenerEffectAPI } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { selectIsReady } from "../selectors/storage";
import type { RootState } from "../state";
import { readClock } from "../thunks/clock";
import type { AppDispatch } from "../thunks/thunk";
import { advance } from "./advance";
import { archivePast } from "./archive";
import { completeEarned } from "./earned";
import { publishPlan } from "./publish";
import { publishReminders } from "./remind";

type Effect = (api: ListenerEffectAPI<RootState, AppDispatch>) => void | Promise<void>;

/** Long enough for the tap that caused the work to paint first. */
const AFTER_PAINT = 20;
const REMINDERS_SETTLE = 300;

export const syncListener = () => {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  const running = new Set<Promise<void>>();

  /** Runs when the state has loaded, and after each change to these inputs. A new run cancels the one before. */
  const follow = (inputs: (state: RootState) => unknown[], effect: Effect) =>
    startListening({
      predicate: (_, state, before) =>
        selectIsReady(state) && !(selectIsReady(before) && shallowEqual(inputs(state), inputs(before))),
      effect: (_, api) => {
        api.cancelActiveListeners();
        const run: Promise<void> = Promise.resolve(effect(api)).finally(() => running.delete(run));
        running.add(run);
        return run;
      },
    });

  follow(
    ({ rules, settings, access }) => [rules, settings, access],
    ({ dispatch }) => dispatch(readClock()),
  );
  follow(
    ({ clock }) => [clock],
    async ({ dispatch, delay, signal }) => {
      dispatch(advance());
      await delay(AFTER_PAINT);
      await dispatch(publishPlan(signal));
      if (!signal.aborted) await dispatch(archivePast());
    },
  );
  follow(
    ({ clock, khatma, reading, adhkar }) => [clock, khatma, reading, adhkar],
    ({ dispatch }) => dispatch(completeEarned()),
  );
  follow(
    ({ clock, occurrences, tasks, sync }) => [clock, occurrences, tasks, sync.reminderPermission],
    async ({ dispatch, delay }) => {
      await delay(REMINDERS_SETTLE);
      await dispatch(publishReminders());
    },
  );

  return {
    middleware,
    settled: async () => {
      while (running.size) await Promise.allSettled([...running]);
    },
  };
};

/*
The one listener that keeps Screen Time and reminders in step with the state.
*/
