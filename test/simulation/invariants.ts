import { isDeepStrictEqual } from "node:util";

import { windowIdOf } from "../../Blocking/occurrence";
import { windowsBetween } from "../../Blocking/windows";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { selectIsDone } from "../../Redux/selectors/done";
import { selectActive } from "../../Redux/selectors/occurrences";
import { selectRuleContext, selectWorkingRules } from "../../Redux/selectors/rules";
import { sliceOf } from "../../Redux/storage/format";
import { DAY, HOUR, utcDayAt } from "../../Timekeeping/days";
import { historyIn } from "../support/storedDocuments";

const USER_SLICES = [
  "settings",
  "rules",
  "khatma",
  "pastKhatmas",
  "adhkar",
  "phrases",
  "dhikr",
  "tasks",
  "mosque",
  "ramadan",
];

export const storedRecords = (phone, kind) => [...historyIn(phone.entries, kind), ...(phone.stored(kind)?.live ?? [])];

/** Records that claim a shield at a moment when the phone was seen without it, or in the future. */
export const inventedRecords = ({ seen, hasBadClock, trueNow }, records) =>
  records.filter(
    ({ id, blocked, wasHeldToEnd, expiresAt }) =>
      !hasBadClock &&
      ((wasHeldToEnd && expiresAt > trueNow) ||
        blocked.some(
          ([from, to]) =>
            to > trueNow || seen.some(({ at, shielding }) => from < at && at < to && !shielding.includes(id)),
        )),
  );

/** Each gives what breaks its promise. They are checked after every step. */
export const INVARIANTS = {
  "no shield without a block that can be ended": ({ state, shielding, isInStep }) =>
    shielding.filter((id) => isInStep && !selectActiveBlocks(state).some(({ ids }) => ids.includes(id))),

  "a block that was skipped is gone": ({ world, shielding, isInStep }) =>
    shielding.filter((id) => isInStep && world.justSkipped.includes(id)),

  "no shield outlasts a wake-up after its end": ({ native }) =>
    native.stores.filter(({ expiresAt }) => expiresAt <= native.lastWake),

  "whatever is due is shielded after each wake-up": ({ phone, promised, native, shielding }) => {
    if (!promised || phone.now > promised.clock.now + 89 * DAY) return [];
    const due = windowsBetween(
      selectWorkingRules(promised),
      promised.rules.pause,
      selectRuleContext(promised),
      phone.now,
      phone.now + 1,
    );
    return due.filter((window) => {
      const own = promised.occurrences.live.filter(({ id }) => windowIdOf(id) === window.id);
      // A "Later" holds on the phone even if the app failed to store it.
      const laters = [
        ...own.map(({ later }) => later),
        ...native.postponed.filter(({ id }) => windowIdOf(id) === window.id),
      ];
      const from = Math.max(window.startsAt, ...laters.map((later) => later?.until ?? 0));
      const isExcused =
        selectIsDone(promised, window) ||
        // A running Firm block keeps its own end, though a journey has moved its window.
        own.some(({ final, state, expiresAt }) => final || (state === "active" && expiresAt <= phone.now)) ||
        native.lifted.some(({ id }) => windowIdOf(id) === window.id);
      return native.lastWake >= from && !isExcused && !shielding.some((id) => windowIdOf(id) === window.id);
    });
  },

  "a wake-up is always registered": ({ promised, native }) => (promised && !native.hasDailyActivity ? ["none"] : []),

  "history holds only what happened": ({ world, state, isInStep }) =>
    isInStep ? inventedRecords(world, state.occurrences.live) : [],

  "nothing completed is revived": ({ world, state, shielding, isInStep }) =>
    [...shielding, ...selectActive(state).map(({ id }) => id)].filter((id) => isInStep && world.ended.has(id)),

  "the screen shows what storage holds": ({ phone, state }) =>
    USER_SLICES.filter(
      (name) =>
        phone.isRunning() &&
        state.storage.status === "ready" &&
        phone.stored(name) &&
        !isDeepStrictEqual(sliceOf(name).schema.parse(phone.stored(name)), state[name]),
    ),

  "stored data always opens": ({ state }) => Object.keys(state.recovery.losses),

  "the platform's limits are kept": ({ phone, state, native, isInStep }) =>
    [
      native.activities.length > 18 && "activities",
      isInStep && native.blocks.some(({ startsAt }) => startsAt > state.clock.now + 48 * HOUR) && "48 hours",
      phone.reminders.length > 60 && "reminders",
      new Set(phone.reminders.map(({ id }) => id)).size < phone.reminders.length && "reminder ids",
      isInStep && phone.reminders.some(({ at }) => at <= state.clock.now) && "a reminder in the past",
    ].filter(Boolean),
};

/** Notes what storage holds, and gives what it once held and has lost. Only days beyond the newest 400, and what a wrong clock produced, may go. */
export const lostRecords = ({ phone, ended, reopened, kept, hasBadClock, trueNow }) => {
  const occurrences = storedRecords(phone, "occurrences");
  const [oldestDay = ""] = [...new Set(occurrences.map(({ date }) => date))].sort().slice(-400, -399);
  const finals = new Map(occurrences.filter(({ final }) => final && !hasBadClock).map(({ id, date }) => [id, date]));
  const others = new Set([
    // A day of a daily task that is still to come goes when a wrong clock is put right.
    ...storedRecords(phone, "tasks").flatMap(({ id, date, repeatDaily }) =>
      repeatDaily && (hasBadClock || date > utcDayAt(trueNow - DAY)) ? [] : id,
    ),
    ...Object.keys(phone.stored("khatma")?.pages ?? {}),
  ]);
  finals.forEach((date, id) => ended.set(id, date));
  others.forEach((id) => kept.add(id));
  // A record takes the next id when the journal tells of an earlier block with its own.
  const isStored = (id) => finals.has(id) || finals.has(`${id}~2`);
  return [
    ...[...ended].filter(([id, date]) => date >= oldestDay && !isStored(id) && !reopened.has(id)),
    ...[...kept].filter((id) => !others.has(id)),
  ];
};
