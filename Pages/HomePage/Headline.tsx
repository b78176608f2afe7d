import { shallowEqual } from "react-redux";
import { StyleSheet, View } from "react-native";
import DayBar from "./DayBar";

import { useAppSelector } from "../../Redux/hooks";
import { selectCurrentPrayer, selectOwedPrayer } from "../../Redux/selectors/prayers";
import { selectFast } from "../../Redux/selectors/ramadan";
import { selectNextPrayer, selectTimetable } from "../../Redux/selectors/timetable";
import { selectWasKept } from "../../Redux/selectors/today";
import { SPACE } from "../../Theme";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { nameOnDay } from "../../Timekeeping/timetable";
import { iqamaAt } from "../../Worship/mosque";
import type { DuePrayer } from "../../Worship/prayers";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import PrayerStars from "../Components/Prayers/PrayerStars";
import Countdown from "../Components/Ui/Countdown";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";

const Dates = () => {
  const { t, date, hijri } = useWording();
  const today = useToday();
  const hijriOffset = useAppSelector(({ settings }) => settings.hijriOffset);
  const dates = {
    weekday: date(today, "weekday"),
    hijri: hijri(hijriDateFor(today, hijriOffset)),
    gregorian: date(today, "full"),
  };
  return <Hint centered>{t("home.dates", dates)}</Hint>;
};

const Headline = () => {
  const { t, shortTime, joined } = useWording();
  const today = useToday();
  const timetable = useAppSelector(selectTimetable);
  const city = useAppSelector(({ settings }) => settings.place?.cityName);
  const current = useAppSelector(selectCurrentPrayer, shallowEqual);
  const owed = useAppSelector(selectOwedPrayer, shallowEqual);
  const next = useAppSelector(selectNextPrayer, shallowEqual);
  const fast = useAppSelector(selectFast, shallowEqual);
  const wasKept = useAppSelector((state) => !!owed && selectWasKept(state, owed));
  const lead = owed ?? (next && { ...next, dueAt: next.at });
  const iqama = useAppSelector(({ mosque, clock }) => lead && iqamaAt(mosque, lead, clock.zone));
  const title = (text: string) => (
    <Label role="heading" kind="display" centered>
      {text}
    </Label>
  );
  if (!timetable || !next)
    return (
      <View style={styles.header}>
        <Dates />
        {title(t("common.appName"))}
      </View>
    );

  // Far north, a prayer of yesterday can still be to come after midnight.
  const day = owed?.date ?? (next.date < today ? next.date : today);
  const nameOf = ({ prayer, date }: Omit<DuePrayer, "dueAt">) => t(`worship.${nameOnDay(prayer, date)}`);
  const sunrise = { name: t("worship.sunrise"), at: timetable(next.date).sunrise };
  const from = current ? { name: owed ? "" : nameOf(current), at: current.dueAt } : sunrise;
  const to = owed?.prayer === "fajr" ? sunrise : { name: nameOf(next), at: next.at };
  const leadingFast = (!owed || wasKept) && fast?.at === next.at && fast;
  const countdown = leadingFast ? (`ramadan.${leadingFast.name}Lead` as const) : owed ? "home.endsIn" : "home.in";

  return (
    <View style={styles.header}>
      <Dates />
      {title(leadingFast ? t(`ramadan.${leadingFast.name}`) : nameOf(owed ?? next))}
      <Countdown kind="strong" centered to={to.at} say={(duration) => t(countdown, { duration })} />
      <DayBar from={from} to={to} />
      <PrayerStars date={day} />
      <Line style={styles.notes}>
        <Hint typed>{city}</Hint>
        {to === sunrise ? (
          <Countdown
            kind="small"
            tone="soft"
            to={next.at}
            say={(duration) => t("home.nextIn", { prayer: nameOf(next), duration })}
          />
        ) : (
          from !== sunrise && <Hint>{`${sunrise.name} ${shortTime(sunrise.at)}`}</Hint>
        )}
        {lead && !!iqama && iqama > lead.dueAt && !wasKept && (
          <Hint>
            {t(nameOnDay(lead.prayer, lead.date) === "jumuah" ? "iqama.khutbaAt" : "iqama.iqamaAt", {
              time: shortTime(iqama),
            })}
          </Hint>
        )}
        {fast && !leadingFast && (
          <Countdown
            kind="small"
            tone="accent"
            to={fast.at}
            say={(duration) => t(`ramadan.${fast.name}In`, { duration })}
          />
        )}
        {!!fast?.night && (
          <Hint tone="accent" centered>
            {joined(t("ramadan.lastTen"), t("ramadan.night", { number: fast.night }))}
          </Hint>
        )}
      </Line>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.s },
  notes: { justifyContent: "center", columnGap: SPACE.l, rowGap: 0 },
});

export default Headline;

/*
Both dates, the prayer that is owed or else the next, and the five stars. In Ramadan, suhoor and iftar.
*/
