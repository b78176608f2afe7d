import { addDays, HOUR } from "../../Timekeeping/days";
import type { RootState } from "../state";
import { selectTimetable } from "./timetable";

/** Without a place there is no Maghrib, so the phone decides. */
export const selectIsUsuallyNight = (state: RootState, isPhoneDark: boolean): boolean => {
  const { appearance } = state.settings;
  if (appearance === "night" || appearance === "day") return appearance === "night";
  const timetable = appearance === "sunset" && selectTimetable(state);
  if (!timetable) return isPhoneDark;
  const { now, today } = state.clock;
  // Far north, yesterday's sun can set after midnight.
  return ![today, addDays(today, -1)].some((day) => now >= timetable(day).sunrise && now < timetable(day).maghrib);
};

const SWITCH_HOLDS = 8 * HOUR;

export const selectIsNight = (state: RootState, isPhoneDark: boolean): boolean => {
  const { nightSwitch } = state.settings;
  return nightSwitch && Math.abs(state.clock.now - nightSwitch.at) < SWITCH_HOLDS
    ? nightSwitch.isNight
    : selectIsUsuallyNight(state, isPhoneDark);
};

/*
Whether the app wears its night colours.
*/
