import { blocksOf } from "../../Blocking/blocks";
import { kindOf } from "../../Blocking/kinds/kinds";
import { isPausedOn } from "../../Blocking/pause";
import { blockTitle } from "../../Blocking/titles";
import type { Reminder } from "../../Services/reminders";
import { addDays } from "../../Timekeeping/days";
import { nameOnDay, prayersAfter } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import type { RootState } from "../state";
import { selectUpcoming } from "./occurrences";
import { selectIsPrayed } from "./prayers";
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
    .filter(
      ({ prayer, date, at }) =>
        !isPausedOn(state.rules.pause, "alerts", date) && !selectIsPrayed(state, { prayer, date, dueAt: at }),
    )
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
  return blocksOf(state.sync.hasPlanFailed ? [] : selectUpcoming(state), selectRulesById(state))
    .filter(
      ({ type, startsAt, dueAt }) => !(type === "prayer" && startsAt === dueAt && state.settings.reminders.prayers),
    )
    .map((block) => ({
      id: `block_${block.key}`,
      at: block.startsAt,
      title: blockTitle(block, wording),
      body: wording.t(`reminders.${kindOf(block).worship}`, {
        end: wording.time(block.expiresAt),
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

const pauseEnd: Source = (state) => {
  const [{ pause }, { t }] = [state.rules, selectWording(state)];
  const at = pause?.endsOn && instantOf(state.clock.zone, addDays(pause.endsOn, -1), "20:00");
  return at ? [{ id: "pause", at, title: t("reminders.pauseTitle"), body: t("reminders.pause"), screen: "Home" }] : [];
};

/** Soonest first. The end of a pause always has a place. */
export const selectReminders: Source = (state, now) => {
  const wanted = state.settings.reminders;
  const from = (...sources: (Source | false)[]) =>
    sources.flatMap((source) => (source ? source(state, now) : [])).filter(({ at }) => at > now);
  const bySoonest = (a: Reminder, b: Reminder) => a.at - b.at;
  const routine = from(wanted.prayers && prayers, wanted.blocks && blocks, wanted.tasks && tasks).sort(bySoonest);
  return [...from(pauseEnd), ...routine].slice(0, MAX_REMINDERS).sort(bySoonest);
};

/*
The notifications to come: prayer times, block starts, timed tasks and the end of a pause.
*/
