import { createSelector } from "@reduxjs/toolkit";

import { wordingFor, type Language } from "../../Language/wording";
import { daysBetween } from "../../Timekeeping/days";
import { clockTimeAt, dayAt } from "../../Timekeeping/zone";
import type { RootState } from "../state";

const selectLanguage = ({ settings, clock }: RootState): Language => settings.language ?? (clock.isRtl ? "ar" : "en");

export const selectDigits = (state: RootState) =>
  state.settings.digits ?? (selectLanguage(state) === "ar" ? "arabic" : "western");

const selectWords = createSelector(
  [selectLanguage, selectDigits, ({ clock }: RootState) => clock.uses24Hour],
  (language, digits, uses24Hour) => wordingFor({ language, digits, uses24Hour }),
);

export const selectWording = createSelector(
  [selectWords, ({ clock }: RootState) => clock.zone, ({ clock }: RootState) => clock.today],
  (words, zone, today) => {
    const time = (at: number) => words.clock(clockTimeAt(zone, at));
    return {
      ...words,
      /** "2:37 PM". */
      time,
      /** "2:37". */
      shortTime: (at: number) => words.shortClock(clockTimeAt(zone, at)),
      /** The time, with its day unless that is today. */
      moment: (at: number) => {
        const date = dayAt(zone, at);
        const ahead = daysBetween(today, date);
        if (ahead === 0) return time(at);
        const day =
          ahead === 1 ? words.t("time.tomorrow") : words.date(date, ahead > 1 && ahead < 7 ? "weekday" : "dayMonth");
        return words.t("time.dayAndTime", { day, time: time(at) });
      },
    };
  },
);

export type LocalWording = ReturnType<typeof selectWording>;

/*
The user's language, digits and clock. It comes from the store so that shields and reminders have it with no screen.
*/
