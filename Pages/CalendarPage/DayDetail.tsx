import { memo } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectTimetable } from "../../Redux/selectors/timetable";
import { SPACE } from "../../Theme";
import type { CalendarDay } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { useWording } from "../Components/hooks/appContext";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import PrayerStrip from "../Components/Place/PrayerStrip";
import Card from "../Components/Ui/Card";
import Label from "../Components/Ui/Label";
import ListHeading from "../Components/Ui/ListHeading";
import Notice from "../Components/Ui/Notice";
import { SIGNS } from "./signs";

const DayDetail = ({ date, hijri }: CalendarDay) => {
  const wording = useWording();
  const { t, time } = wording;
  const times = useAppSelector(selectTimetable)?.(date);
  const observance = observanceOn(hijri);

  return (
    <>
      <ListHeading title={wording.date(date, "weekdayDayMonth")} note={wording.hijri(hijri)} />
      {times ? (
        <Card style={styles.times}>
          <PrayerStrip date={date} times={times} />
          <Label kind="caption" tone="soft" centered>
            {t("calendar.sunrise", { time: time(times.sunrise) })}
          </Label>
        </Card>
      ) : (
        <PlaceNotice />
      )}
      {observance && (
        <Notice icon={SIGNS[observance]} title={t(`calendar.${observance}`)} text={t(`calendar.${observance}Note`)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ times: { gap: 0, padding: SPACE.s } });

export default memo(DayDetail);

/*
The chosen day: both its dates, its prayer times, and what it is known for.
*/
