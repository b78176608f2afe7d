import { blocksOf, type Block } from "../../Blocking/blocks";
import { kindOf } from "../../Blocking/kinds/kinds";
import { isPostponed } from "../../Blocking/occurrence";
import { isPausedOn } from "../../Blocking/pause";
import { blockTitle } from "../../Blocking/titles";
import type { Reminder } from "../../Services/reminders";
import { addDays, daysFrom, MINUTE } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { nameOnDay, type Timetable } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import { endOfPrayer, type DuePrayer } from "../../Worship/prayers";
import { ramadanYearOn } from "../../Worship/ramadan";
import { MINUTES_BEFORE_END } from "../slices/alerts";
import type { RootState } from "../state";
import { selectLastRing, selectNotifiedRings } from "./alarm";
import { selectActive, selectUpcoming } from "./occurrences";
import { selectIsPrayed, selectMark } from "./prayers";
import { selectActionsAt } from "./reminderActions";
import { selectRulesById } from "./rules";
import { selectTimedTasks } from "./tasks";
import { selectTimetable } from "./timetable";
import { selectWording } from "./wording";

/** iOS keeps 64 pending notifications; the rest are left for the shield's. */
const MAX_REMINDERS = 60;
const PRAYER_DAYS = 12;
const WORD_BEFORE_END = MINUTES_BEFORE_END * MINUTE;
const EVENING = "20:00";

type Source = (state: RootState, now: number) => Reminder[];

/** The prayers from yesterday's on that are unmarked, and whose alert is neither off nor paused. */
const alertedPrayers = (state: RootState, timetable: Timetable, daysAhead: number): DuePrayer[] =>
  daysFrom(addDays(state.clock.today, -1), daysAhead + 2)
    .filter((date) => !isPausedOn(state.rules.pause, "alerts", date))
    .flatMap((date) => PRAYERS.map((prayer) => ({ date, prayer, dueAt: timetable(date)[prayer] })))
    .filter((due) => state.alerts.prayers[due.prayer] !== "off" && !selectIsPrayed(state, due));

const aboutPrayer = (state: RootState, { date, prayer, dueAt }: DuePrayer, at: number) => {
  const modes = state.alerts.prayers;
  // With every prayer's alert off, a block's notification is the only call, and keeps its sound.
  const isSilent = modes[prayer] !== "sound" && PRAYERS.some((each) => modes[each] !== "off");
  const due = { date, prayer, dueAt };
  return { at, isSilent, isTimeSensitive: true, prayer: due, actions: selectActionsAt(state, due, at) };
};

const prayers: Source = (state, now) => {
  const [timetable, { t, time, joined }] = [selectTimetable(state), selectWording(state)];
  return (timetable ? alertedPrayers(state, timetable, PRAYER_DAYS) : [])
    .filter(({ dueAt }) => dueAt > now)
    .map((due) => ({
      ...aboutPrayer(state, due, due.dueAt),
      id: `prayer_${due.date}_${due.prayer}`,
      title: t("completion.due", { prayer: t(`worship.${nameOnDay(due.prayer, due.date)}`) }),
      body: joined(
        due.prayer === "maghrib" && !!ramadanYearOn(due.date, state.settings.hijriOffset) && t("ramadan.iftar"),
        time(due.dueAt),
        state.settings.place?.cityName,
      ),
      screen: "Home",
    }));
};

