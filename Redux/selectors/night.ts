import type { Appearance } from "../../Theme";
import { addDays } from "../../Timekeeping/days";
import type { RootState } from "../state";
import { selectTimetable } from "./timetable";

/** Without a place there is no Maghrib, so the phone decides. */
export const selectIsNight = (
  state: RootState,
  isPhoneDark: boolean,
  appearance: Appearance = state.settings.appearance,
): boolean => {
  if (appearance === "night" || appearance === "day") return appearance === "night";
  const timetable = appearance === "sunset" && selectTimetable(state);
  if (!timetable) return isPhoneDark;
  const { now, today } = state.clock;
  // Far north, yesterday's sun can set after midnight.
  return ![today, addDays(today, -1)].some((day) => now >= timetable(day).sunrise && now < timetable(day).maghrib);
};

/*
Whether the app wears its night colours.
*/
