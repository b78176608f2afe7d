import { urlOf } from "../../Services/links";
import type { MessageFace, WidgetEntry, WidgetStar } from "../../Services/widgets";
import { PALETTES } from "../../Theme";
import { addDays, daysFrom, type Day } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { PRAYERS, TIME_NAMES, type Prayer } from "../../Timekeeping/methods";
import { nameOnDay, type Timetable } from "../../Timekeeping/timetable";
import { startOfDay } from "../../Timekeeping/zone";
import { runsOf } from "../../Worship/khatma";
import type { DuePrayer } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectDuePrayer, selectIsPrayed, selectOwedPrayer } from "./prayers";
import { selectPortionOn } from "./quranPortion";
import { selectFast } from "./ramadan";
import { selectNextPrayer } from "./timetable";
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

/** The state as it will be at that time if nothing is done. Others can see a widget, so it knows of no pause. */
const stateAt = (state: RootState, today: Day, now: number): RootState => ({
  ...state,
  clock: { ...state.clock, today, now },
  rules: { ...state.rules, pause: null },
});

const selectPages = (state: RootState) => {
  const [{ isSet, left }, { t, n }] = [selectPortionOn(state, state.clock.today), selectWording(state)];
  const [run, ...others] = runsOf(left);
  if (!run) return isSet ? t("widget.pagesRead") : "";
  if (others.length) return t("khatma.leftToday", { count: left.length });
  return left.length > 1
    ? t("widget.pages", { range: n(`${run.first}–${run.last}`) })
    : t("widget.page", { page: run.first });
};

const selectTimes = (state: RootState, timetable: Timetable, coming: { prayer: Prayer; date: Day; at: number }) => {
  const { t, shortTime, joined } = selectWording(state);
  const nameOf = ({ prayer, date }: Omit<DuePrayer, "dueAt">) => t(`worship.${nameOnDay(prayer, date)}`);
  const [owed, fast] = [selectOwedPrayer(state), selectFast(state)];
  const to = owed?.endsAt ?? coming.at;
  // Even while last night's Isha is owed: yesterday's Fajr would be a wrong time to eat suhoor by.
  const date = state.clock.today;
  return {
    headline:
      fast?.at === to
        ? t(`widget.${fast.name}`)
        : t(owed ? "widget.endsIn" : "widget.in", { prayer: nameOf(owed ?? coming) }),
    countdown: { from: state.clock.now, to },
    next: { name: fast ? t(`calendar.${fast.name}`) : nameOf(coming), time: shortTime((fast ?? coming).at) },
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
    pages: selectPages(stateAt(state, day, start)),
    pagesUrl: urlOf("reader"),
  };
  const changes = daysFrom(addDays(day, -1), 3)
    .flatMap((date) => TIME_NAMES.map((name) => timetable(date)[name]))
    .filter((at) => at > start && at < end);
  return [...new Set([start, ...changes])]
    .sort((a, b) => a - b)
    .flatMap((at) => {
      const then = stateAt(state, day, at);
      const coming = selectNextPrayer(then);
      return coming ? { at, face: { ...ofDay, ...selectTimes(then, timetable, coming) } } : [];
    });
};

/*
What the widgets will show at each moment, by the same selectors as Home.
*/