/** Only through tomorrow: someone who has stopped marking prayers is not told so five times a day. */
const endings: Source = (state) => {
  const [timetable, { t, time }] = [selectTimetable(state), selectWording(state)];
  if (!timetable) return [];
  return alertedPrayers(state, timetable, 1).flatMap((due) => {
    const { date, prayer, dueAt } = due;
    const end = endOfPrayer(timetable, date, prayer);
    // Isha's time lasts until Fajr, when its word would wake the user.
    const midnight = Math.floor((timetable(date).maghrib + end) / 2 / MINUTE) * MINUTE;
    const isAtMidnight = prayer === "isha" && midnight - WORD_BEFORE_END > dueAt;
    const limit = isAtMidnight ? midnight : end;
    const about = aboutPrayer(state, due, limit - WORD_BEFORE_END);
    if (about.at <= dueAt || selectMark(state, due) || isPausedOn(state.rules.pause, "prayer", date)) return [];
    return {
      ...about,
      actions: about.actions.filter((action) => action !== "later"),
      id: `ending_${date}_${prayer}`,
      title: t("reminders.endingTitle", { prayer: t(`worship.${prayer}`) }),
      body: t(isAtMidnight ? "reminders.midnight" : "reminders.ending", { time: time(limit) }),
      screen: "Home",
    };
  });
};

const aboutBlock = (state: RootState, block: Block, at: number) => ({
  ...(block.type === "prayer" ? aboutPrayer(state, block, at) : { at, isTimeSensitive: true }),
  title: blockTitle(block, selectWording(state)),
  screen: "Completion" as const,
});

const blocks: Source = (state) => {
  const { t, time } = selectWording(state);
  const hasOwnAlert = (block: Block) =>
    block.type === "prayer" && block.startsAt === block.dueAt && state.alerts.prayers[block.prayer] !== "off";
  return blocksOf(state.sync.hasPlanFailed ? [] : selectUpcoming(state), selectRulesById(state))
    .filter((block) => !hasOwnAlert(block))
    .map((block) => ({
      ...aboutBlock(state, block, block.startsAt),
      id: `block_${block.key}`,
      body: t(`reminders.${kindOf(block).worship}`, { end: time(block.expiresAt), time: time(block.dueAt) }),
    }));
};

/** Blocks that come back after "Later". */
const returns: Source = (state, now) => {
  const postponed = selectActive(state).filter(
    (each) => isPostponed(each, now) && !isPostponed(each, each.expiresAt - 1),
  );
  return blocksOf(postponed, selectRulesById(state)).map((block) => ({
    ...aboutBlock(state, block, block.later?.until ?? now),
    id: `return_${block.key}`,
    body: selectWording(state).t("reminders.back"),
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
  const at = pause?.endsOn && instantOf(state.clock.zone, addDays(pause.endsOn, -1), EVENING);
  return at ? [{ id: "pause", at, title: t("reminders.pauseTitle"), body: t("reminders.pause"), screen: "Home" }] : [];
};

const rings: Source = (state) =>
  selectNotifiedRings(state).map(({ date, at, title }) => ({
    id: `alarm_${date}`,
    at,
    title,
    body: selectWording(state).t("alarm.wake"),
    screen: "Home",
    isTimeSensitive: true,
  }));

/** Three evenings before the last ring, and on the evening after it. */
const ringsEnd: Source = (state) => {
  const [last, { t, date }] = [selectLastRing(state), selectWording(state)];
  if (!last) return [];
  return [3, 0].map((daysBefore) => ({
    id: `alarmEnd_${daysBefore}`,
    at: instantOf(state.clock.zone, addDays(last.date, -daysBefore), EVENING),
    title: t("alarm.endTitle"),
    body: t("alarm.end", { date: date(last.date, "weekdayDayMonth") }),
    screen: "Home",
  }));
};

/** Soonest first. The alarm and the end of a pause always have a place. */
export const selectReminders: Source = (state, now) => {
  const wanted = state.alerts;
  const from = (...sources: (Source | false)[]) =>
    sources.flatMap((source) => (source ? source(state, now) : [])).filter(({ at }) => at > now);
  const bySoonest = (a: Reminder, b: Reminder) => a.at - b.at;
  const routine = from(
    prayers,
    wanted.beforeEnd && endings,
    wanted.blocks && blocks,
    wanted.blocks && returns,
    wanted.tasks && tasks,
  ).sort(bySoonest);
  return [...from(pauseEnd, rings, ringsEnd), ...routine].slice(0, MAX_REMINDERS).sort(bySoonest);
};

/*
The notifications to come: prayer times, blocks, timed tasks, the alarm and the end of a pause.
*/
