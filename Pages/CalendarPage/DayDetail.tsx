import { memo } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectTimetable } from "../../Redux/selectors/timetable";
import { SPACE } from "../../Theme";
import type { CalendarDay } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import Button from "../Components/Button";
import Card from "../Components/Card";
import { useWording } from "../Components/hooks";
import Label from "../Components/Label";
import ListHeading from "../Components/ListHeading";
import Notice from "../Components/Notice";
import PrayerStrip from "../Components/PrayerStrip";
import { useRoutes } from "../Components/routes";
import { SIGNS } from "./signs";

const DayDetail = ({ date, hijri }: CalendarDay) => {
  const { navigate } = useRoutes();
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
        <Notice icon="map-marker-outline" title={t("place.missing")} text={t("place.missingText")}>
          <Button compact kind="plain" label={t("place.choose")} onPress={() => navigate("Location")} />
        </Notice>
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
