import { useMemo } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import { fitsZone } from "../../../Timekeeping/places";
import type { Coordinates } from "../../../Timekeeping/timetable";
import { useWording } from "../hooks/appContext";
import Notice from "../Ui/Notice";

const ZoneNotice = ({ latitude, longitude }: Coordinates) => {
  const { t } = useWording();
  const { zone, now } = useAppSelector(({ clock }) => clock);
  const fits = useMemo(() => fitsZone({ latitude, longitude }, zone, now), [latitude, longitude, zone, now]);
  return !fits && <Notice icon="earth" title={t("place.otherZone")} text={t("place.otherZoneText")} />;
};

export default ZoneNotice;

/*
Warns when coordinates lie outside the phone's time zone, which is how a lost minus sign shows.
*/
