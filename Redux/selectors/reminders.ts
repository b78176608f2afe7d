import { blocksOf } from "../../Blocking/blocks";
import { pausedUntil } from "../../Blocking/rule";
import { blockTitle } from "../../Blocking/titles";
import type { Reminder } from "../../Services/reminders";
import { addDays, HOUR } from "../../Timekeeping/days";
import { nameOnDay, prayersAfter } from "../../Timekeeping/timetable";
import { clockTimeAt, dayAt, instantOf } from "../../Timekeeping/zone";
import type { RootState } from "../state";
import { selectCoverageEnd } from "./plan";
import { selectRulesById } from "./rules";
import { selectTimedTasks } from "./tasks";
import { selectLocalTimes } from "./timetable";
import { selectWording } from "./wording";

/** iOS keeps 64 pending notifications; the rest are left for the shield's. */
const MAX_REMINDERS = 60;
const PRAYER_DAYS = 12;

type Source = (state: RootState, now: number) => Reminder[];

const prayers: Source = (state, now) => {
  const [{ zone, timetable }, { t, time, joined }] = [selectLocalTimes(state), selectWording(state)];
  return (timetable ? prayersAfter(timetable, zone, now, PRAYER_DAYS) : [])
    .filter(({ at }) => at >= pausedUntil(state.rules.pause, "prayer"))
    .map(({ prayer, date, at }) => ({
      id: `prayer_${date}_${prayer}`,
      at,
      title: t("completion.due", { prayer: t(`worship.${nameOnDay(prayer, date)}`) }),
      body: joined(time(at), state.settings.place?.cityName),
      screen: "Home",
    }));
};

const blocks: Source = (state) => {
  const wording = selectWording(state);
  const coming = state.occurrences.live.filter((each) => each.state === "scheduled" && each.handedAt !== null);
  return blocksOf(coming, selectRulesById(state))
    .filter(
      ({ type, startsAt, dueAt }) => !(type === "prayer" && startsAt === dueAt && state.settings.reminders.prayers),
    )
    .map((block) => ({
      id: `block_${block.key}`,
      at: block.startsAt,
      title: blockTitle(block, block.rule, wording),
      body: wording.t(block.type === "prayer" ? "reminders.beforePrayer" : "reminders.block", {
        time: wording.time(block.dueAt),
      }),
      screen: "Completion",
    }));
};

const tasks: Source = (state) =>
  selectTimedTasks(state).map(({ id, title, date, at }) => ({
    id: `task_${id}_${date}`,
    at,
    title,
    body: selectWording(state).t("reminders.task"),
    screen: "Tasks",
  }));

/** Two hours before blocking runs out, or the evening before where that would be at night. */
const coverage: Source = (state, now) => {
  const [end, { zone }, { t }] = [selectCoverageEnd(state), state.clock, selectWording(state)];
  if (end === undefined) return [];
  const ahead = end - 2 * HOUR;
  const evening = instantOf(zone, addDays(dayAt(zone, ahead), clockTimeAt(zone, ahead) < "08:00" ? -1 : 0), "21:00");
  const at = [Math.min(ahead, evening), ahead].find((moment) => moment > now) ?? end;
  // A pause that ends in between has its own reminder to open the app.
  const resumesAt = state.rules.pause?.until ?? 0;
  if (at <= resumesAt && resumesAt <= end) return [];
  return [{ id: "coverage", at, title: t("reminders.coverageTitle"), body: t("reminders.coverage"), screen: "Home" }];
};

const pauseEnd: Source = (state) => {
  const [at, { t }] = [state.rules.pause?.until, selectWording(state)];
  return at ? [{ id: "pause", at, title: t("reminders.pauseTitle"), body: t("reminders.pause"), screen: "Home" }] : [];
};

/** Soonest first. The two that keep blocking alive always have a place. */
export const selectReminders: Source = (state, now) => {
  const wanted = state.settings.reminders;
  const from = (...sources: (Source | false)[]) =>
    sources.flatMap((source) => (source ? source(state, now) : [])).filter(({ at }) => at > now);
  const bySoonest = (a: Reminder, b: Reminder) => a.at - b.at;
  const routine = from(wanted.prayers && prayers, wanted.blocks && blocks, wanted.tasks && tasks).sort(bySoonest);
  return [...from(wanted.coverage && coverage, pauseEnd), ...routine].slice(0, MAX_REMINDERS).sort(bySoonest);
};

/*
The notifications to come: prayer times, block starts, timed tasks, the end of a pause and the end of coverage.
*/
