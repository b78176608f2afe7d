import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../Redux/hooks";
import { selectNextPrayer } from "../../Redux/selectors/timetable";
import { SPACE } from "../../Theme";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { nameOnDay } from "../../Timekeeping/timetable";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import TodaysTimes from "../Components/Place/TodaysTimes";
import Countdown from "../Components/Ui/Countdown";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";

const NextPrayer = () => {
  const { t, date, hijri, joined } = useWording();
  const today = useToday();
  const next = useAppSelector(selectNextPrayer, shallowEqual);
  const city = useAppSelector(({ settings }) => settings.place?.cityName);
  const hijriOffset = useAppSelector(({ settings }) => settings.hijriOffset);
  const dates = {
    weekday: date(today, "weekday"),
    hijri: hijri(hijriDateFor(today, hijriOffset)),
    gregorian: date(today, "full"),
  };

  return (
    <View style={styles.header}>
      <Hint centered>{t("home.dates", dates)}</Hint>
      <Label role="heading" kind="display" centered>
        {next ? t(`worship.${nameOnDay(next.prayer, next.date)}`) : t("common.appName")}
      </Label>
      {next && (
        <Countdown
          kind="strong"
          centered
          to={next.at}
          say={(duration) => joined(t("home.in", { duration }), city)}
          style={styles.countdown}
        />
      )}
      <TodaysTimes />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xl, paddingBottom: SPACE.l },
  countdown: { marginBottom: SPACE.m },
});

export default NextPrayer;

/*
Both dates, the next prayer with its countdown, and today's times.
*/
