import { useMemo } from "react";

import { loadGazetteer } from "../../../Content/Cities/gazetteer";
import { useAppSelector } from "../../../Redux/hooks";
import { fitsZone } from "../../../Timekeeping/places";
import type { Coordinates } from "../../../Timekeeping/timetable";
import { useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";
import Notice from "../Ui/Notice";

const ZoneNotice = ({ latitude, longitude }: Coordinates) => {
  const { t } = useWording();
  const { zone, now } = useAppSelector(({ clock }) => clock);
  const cities = useLoaded(loadGazetteer).value;
  const fits = useMemo(
    () => !cities || fitsZone(cities, { latitude, longitude }, zone, now),
    [cities, latitude, longitude, zone, now],
  );
  return !fits && <Notice icon="earth" title={t("place.otherZone")} text={t("place.otherZoneText")} />;
};

export default ZoneNotice;

/*
Warns when coordinates lie outside the phone's time zone, which is how a lost minus sign shows.
*/
