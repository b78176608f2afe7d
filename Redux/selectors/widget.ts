import { urlOf } from "../../Services/links";
import type { MessageFace, WidgetEntry, WidgetStar } from "../../Services/widgets";
import { PALETTES } from "../../Theme";
import { addDays, daysFrom, type Day } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { PRAYERS, TIME_NAMES } from "../../Timekeeping/methods";
import { nameOnDay, prayersAfter, type Timetable } from "../../Timekeeping/timetable";
import { startOfDay } from "../../Timekeeping/zone";
import { runsOf } from "../../Worship/khatma";
import type { DuePrayer } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectCurrentPrayer, selectDuePrayer, selectIsPrayed, selectMark } from "./prayers";
import { selectPortionOn } from "./quranPortion";
import { selectFast } from "./ramadan";
import { selectLocalTimes } from "./timetable";
import { selectDigits, selectWording } from "./wording";

/** Locales that iOS lists, chosen only for their digits. */
const LOCALES = { arabic: "ar_EG", western: "en_US" };

const selectLook = (state: RootState) => {
  const { base, text, soft, accent } = PALETTES[state.settings.color];
  return {
    colors: { base, text, soft, accent },
    locale: LOCALES[selectDigits(state)],
    isRtl: selectWording(state).isRtl,
  };
};

export const selectMessageFace = (state: RootState, reason: "noPlace" | "ended"): MessageFace => {
  const { t } = selectWording(state);
  return { ...selectLook(state), url: urlOf("home"), message: t(`widget.${reason}`), brief: t("widget.open") };
};

const selectPages = (state: RootState, day: Day) => {
  const unpaused = { ...state, rules: { ...state.rules, pause: null } };
  const [{ isSet, left }, { t, n }] = [selectPortionOn(unpaused, day), selectWording(state)];
  const [run, ...others] = runsOf(left);
  if (!run) return isSet ? t("widget.pagesRead") : "";
  if (others.length) return t("khatma.leftToday", { count: left.length });
  return left.length > 1
    ? t("widget.pages", { range: n(`${run.first}–${run.last}`) })
    : t("widget.page", { page: run.first });
};

const selectTimes = (state: RootState, timetable: Timetable, date: Day, at: number) => {
  const { t, shortTime, joined } = selectWording(state);
  const nameOf = ({ prayer, date }: Omit<DuePrayer, "dueAt">) => t(`worship.${nameOnDay(prayer, date)}`);
  // Through their memos, the selectors would keep every instant for good.
  const current = selectCurrentPrayer.resultFunc(selectLocalTimes(state), date, at);
  const fast = selectFast.resultFunc(timetable, date, at, state.settings.hijriOffset);
  const [coming] = prayersAfter(timetable, state.clock.zone, at, 1);
  if (!coming) return undefined;
  const owed = current && !selectMark(state, current) ? current : undefined;
  const to = owed?.endsAt ?? coming.at;
  return {
    headline:
      fast?.at === to
        ? t(`widget.${fast.name}`)
        : t(owed ? "widget.endsIn" : "widget.in", { prayer: nameOf(owed ?? coming) }),
    countdown: { from: at, to },
    next: { name: fast ? t(`calendar.${fast.name}`) : nameOf(coming), time: shortTime((fast ?? coming).at) },
    // Today's, even while last night's Isha is owed: yesterday's Fajr would be a wrong time to eat suhoor by.
    stars: PRAYERS.map((prayer): WidgetStar => {
      const due = selectDuePrayer(state, date, prayer);
      const [name, time, isPrayed] = [nameOf(due), shortTime(timetable(date)[prayer]), selectIsPrayed(state, due)];
      return {
        name,
        time,
        state: isPrayed ? "prayed" : prayer === owed?.prayer && date === owed.date ? "owed" : "plain",
        spoken: joined(name, time, isPrayed && t("widget.prayed")),
      };
    }),
  };
};

/** A face from the day's start (or from now), and from each of its prayers and its sunrise. */
export const selectEntriesOn = (state: RootState, timetable: Timetable, day: Day): WidgetEntry[] => {
  const [{ zone, now }, { n, hijriMonth }] = [state.clock, selectWording(state)];
  const [start, end] = [Math.max(now, startOfDay(zone, day)), startOfDay(zone, addDays(day, 1))];
  const hijri = hijriDateFor(day, state.settings.hijriOffset);
  const ofDay = {
    ...selectLook(state),
    url: urlOf("block"),
    hijri: `${n(hijri.day)} ${hijriMonth(hijri.month)}`,
    pages: selectPages(state, day),
    pagesUrl: urlOf("reader"),
  };
  const changes = daysFrom(addDays(day, -1), 3)
    .flatMap((date) => TIME_NAMES.map((name) => timetable(date)[name]))
    .filter((at) => at > start && at < end);
  return [...new Set([start, ...changes])]
    .sort((a, b) => a - b)
    .flatMap((at) => {
      const times = selectTimes(state, timetable, day, at);
      return times ? { at, face: { ...ofDay, ...times } } : [];
    });
};

/*
What the widgets will show at each moment if nothing is done. Others can see them, so they know of no pause.
*/
