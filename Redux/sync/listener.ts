import {
  createListenerMiddleware,
  isAnyOf,
  weakMapMemoize,
  type ListenerEffectAPI,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { worshipOf } from "../selectors/done";
import { selectActive, selectOwedWindows } from "../selectors/occurrences";
import { selectShieldLook } from "../selectors/plan";
import { selectCurrentPrayer } from "../selectors/prayers";
import { selectHasAccess, selectRuleContext, selectWorkingRules } from "../selectors/rules";
import { selectIsReady } from "../selectors/storage";
import { selectTimetable } from "../selectors/timetable";
import { selectWording } from "../selectors/wording";
import { pauseChanged, ruleSaved } from "../slices/rules";
import { clockCaughtUp, clockCorrected, timelineMoved } from "../slices/timeline";
import type { RootState } from "../state";
import { readClock } from "../thunks/clock";
import { noted } from "../thunks/errors";
import { reviewFirstDefaults } from "../thunks/firstDefaults";
import { publishLifts } from "../thunks/lifts";
import type { AppDispatch } from "../thunks/thunk";
import { advance, cachePrayerTimes, endSpentRules } from "./advance";
import { publishAlarms } from "./alarms";
import { archiveOccurrences, archiveTasks } from "./archive";
import { publishPlan } from "./publish";
import { publishReminders } from "./remind";
import { publishWidgets } from "./widgets";

type Effect = (api: ListenerEffectAPI<RootState, AppDispatch>, action: UnknownAction) => void | Promise<void>;

/** Long enough for the tap that caused the work to paint first. */
const AFTER_PAINT = 20;
// Alarms go before reminders, which stand in for any that iOS does not take.
const ALARMS_SETTLE = 200;
const REMINDERS_SETTLE = 300;
const WIDGETS_SETTLE = 400;

export const syncListener = () => {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  const running = new Set<Promise<void>>();

  /** Runs when the state has loaded, and after each change to these inputs. A new run cancels the one before. */
  const follow = (inputs: (state: RootState) => unknown[], effect: Effect) => {
    // Asking again about the state before would make selectors forget their answer for the present one.
    const inputsOf = weakMapMemoize(inputs);
    startListening({
      predicate: (_, state, before) =>
        selectIsReady(state) && !(selectIsReady(before) && shallowEqual(inputsOf(before), inputsOf(state))),
      effect: (action, api) => {
        api.cancelActiveListeners();
        const run: Promise<void> = Promise.resolve(effect(api, action)).finally(() => running.delete(run));
        running.add(run);
        return run;
      },
    });
  };

  // What the windows are made from. They are planned from the clock's last reading, so it is read again.
  follow(
    (state) => [
      selectWorkingRules(state),
      state.rules.pause,
      selectRuleContext(state),
      selectHasAccess(state),
      state.sync.requests,
    ],
    ({ dispatch }, action) => {
      if (isAnyOf(ruleSaved, pauseChanged)(action)) dispatch(advance(action));
      dispatch(readClock());
    },
  );
  follow(
    (state) => [state.clock, state.occurrences.live, ...worshipOf(state)],
    ({ dispatch }, action) => {
      // The reading that follows each of these brings the windows that go with it.
      if (!isAnyOf(clockCorrected, clockCaughtUp, timelineMoved)(action)) dispatch(advance(action));
    },
  );
  follow(
    ({ occurrences }) => occurrences.live.flatMap(({ id, lifting }) => (lifting ? id : [])),
    ({ dispatch }) => dispatch(publishLifts()),
  );
  follow(
    (state) => [
      state.clock,
      selectOwedWindows(state),
      selectShieldLook(state),
      ...selectActive(state).map(({ id }) => id),
    ],
    async ({ dispatch, delay, signal }) => {
      await delay(AFTER_PAINT);
      dispatch(cachePrayerTimes());
      dispatch(endSpentRules());
      const [, isTaken] = await Promise.all([dispatch(publishLifts()), dispatch(publishPlan(signal))]);
      const moves = [...(isTaken ? [archiveOccurrences()] : []), archiveTasks()];
      if (!signal.aborted) await Promise.allSettled(moves.map((move) => dispatch(noted("archive", dispatch(move)))));
    },
  );
  follow(
    (state) => [
      selectOwedWindows(state),
      state.clock,
      state.prayers,
      state.tasks,
      selectWording(state),
      state.occurrences.live,
      state.alerts,
      state.alarmStatus,
      state.settings.place,
      state.sync.hasPlanFailed,
      state.sync.reminderPermission,
    ],
    async ({ dispatch, delay }) => {
      await delay(REMINDERS_SETTLE);
      await dispatch(publishReminders());
    },
  );
  follow(
    (state) => [
      state.alerts.alarm,
      state.alarmStatus.permission,
      state.clock,
      state.prayers,
      state.rules.pause,
      selectTimetable(state),
      selectWording(state),
    ],
    async ({ dispatch, delay, signal }) => {
      await delay(ALARMS_SETTLE);
      await dispatch(publishAlarms(signal));
    },
  );
  follow(
    (state) => [
      selectCurrentPrayer(state)?.dueAt,
      state.prayers,
      state.khatma,
      state.settings.color,
      selectWorkingRules(state),
      selectTimetable(state),
      selectWording(state),
    ],
    async ({ dispatch, delay, signal }) => {
      await delay(WIDGETS_SETTLE);
      await dispatch(publishWidgets(signal));
    },
  );
  follow(
    ({ settings }) => [settings.hasFirstDefaults],
    ({ dispatch }) => dispatch(reviewFirstDefaults()),
  );

  return {
    middleware,
    settled: async () => {
      while (running.size) await Promise.allSettled([...running]);
    },
  };
};

/*
The one listener that keeps Screen Time, reminders, alarms and widgets in step with the state.
*/
