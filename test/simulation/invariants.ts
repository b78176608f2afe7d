import { isDeepStrictEqual } from "node:util";

import { HORIZON } from "../../Blocking/plan";
import { windowsBetween } from "../../Blocking/windows";
import { selectWorkingRules } from "../../Redux/selectors/rules";
import { selectLocalTimes } from "../../Redux/selectors/timetable";
import { MAX_ACTIVITIES } from "../screenTime/activities";
import { historyIn } from "../support/storedDocuments";

const USER_SLICES = ["settings", "rules", "khatma", "pastKhatmas", "adhkar", "phrases", "dhikr", "tasks"];

const storedRecords = (phone, kind) => [...historyIn(phone.entries, kind), ...(phone.stored(kind)?.live ?? [])];

/** Each gives what breaks its promise. They are checked after every step. */
export const INVARIANTS = {
  "no shield without an active occurrence": ({ phone, shielding, running, isInStep }) =>
    // While Screen Time refuses calls, a shield can only be held to the window that it was given.
    shielding.filter(
      (id) =>
        !(isInStep ? running : phone.screenTime.state().blocks.filter(({ expiresAt }) => expiresAt > phone.now)).some(
          (each) => each.id === id,
        ),
    ),

  "no scheduled active occurrence without its shield": ({ shielding, running, isInStep }) =>
    running.filter(({ id, handedAt }) => isInStep && handedAt !== null && !shielding.includes(id)),

  "every window that is due is blocking or was ended": ({ phone, state, shielding, isInStep, isOpenNow }) =>
    (isInStep && isOpenNow
      ? windowsBetween(selectWorkingRules(state), state.rules.pause, selectLocalTimes(state), phone.now, phone.now + 1)
      : []
    ).filter(
      ({ id }) => !shielding.includes(id) && !state.occurrences.live.some((each) => each.id === id && each.final),
    ),

  "nothing completed is revived": ({ state, shielding, ended, isInStep }) =>
    [...shielding, ...state.occurrences.live.filter(isOpen).map(({ id }) => id)].filter(
      (id) => isInStep && ended.has(id),
    ),

  "the screen shows what storage holds": ({ phone, state }) =>
    USER_SLICES.filter(
      (name) =>
        phone.isRunning() &&
        state.storage.status === "ready" &&
        phone.stored(name) &&
        !isDeepStrictEqual(phone.stored(name), state[name]),
    ),

  "stored data always opens": ({ state }) => Object.keys(state.recovery.losses),

  "the platform's limits are kept": ({ phone, state, isInStep }) => {
    const { blocks } = phone.screenTime.state();
    return [
      new Set(blocks.map(({ startsAt, expiresAt }) => `${startsAt}-${expiresAt}`)).size > MAX_ACTIVITIES &&
        "activities",
      isInStep && blocks.some(({ startsAt }) => startsAt > state.clock.now + HORIZON) && "48 hours",
      phone.reminders.length > 60 && "reminders",
      new Set(phone.reminders.map(({ id }) => id)).size < phone.reminders.length && "reminder ids",
      isInStep && phone.reminders.some(({ at }) => at <= state.clock.now) && "a reminder in the past",
    ].filter(Boolean);
  },
};

/** Notes what storage holds, and gives what it once held and has lost. Only days beyond the newest 400 may go. */
export const lostRecords = ({ phone, ended, kept }) => {
  const occurrences = storedRecords(phone, "occurrences");
  const [oldestDay = ""] = [...new Set(occurrences.map(({ date }) => date))].sort().slice(-400, -399);
  const finals = new Map(occurrences.filter(({ final }) => final).map(({ id, date }) => [id, date]));
  const others = new Set([
    ...storedRecords(phone, "tasks").map(({ id }) => id),
    ...Object.keys(phone.stored("khatma")?.pages ?? {}),
  ]);
  finals.forEach((date, id) => ended.set(id, date));
  others.forEach((id) => kept.add(id));
  return [
    ...[...ended].filter(([id, date]) => date >= oldestDay && !finals.has(id)),
    ...[...kept].filter((id) => !others.has(id)),
  ];
};
